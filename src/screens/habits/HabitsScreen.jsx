import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import EmptyState from '../../components/common/EmptyState';
import DetailLayout from '../../components/layout/DetailLayout';
import GroupedList from '../../components/layout/GroupedList';
import { ROUTES } from '../../constants/routes';
import { useSelector } from '../../hooks/useSelector';
import { selectHabitSections } from '../../selectors/habitSelectors';
import GraceDayLegend from './components/GraceDayLegend';
import HabitListRow from './components/HabitListRow';

const HabitsScreen = ({ navigation }) => {
  const sections = useSelector(selectHabitSections);
  const hasActiveHabits = sections.some(({ key }) => key === 'active');

  const handleAdd = () => navigation.navigate(ROUTES.habitEditor);

  return (
    <DetailLayout
      title="Habits"
      headerAction={{
        label: 'New',
        accessibleName: 'New habit',
        onPress: handleAdd,
      }}
    >
      <GroupedList
        sections={sections}
        RowComponent={HabitListRow}
        hasSeparateCards
        footer={hasActiveHabits && <GraceDayLegend />}
        emptyState={
          <EmptyState
            icon={faSeedling}
            title="Start with something small"
            message="Off days are built in. Take two a week and your streak carries on."
            action={{ label: 'Start a habit', onPress: handleAdd }}
          />
        }
      />
    </DetailLayout>
  );
};

export default HabitsScreen;

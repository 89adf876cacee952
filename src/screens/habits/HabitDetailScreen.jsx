import DetailLayout from '../../components/layout/DetailLayout';
import Page from '../../components/layout/Page';
import PageScrollView from '../../components/layout/PageScrollView';
import { ROUTES } from '../../constants/routes';
import { useCloseRouteIfMissing } from '../../hooks/useCloseRouteIfMissing';
import { useSelector } from '../../hooks/useSelector';
import { selectHabit } from '../../selectors/habitSelectors';
import HabitOptionsCard from './components/HabitOptionsCard';
import HabitOverview from './components/HabitOverview';

const HabitDetailScreen = ({ navigation, route }) => {
  const { habitId } = route.params;
  const habit = useSelector(selectHabit, habitId);

  useCloseRouteIfMissing(habit);

  const handleEdit = () => navigation.navigate(ROUTES.habitEditor, { habitId });

  if (!habit) {
    return <Page />;
  }
  return (
    <DetailLayout
      title={habit.name}
      headerAction={{
        label: 'Edit',
        accessibleName: 'Edit habit',
        onPress: handleEdit,
      }}
    >
      <PageScrollView>
        <HabitOverview habit={habit} />
        <HabitOptionsCard habit={habit} onEdit={handleEdit} />
      </PageScrollView>
    </DetailLayout>
  );
};

export default HabitDetailScreen;

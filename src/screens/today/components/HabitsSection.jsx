import { useNavigation } from '@react-navigation/native';
import RowGroup from '../../../components/common/RowGroup';
import Section from '../../../components/common/Section';
import { ROUTES } from '../../../constants/routes';
import { useSelector } from '../../../hooks/useSelector';
import { selectHabitsDueToday } from '../../../selectors/habitSelectors';
import DueHabitRow from '../../habits/components/DueHabitRow';

const HabitsSection = () => {
  const navigation = useNavigation();
  const habits = useSelector(selectHabitsDueToday);

  if (habits.length === 0) {
    return null;
  }
  return (
    <Section
      title="Habits"
      action={{
        label: 'See all',
        accessibleName: 'See all habits',
        onPress: () => navigation.navigate(ROUTES.habits),
      }}
    >
      <RowGroup>
        {habits.map(habit => (
          <DueHabitRow key={habit.id} habit={habit} />
        ))}
      </RowGroup>
    </Section>
  );
};

export default HabitsSection;

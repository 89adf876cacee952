import { useNavigation } from '@react-navigation/native';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import { ROUTES } from '../../../constants/routes';
import { getHabitIconOption } from '../habitIcons';

/** A `ListRow` that shows `habit` and opens its detail screen. */
const HabitRow = ({ habit, tone, ...rowProps }) => {
  const navigation = useNavigation();
  return (
    <ListRow
      title={habit.name}
      leading={
        <IconDisc icon={getHabitIconOption(habit.icon).icon} tone={tone} />
      }
      onPress={() =>
        navigation.navigate(ROUTES.habitDetail, { habitId: habit.id })
      }
      {...rowProps}
    />
  );
};

export default HabitRow;

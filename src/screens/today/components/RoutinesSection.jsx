import RowGroup from '../../../components/common/RowGroup';
import Section from '../../../components/common/Section';
import { useSelector } from '../../../hooks/useSelector';
import { selectTodayRoutines } from '../../../selectors/routineSelectors';
import RoutineRow from '../../routines/components/RoutineRow';

const RoutinesSection = () => {
  const routines = useSelector(selectTodayRoutines);

  if (routines.length === 0) {
    return null;
  }
  return (
    <Section title="Routines">
      <RowGroup>
        {routines.map(routine => (
          <RoutineRow
            key={routine.id}
            routine={routine}
            areDaysVisible={false}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default RoutinesSection;

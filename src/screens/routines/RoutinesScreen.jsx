import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import EmptyState from '../../components/common/EmptyState';
import RowGroup from '../../components/common/RowGroup';
import Section from '../../components/common/Section';
import DetailLayout from '../../components/layout/DetailLayout';
import PageScrollView from '../../components/layout/PageScrollView';
import { ROUTES } from '../../constants/routes';
import { ROUTINE_KIND_DETAILS } from '../../constants/routineKinds';
import { useSelector } from '../../hooks/useSelector';
import { selectRoutines } from '../../selectors/routineSelectors';
import { groupBy } from '../../utils/arrays';
import RoutineRow from './components/RoutineRow';
import StarterRoutinesSection from './components/StarterRoutinesSection';

const RoutinesScreen = ({ navigation }) => {
  const routines = useSelector(selectRoutines);
  const routinesByKind = groupBy(routines, routine => routine.kind);

  const handleAdd = () => navigation.navigate(ROUTES.routineEditor);

  return (
    <DetailLayout
      title="Routines"
      headerAction={{
        label: 'New',
        accessibleName: 'New routine',
        onPress: handleAdd,
      }}
    >
      <PageScrollView>
        {routines.length === 0 && (
          <EmptyState
            icon={faMugHot}
            tone="amber"
            title="One step at a time"
            message="A routine remembers what comes next, so you don't have to."
            action={{ label: 'Add a routine', onPress: handleAdd }}
          />
        )}
        {[...routinesByKind].map(([kind, kindRoutines]) => (
          <Section key={kind} title={ROUTINE_KIND_DETAILS[kind].label}>
            <RowGroup>
              {kindRoutines.map(routine => (
                <RoutineRow key={routine.id} routine={routine} />
              ))}
            </RowGroup>
          </Section>
        ))}
        <StarterRoutinesSection />
      </PageScrollView>
    </DetailLayout>
  );
};

export default RoutinesScreen;

import CompletionMessage from '../../components/common/CompletionMessage';
import EmptyState from '../../components/common/EmptyState';
import RowGroup from '../../components/common/RowGroup';
import DetailLayout from '../../components/layout/DetailLayout';
import Page from '../../components/layout/Page';
import PageScrollView from '../../components/layout/PageScrollView';
import { ROUTES, TABS } from '../../constants/routes';
import { ROUTINE_KIND_DETAILS } from '../../constants/routineKinds';
import { useCloseRouteIfMissing } from '../../hooks/useCloseRouteIfMissing';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useRoutineRunDate } from '../../hooks/useRoutineRunDate';
import { useSelector } from '../../hooks/useSelector';
import {
  selectRoutine,
  selectRoutineProgress,
  selectRoutineSteps,
} from '../../selectors/routineSelectors';
import NextStepCard from './components/NextStepCard';
import PastRunNotice from './components/PastRunNotice';
import RunStepRow from './components/RunStepRow';

const RoutineRunScreen = ({ navigation, route }) => {
  const { routineId } = route.params;
  const openTab = useOpenTab();
  const { date, isToday, showToday } = useRoutineRunDate(routineId);
  const routine = useSelector(selectRoutine, routineId);
  const steps = useSelector(selectRoutineSteps, routineId);
  const progress = useSelector(selectRoutineProgress, routineId, date);

  useCloseRouteIfMissing(routine);

  const handleEdit = () =>
    navigation.navigate(ROUTES.routineEditor, { routineId, runDate: date });

  if (!routine) {
    return <Page />;
  }
  const { icon, doneMessage } = ROUTINE_KIND_DETAILS[routine.kind];
  return (
    <DetailLayout
      title={routine.name}
      headerAction={{
        label: 'Edit',
        accessibleName: 'Edit routine',
        onPress: handleEdit,
      }}
      primaryAction={
        progress.isComplete && {
          label: 'Back to Today',
          onPress: () => openTab(TABS.today),
        }
      }
    >
      <PageScrollView>
        {!isToday && <PastRunNotice date={date} onShowToday={showToday} />}
        {progress.nextStep && <NextStepCard progress={progress} />}
        {progress.isComplete && (
          <CompletionMessage
            title="All done"
            message={doneMessage}
            artworkClassName="h-48"
          />
        )}
        {steps.length > 0 ? (
          <RowGroup>
            {steps.map(step => (
              <RunStepRow key={step.id} step={step} date={date} />
            ))}
          </RowGroup>
        ) : (
          <EmptyState
            icon={icon}
            tone="amber"
            title="No steps yet"
            message="Two or three small ones are plenty."
            action={{ label: 'Add steps', onPress: handleEdit }}
          />
        )}
      </PageScrollView>
    </DetailLayout>
  );
};

export default RoutineRunScreen;

import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faLeaf } from '@fortawesome/free-solid-svg-icons/faLeaf';
import Caption from '../../../components/common/Caption';
import Control from '../../../components/common/Control';
import Icon from '../../../components/common/Icon';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import RowGroup from '../../../components/common/RowGroup';
import Section from '../../../components/common/Section';
import { TABS } from '../../../constants/routes';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { useSelector } from '../../../hooks/useSelector';
import { selectCurrentEnergy } from '../../../selectors/settingsSelectors';
import { selectTaskSuggestions } from '../../../selectors/taskSelectors';
import { createId } from '../../../utils/ids';
import { formatCount } from '../../../utils/textFormat';
import NoSuggestionsCard from './NoSuggestionsCard';
import StartFocusButton from './StartFocusButton';
import SuggestedTaskRow from './SuggestedTaskRow';

const TasksSection = () => {
  const openTab = useOpenTab();
  const energy = useSelector(selectCurrentEnergy);
  const { tasks, hasExcludedTasks, excludedDueCount } = useSelector(
    selectTaskSuggestions,
  );
  const excludedText = `${formatCount(excludedDueCount, 'due task takes', 'due tasks take')} more energy`;

  const handleOpenTasks = () =>
    openTab(TABS.tasks, { filterResetId: createId() });

  if (tasks.length === 0 && !hasExcludedTasks) {
    return <NoSuggestionsCard />;
  }
  return (
    <Section
      title={energy ? 'Fits your energy' : 'Up next'}
      action={{
        label: 'See all',
        accessibleName: 'See all tasks',
        onPress: handleOpenTasks,
      }}
    >
      <RowGroup>
        {tasks.map(task => (
          <SuggestedTaskRow key={task.id} task={task} />
        ))}
        {tasks.length === 0 && (
          <ListRow
            title="Resting is fine too"
            subtitle="Bigger tasks can wait"
            leading={<IconDisc icon={faLeaf} />}
            trailingControl={<StartFocusButton />}
          />
        )}
        {excludedDueCount > 0 && (
          <Control
            label={excludedText}
            onPress={handleOpenTasks}
            className="min-h-12 flex-row items-center gap-3 px-4 py-2"
          >
            <Caption className="flex-1">{excludedText}</Caption>
            <Icon icon={faChevronRight} color="controlOutline" size={13} />
          </Control>
        )}
      </RowGroup>
    </Section>
  );
};

export default TasksSection;

import { useState } from 'react';
import Caption from '../../../components/common/Caption';
import OptionList from '../../../components/common/OptionList';
import SheetPanel from '../../../components/common/SheetPanel';
import TextField from '../../../components/fields/TextField';
import { useToday } from '../../../hooks/useClock';
import { useSelector } from '../../../hooks/useSelector';
import { selectLinkableTasks } from '../../../selectors/focusSelectors';
import { selectOpenTasks } from '../../../selectors/taskSelectors';
import { formatCount } from '../../../utils/textFormat';
import { formatSuggestionDetails } from '../../tasks/taskText';

const MIN_SEARCHABLE_COUNT = 8;
const MAX_ROW_COUNT = 20;

function getFooterText(openCount, matchCount) {
  if (openCount === 0) {
    return 'No open tasks right now. You can focus without one.';
  }
  if (matchCount > MAX_ROW_COUNT) {
    return `${formatCount(matchCount - MAX_ROW_COUNT, 'more task')}. Search to narrow the list.`;
  }
  return matchCount === 0 ? 'No open task matches. Try another word.' : null;
}

/** Chooses the id of an open task, or null for none. */
const TaskPickerSheet = ({ value, onChange, onClose }) => {
  const today = useToday();
  const [query, setQuery] = useState('');
  const openCount = useSelector(selectOpenTasks).length;
  const tasks = useSelector(selectLinkableTasks, query);
  const footerText = getFooterText(openCount, tasks.length);
  const options = [
    { value: null, label: 'No task' },
    ...tasks.slice(0, MAX_ROW_COUNT).map(task => ({
      value: task.id,
      label: task.title,
      description: formatSuggestionDetails(task, today),
    })),
  ];

  const handleChange = taskId => {
    onClose();
    onChange(taskId);
  };

  return (
    <SheetPanel title="Link a task" onClose={onClose}>
      {openCount >= MIN_SEARCHABLE_COUNT && (
        <TextField
          accessibleName="Search open tasks"
          placeholder="Search open tasks"
          returnKeyType="search"
          autoCorrect={false}
          value={query}
          onChange={setQuery}
        />
      )}
      <OptionList
        label="Linked task"
        options={options}
        value={value}
        onChange={handleChange}
      />
      {footerText && <Caption className="px-1">{footerText}</Caption>}
    </SheetPanel>
  );
};

export default TaskPickerSheet;

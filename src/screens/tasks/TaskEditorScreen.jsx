import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { completeTask, deleteTask, saveTask } from '../../actions/taskActions';
import Button from '../../components/common/Button';
import DeleteButton from '../../components/common/DeleteButton';
import Notice from '../../components/common/Notice';
import ChoiceField from '../../components/fields/ChoiceField';
import EditorLayout from '../../components/layout/EditorLayout';
import { ENERGY_OPTIONS } from '../../constants/energyOptions';
import { taskSchema } from '../../domain/schemas/taskSchema';
import { changeDueDate, changeRecurrence } from '../../domain/taskEditing';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useSetting } from '../../hooks/useSetting';
import { useStartFocus } from '../../hooks/useStartFocus';
import { getTimestamp } from '../../utils/dateKeys';
import { createId } from '../../utils/ids';
import DueDateField from './components/DueDateField';
import RecurrenceField from './components/RecurrenceField';
import SubtasksField from './components/SubtasksField';
import TaskReminderField from './components/TaskReminderField';
import TaskTextFields from './components/TaskTextFields';
import { formatDoneStatus } from './taskText';

function createTaskValues() {
  return {
    id: createId(),
    title: '',
    notes: '',
    energy: null,
    dueDate: null,
    reminderAt: null,
    createdAt: getTimestamp(),
    subtasks: [],
    recurrence: null,
  };
}

const TaskEditorScreen = ({ route }) => {
  const taskId = route.params?.taskId;
  const today = useToday();
  const dayStartHour = useSetting('dayStartHour');
  const startFocus = useStartFocus();
  const markTaskDone = useAction(completeTask, 'Task done');
  const removeTask = useAction(deleteTask, 'Task deleted');
  const form = useEditorForm({
    schema: taskSchema,
    getInitialValues: ({ tasks }) =>
      (taskId && tasks.findById(taskId)) || createTaskValues(),
    action: saveTask,
    successMessage: 'Task saved',
  });
  const { values, initialValues, updateValues, getFieldProps } = form;
  const isExisting = values.id === taskId;
  const isOpen = values.status === 'open';
  const isDone = values.status === 'done';

  const saveChanges = () => !form.hasUnsavedChanges || form.submitForm();

  const handleFocus = () => {
    if (saveChanges()) {
      form.closeForm();
      startFocus({ taskId });
    }
  };

  const handleComplete = () =>
    form.closeFormOnSuccess(saveChanges() && markTaskDone(taskId));

  const handleDelete = () => form.closeFormOnSuccess(removeTask(initialValues));

  return (
    <EditorLayout
      form={form}
      title={isExisting ? 'Edit task' : 'New task'}
      headerAction={isOpen && { label: 'Focus', onPress: handleFocus }}
    >
      <TaskTextFields
        titleField={getFieldProps('title')}
        notesField={getFieldProps('notes')}
        autoFocus={!isExisting}
      />
      {isOpen && (
        <Button
          variant="secondary"
          size="small"
          icon={faCheck}
          label="Mark as done"
          className="-my-1"
          onPress={handleComplete}
        />
      )}
      {isDone && (
        <Notice icon={faCircleCheck} tone="accent">
          {formatDoneStatus(values, today, dayStartHour)}
        </Notice>
      )}
      <ChoiceField
        label="Energy it takes"
        options={ENERGY_OPTIONS}
        isClearable
        {...getFieldProps('energy')}
      />
      <DueDateField
        {...getFieldProps('dueDate')}
        onChange={dueDate =>
          updateValues(changeDueDate(values, dueDate, dayStartHour))
        }
      />
      <SubtasksField {...getFieldProps('subtasks')} />
      {!isDone && (
        <>
          <TaskReminderField
            dueDate={values.dueDate}
            isEdited={values.reminderAt !== initialValues.reminderAt}
            {...getFieldProps('reminderAt')}
          />
          <RecurrenceField
            {...getFieldProps('recurrence')}
            onTypeChange={type =>
              updateValues(changeRecurrence(values, type, today))
            }
          />
        </>
      )}
      {isExisting && (
        <DeleteButton label="Delete task" onPress={handleDelete} />
      )}
    </EditorLayout>
  );
};

export default TaskEditorScreen;

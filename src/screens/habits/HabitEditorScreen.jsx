import { saveHabit } from '../../actions/habitActions';
import Field from '../../components/fields/Field';
import ReminderField from '../../components/fields/ReminderField';
import TextField from '../../components/fields/TextField';
import WeekdaysField from '../../components/fields/WeekdaysField';
import EditorLayout from '../../components/layout/EditorLayout';
import { EVERY_DAY } from '../../constants/time';
import {
  DEFAULT_HABIT_ICON_KEY,
  habitFormSchema,
} from '../../domain/schemas/habitSchemas';
import { useEditorForm } from '../../hooks/useEditorForm';
import { selectHabit } from '../../selectors/habitSelectors';
import { createId } from '../../utils/ids';
import HabitIconField from './components/HabitIconField';

const SCHEDULE_CHANGE_HINT =
  'Applies from today. Earlier days stay as they were.';

function createHabitValues() {
  return {
    id: createId(),
    name: '',
    icon: DEFAULT_HABIT_ICON_KEY,
    days: EVERY_DAY,
    reminderTime: null,
  };
}

const HabitEditorScreen = ({ route }) => {
  const habitId = route.params?.habitId;
  const form = useEditorForm({
    schema: habitFormSchema,
    getInitialValues: stores =>
      selectHabit(stores, habitId) ?? createHabitValues(),
    action: saveHabit,
    successMessage: 'Habit saved',
  });
  const { values, initialValues, getFieldProps } = form;
  const isExisting = values.id === habitId;
  const hasScheduleChanged =
    isExisting && values.days.join() !== initialValues.days.join();

  return (
    <EditorLayout form={form} title={isExisting ? 'Edit habit' : 'New habit'}>
      <TextField
        label="Name"
        placeholder="Something small"
        autoFocus={!isExisting}
        returnKeyType="done"
        {...getFieldProps('name')}
      />
      <HabitIconField {...getFieldProps('icon')} />
      <Field hint={hasScheduleChanged && SCHEDULE_CHANGE_HINT}>
        <WeekdaysField {...getFieldProps('days')} />
      </Field>
      <ReminderField {...getFieldProps('reminderTime')} />
    </EditorLayout>
  );
};

export default HabitEditorScreen;

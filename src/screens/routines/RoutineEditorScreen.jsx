import { deleteRoutine, saveRoutine } from '../../actions/routineActions';
import ActionSheet from '../../components/common/ActionSheet';
import DeleteButton from '../../components/common/DeleteButton';
import ChoiceField from '../../components/fields/ChoiceField';
import ReminderField from '../../components/fields/ReminderField';
import TextField from '../../components/fields/TextField';
import WeekdaysField from '../../components/fields/WeekdaysField';
import EditorLayout from '../../components/layout/EditorLayout';
import {
  ROUTINE_KIND_DETAILS,
  ROUTINE_KINDS,
} from '../../constants/routineKinds';
import {
  changeStarterKind,
  createRoutineValues,
} from '../../domain/routineEditing';
import { routineFormSchema } from '../../domain/schemas/routineSchemas';
import { useAction } from '../../hooks/useAction';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useSheet } from '../../hooks/useSheet';
import {
  selectRoutine,
  selectRoutineSteps,
  selectUnusedRoutineKinds,
} from '../../selectors/routineSelectors';
import ReorderScrollView from './components/ReorderScrollView';
import RoutineStepsField from './components/RoutineStepsField';

const KIND_OPTIONS = ROUTINE_KINDS.map(kind => ({
  value: kind,
  label: ROUTINE_KIND_DETAILS[kind].label,
}));

function readInitialValues(stores, routineId, kind) {
  const routine = selectRoutine(stores, routineId);
  return routine
    ? { ...routine, steps: selectRoutineSteps(stores, routineId) }
    : createRoutineValues(
        kind ?? selectUnusedRoutineKinds(stores)[0] ?? 'custom',
      );
}

const RoutineEditorScreen = ({ route }) => {
  const { routineId, runDate, kind: initialKind } = route.params ?? {};
  const openSheet = useSheet();
  const removeRoutine = useAction(deleteRoutine, 'Routine deleted');
  const form = useEditorForm({
    schema: routineFormSchema,
    getInitialValues: stores =>
      readInitialValues(stores, routineId, initialKind),
    action: (runtime, validValues) =>
      saveRoutine(runtime, validValues, runDate),
    successMessage: 'Routine saved',
  });
  const { values, initialValues, updateValues, getFieldProps } = form;
  const isExisting = values.id === routineId;

  const handleKindChange = kind =>
    updateValues(isExisting ? { kind } : changeStarterKind(values, kind));

  const handleDeleteConfirm = () =>
    form.closeFormOnSuccess(removeRoutine(initialValues));

  const handleDelete = () =>
    openSheet(ActionSheet, {
      title: 'Delete this routine?',
      message: "Its steps and history go with it. This can't be undone.",
      actions: [
        { label: 'Delete', variant: 'muted', onPress: handleDeleteConfirm },
      ],
    });

  return (
    <EditorLayout
      form={form}
      title={isExisting ? 'Edit routine' : 'New routine'}
      ScrollContainer={ReorderScrollView}
    >
      <TextField
        label="Name"
        placeholder="Leaving the house"
        returnKeyType="done"
        {...getFieldProps('name')}
      />
      <ChoiceField
        label="Kind"
        options={KIND_OPTIONS}
        value={values.kind}
        onChange={handleKindChange}
      />
      <RoutineStepsField {...getFieldProps('steps')} />
      <WeekdaysField {...getFieldProps('days')} />
      <ReminderField
        defaultTime={ROUTINE_KIND_DETAILS[values.kind].defaultReminderTime}
        {...getFieldProps('reminderTime')}
      />
      {isExisting && (
        <DeleteButton label="Delete routine" onPress={handleDelete} />
      )}
    </EditorLayout>
  );
};

export default RoutineEditorScreen;

import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import {
  deleteMedication,
  saveMedication,
  setMedicationActive,
} from '../../actions/medicationActions';
import ActionSheet from '../../components/common/ActionSheet';
import DeleteButton from '../../components/common/DeleteButton';
import RowGroup from '../../components/common/RowGroup';
import SwitchRow from '../../components/fields/SwitchRow';
import TextField from '../../components/fields/TextField';
import EditorLayout from '../../components/layout/EditorLayout';
import { medicationFormSchema } from '../../domain/schemas/medicationFormSchemas';
import { useAction } from '../../hooks/useAction';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useSheet } from '../../hooks/useSheet';
import { selectMedicationFormValues } from '../../selectors/medicationFormSelectors';
import DoseReminderFields from './components/DoseReminderFields';
import ScheduleFields from './components/ScheduleFields';
import SupplyFields from './components/SupplyFields';

const MedicationEditorScreen = ({ route }) => {
  const medicationId = route.params?.medicationId;
  const openSheet = useSheet();
  const saveActiveState = useAction(setMedicationActive, 'Medication paused');
  const removeMedication = useAction(deleteMedication, 'Medication deleted');
  const form = useEditorForm({
    schema: medicationFormSchema,
    getInitialValues: stores =>
      selectMedicationFormValues(stores, medicationId),
    action: saveMedication,
    successMessage: 'Medication saved',
  });
  const { values, initialValues, updateValues, getFieldProps } = form;
  const isExisting = values.id === medicationId;

  const handlePause = () =>
    form.closeFormOnSuccess(saveActiveState(medicationId, false));

  const handleDelete = () =>
    form.closeFormOnSuccess(removeMedication(medicationId));

  const handleDeletePress = () =>
    openSheet(ActionSheet, {
      title: 'Delete this medication?',
      message:
        'Its doses stay in your history as "removed med". Pausing stops its reminders too, and keeps its name.',
      actions: [
        {
          label: initialValues.active ? 'Pause instead' : 'Keep it paused',
          variant: 'secondary',
          onPress: handlePause,
        },
        { label: 'Delete', variant: 'muted', onPress: handleDelete },
      ],
    });

  return (
    <EditorLayout
      form={form}
      title={isExisting ? 'Edit medication' : 'New medication'}
    >
      <TextField
        label="Name"
        placeholder="As it says on the label"
        autoFocus={!isExisting}
        autoCorrect={false}
        returnKeyType="done"
        {...getFieldProps('name')}
      />
      <TextField
        label="Dosage"
        placeholder="For example, 10 mg"
        autoCapitalize="none"
        returnKeyType="done"
        {...getFieldProps('dosage')}
      />
      <ScheduleFields form={form} />
      {values.timeRows.length > 0 && <DoseReminderFields form={form} />}
      <SupplyFields form={form} />
      {isExisting && (
        <>
          <RowGroup>
            <SwitchRow
              icon={faPause}
              title="Paused"
              subtitle="Nothing is due, and your history stays"
              value={!values.active}
              onChange={isPaused => updateValues({ active: !isPaused })}
            />
          </RowGroup>
          <DeleteButton label="Delete medication" onPress={handleDeletePress} />
        </>
      )}
    </EditorLayout>
  );
};

export default MedicationEditorScreen;

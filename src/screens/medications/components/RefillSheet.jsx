import { recountSupply } from '../../../actions/medicationActions';
import Button from '../../../components/common/Button';
import SheetPanel from '../../../components/common/SheetPanel';
import TextField from '../../../components/fields/TextField';
import {
  createRefillSchema,
  parseAmount,
} from '../../../domain/schemas/medicationFormSchemas';
import { useEditorForm } from '../../../hooks/useEditorForm';
import { joinDetails } from '../../../utils/textFormat';
import { getShortMedicationName } from '../medicationText';

const RefillSheet = ({ medication, remainingAmount, onClose }) => {
  const { getFieldProps, submitForm } = useEditorForm({
    schema: createRefillSchema(remainingAmount),
    getInitialValues: () => ({ amountText: '' }),
    action: (runtime, { amountText }) =>
      recountSupply(
        runtime,
        medication.id,
        remainingAmount + parseAmount(amountText),
      ),
    successMessage: 'Refill added',
  });

  const handleSave = () => {
    if (submitForm()) {
      onClose();
    }
  };

  return (
    <SheetPanel
      title="Add a refill"
      message={joinDetails(
        getShortMedicationName(medication),
        `${remainingAmount} left`,
      )}
      onClose={onClose}
    >
      <TextField
        label="Amount added"
        placeholder="For example, 30"
        inputMode="decimal"
        autoFocus
        onSubmitEditing={handleSave}
        {...getFieldProps('amountText')}
      />
      <Button label="Add to supply" className="mt-1" onPress={handleSave} />
    </SheetPanel>
  );
};

export default RefillSheet;

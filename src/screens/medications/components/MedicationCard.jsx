import { memo } from 'react';
import { setMedicationActive } from '../../../actions/medicationActions';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import { useAction } from '../../../hooks/useAction';
import MedicationRow from './MedicationRow';
import SupplyRow from './SupplyRow';
import WeekGrid from './WeekGrid';

const MedicationCard = ({ medication }) => {
  const saveActiveState = useAction(setMedicationActive, 'Medication resumed');
  return (
    <Card className="py-0.5">
      <MedicationRow medication={medication} />
      {!medication.active && (
        <Button
          variant="secondary"
          size="small"
          label="Resume"
          accessibleName={`Resume ${medication.name}`}
          className="mx-4 mb-2.5"
          onPress={() => saveActiveState(medication.id, true)}
        />
      )}
      <WeekGrid medication={medication} />
      {medication.inventory && <SupplyRow medication={medication} />}
    </Card>
  );
};

export default memo(MedicationCard);

import { memo } from 'react';
import Card from '../../../components/common/Card';
import MedicationRow from './MedicationRow';
import SupplyRow from './SupplyRow';
import WeekGrid from './WeekGrid';

const MedicationCard = ({ medication }) => (
  <Card className="py-0.5">
    <MedicationRow medication={medication} />
    <WeekGrid medication={medication} />
    {medication.inventory && <SupplyRow medication={medication} />}
  </Card>
);

export default memo(MedicationCard);

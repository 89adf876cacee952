import { faCapsules } from '@fortawesome/free-solid-svg-icons/faCapsules';
import { faTablets } from '@fortawesome/free-solid-svg-icons/faTablets';
import IconDisc from '../../../components/common/IconDisc';
import { isAsNeeded } from '../../../domain/doseSlots';

const MedicationIcon = ({ medication }) => (
  <IconDisc
    icon={isAsNeeded(medication) ? faTablets : faCapsules}
    tone={medication.active ? 'teal' : 'foregroundMuted'}
  />
);

export default MedicationIcon;

import { useNavigation } from '@react-navigation/native';
import { logAsNeededDose } from '../../../actions/doseActions';
import Button from '../../../components/common/Button';
import ListRow from '../../../components/common/ListRow';
import { ROUTES } from '../../../constants/routes';
import { useRuntime } from '../../../context/RuntimeContext';
import { isAsNeeded } from '../../../domain/doseSlots';
import { useAction } from '../../../hooks/useAction';
import { useCalendarDate } from '../../../hooks/useClock';
import { useLocale } from '../../../hooks/useLocale';
import { useSelector } from '../../../hooks/useSelector';
import { selectLastTakenLog } from '../../../selectors/doseHistorySelectors';
import { formatMedicationDetails } from '../medicationText';
import MedicationIcon from './MedicationIcon';

const MedicationRow = ({ medication }) => {
  const { id, name, active } = medication;
  const { haptics } = useRuntime().services;
  const navigation = useNavigation();
  const calendarDate = useCalendarDate();
  const locale = useLocale();
  const lastTakenLog = useSelector(selectLastTakenLog, id);
  const logTakenDose = useAction(logAsNeededDose, 'Logged as taken');

  const handleLog = () => {
    haptics.playTick();
    logTakenDose(medication);
  };

  return (
    <ListRow
      title={name}
      subtitle={formatMedicationDetails(
        medication,
        lastTakenLog,
        calendarDate,
        locale,
      )}
      leading={<MedicationIcon medication={medication} />}
      onPress={() =>
        navigation.navigate(ROUTES.medicationEditor, { medicationId: id })
      }
      trailingControl={
        active &&
        isAsNeeded(medication) && (
          <Button
            variant="secondary"
            size="small"
            label="Log"
            accessibleName={`Log ${name}`}
            onPress={handleLog}
          />
        )
      }
    />
  );
};

export default MedicationRow;

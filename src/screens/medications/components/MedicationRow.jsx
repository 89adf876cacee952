import { useNavigation } from '@react-navigation/native';
import { logAsNeededDose } from '../../../actions/doseActions';
import { setMedicationActive } from '../../../actions/medicationActions';
import Button from '../../../components/common/Button';
import ListRow from '../../../components/common/ListRow';
import { ROUTES } from '../../../constants/routes';
import { isAsNeeded } from '../../../domain/doseSlots';
import { useAction } from '../../../hooks/useAction';
import { useCalendarDate } from '../../../hooks/useClock';
import { useLocale } from '../../../hooks/useLocale';
import { useSelector } from '../../../hooks/useSelector';
import { selectLastTakenAt } from '../../../selectors/doseSelectors';
import { joinDetails } from '../../../utils/textFormat';
import { formatLastTaken } from '../medicationText';
import MedicationIcon from './MedicationIcon';

const MedicationRow = ({ medication }) => {
  const { id, name, dosage, active } = medication;
  const navigation = useNavigation();
  const calendarDate = useCalendarDate();
  const locale = useLocale();
  const lastTakenAt = useSelector(selectLastTakenAt, id);
  const logTaken = useAction(logAsNeededDose, 'Logged as taken');
  const setActive = useAction(setMedicationActive, 'Medication resumed');
  const action = active
    ? isAsNeeded(medication) && {
        label: 'Log',
        onPress: () => logTaken(medication),
      }
    : { label: 'Resume', onPress: () => setActive(id, true) };

  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        lastTakenAt && formatLastTaken(lastTakenAt, calendarDate, locale),
        dosage,
      )}
      leading={<MedicationIcon medication={medication} />}
      onPress={() =>
        navigation.navigate(ROUTES.medicationEditor, { medicationId: id })
      }
      trailingControl={
        action && (
          <Button
            variant="secondary"
            size="small"
            accessibleName={`${action.label} ${name}`}
            {...action}
          />
        )
      }
    />
  );
};

export default MedicationRow;

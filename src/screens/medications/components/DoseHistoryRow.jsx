import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import { useCalendarDate } from '../../../hooks/useClock';
import { useLocale } from '../../../hooks/useLocale';
import { useSelector } from '../../../hooks/useSelector';
import { useSheet } from '../../../hooks/useSheet';
import { selectMedication } from '../../../selectors/medicationSelectors';
import { joinDetails } from '../../../utils/textFormat';
import { getDoseStatusOption } from '../doseStatusOptions';
import {
  formatLogSlot,
  formatLogStatus,
  getMedicationName,
} from '../medicationText';
import DoseLogSheet from './DoseLogSheet';

const DoseHistoryRow = ({ record: log }) => {
  const calendarDate = useCalendarDate();
  const locale = useLocale();
  const openSheet = useSheet();
  const medication = useSelector(selectMedication, log.medicationId);
  const { icon, tone } = getDoseStatusOption(log.status);
  const isTakenNow = log.date === calendarDate;

  return (
    <ListRow
      title={getMedicationName(medication)}
      subtitle={joinDetails(
        formatLogStatus(log, calendarDate, locale),
        log.status === 'skipped' && formatLogSlot(log, locale),
        log.dosage,
      )}
      isMuted={!medication}
      leading={<IconDisc icon={icon} tone={tone} size="small" />}
      onPress={() => openSheet(DoseLogSheet, { log, medication, isTakenNow })}
    />
  );
};

export default DoseHistoryRow;

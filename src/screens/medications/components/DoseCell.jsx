import { memo } from 'react';
import DayCell from '../../../components/common/DayCell';
import { useCalendarDate } from '../../../hooks/useClock';
import { useDoseControl } from '../../../hooks/useDoseControl';
import { useLocale } from '../../../hooks/useLocale';
import { useSheet } from '../../../hooks/useSheet';
import { formatRelativeDate, formatTime } from '../../../utils/dateFormat';
import { joinLabels } from '../../../utils/textFormat';
import { getDoseStatusOption } from '../doseStatusOptions';
import { formatLogStatus } from '../medicationText';
import DoseLogSheet from './DoseLogSheet';

const DoseCell = ({ medication, date, time, log }) => {
  const calendarDate = useCalendarDate();
  const locale = useLocale();
  const openSheet = useSheet();
  const isTakenNow = date === calendarDate;
  const controlProps = useDoseControl({ medication, date, time, isTakenNow });
  const label = joinLabels(
    medication.name,
    `${formatRelativeDate(date, calendarDate)} ${formatTime(time, locale)}`,
    log ? formatLogStatus(log, calendarDate, locale) : 'Not logged',
  );

  if (!log) {
    return <DayCell label={label} variant="outlined" {...controlProps} />;
  }
  const { cellVariant, icon } = getDoseStatusOption(log.status);
  const handleOpenLog = () =>
    openSheet(DoseLogSheet, { log, medication, isTakenNow });
  return (
    <DayCell
      label={label}
      variant={cellVariant}
      icon={icon}
      onPress={handleOpenLog}
      // Without it, releasing the long press that logged this slot counts as a press.
      onLongPress={handleOpenLog}
    />
  );
};

export default memo(DoseCell);

import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { useCalendarDate } from '../../hooks/useClock';
import { useSheet } from '../../hooks/useSheet';
import { formatShortDate } from '../../utils/dateFormat';
import Button from '../common/Button';
import DateSheet from '../common/DateSheet';

/** Shows the date key `value` and opens a calendar, titled `label`. `maxDate` is optional. */
const DateButton = ({ label, value, maxDate, onChange }) => {
  const openSheet = useSheet();
  const dateText = formatShortDate(value, useCalendarDate());
  return (
    <Button
      variant="secondary"
      size="small"
      icon={faCalendarDay}
      label={dateText}
      accessibleName={`${label}, ${dateText}`}
      onPress={() =>
        openSheet(DateSheet, { title: label, value, maxDate, onChange })
      }
    />
  );
};

export default DateButton;

import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import Chip from '../../../components/common/Chip';
import DateSheet from '../../../components/common/DateSheet';
import ChoiceField from '../../../components/fields/ChoiceField';
import { useToday } from '../../../hooks/useClock';
import { useSheet } from '../../../hooks/useSheet';
import { formatShortDate } from '../../../utils/dateFormat';
import { addDays } from '../../../utils/dateKeys';

const DueDateField = ({ value, onChange, error }) => {
  const today = useToday();
  const openSheet = useSheet();
  const options = [
    { label: 'None', value: null },
    { label: 'Today', value: today },
    { label: 'Tomorrow', value: addDays(today, 1) },
  ];
  const isCustomDate = options.every(option => option.value !== value);

  return (
    <ChoiceField
      label="Due"
      options={options}
      value={value}
      onChange={onChange}
      error={error}
    >
      <Chip
        icon={faCalendarDay}
        label={isCustomDate ? formatShortDate(value, today) : 'Date'}
        isSelected={isCustomDate}
        onPress={() =>
          openSheet(DateSheet, { title: 'Due date', value, onChange })
        }
      />
    </ChoiceField>
  );
};

export default DueDateField;

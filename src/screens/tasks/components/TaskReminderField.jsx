import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import Button from '../../../components/common/Button';
import DateSheet from '../../../components/common/DateSheet';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import RowGroup from '../../../components/common/RowGroup';
import Field from '../../../components/fields/Field';
import ReminderSwitchRow from '../../../components/fields/ReminderSwitchRow';
import ReminderTimeRow from '../../../components/fields/ReminderTimeRow';
import { getDefaultReminderAt } from '../../../domain/taskEditing';
import { useCalendarDate, useNowMs } from '../../../hooks/useClock';
import { useSheet } from '../../../hooks/useSheet';
import { formatShortDate } from '../../../utils/dateFormat';
import {
  getCalendarDate,
  getInstantMs,
  getLocalTime,
  getTimestamp,
} from '../../../utils/dateKeys';

/** Edits a one-off reminder: a timestamp, or null for none. */
const TaskReminderField = ({ value, onChange, error, dueDate }) => {
  const nowMs = useNowMs();
  const calendarDate = useCalendarDate();
  const openSheet = useSheet();
  const date = value && getCalendarDate(value);
  const time = value && getLocalTime(value);
  const dateText = value && formatShortDate(date, calendarDate);
  const hasPassed = value !== null && Date.parse(value) <= nowMs;

  const changeReminder = (newDate, newTime) =>
    onChange(getTimestamp(getInstantMs(newDate, newTime)));

  const handleDatePress = () =>
    openSheet(DateSheet, {
      title: 'Reminder date',
      value: date,
      onChange: newDate => changeReminder(newDate, time),
    });

  return (
    <Field
      error={error}
      hint={
        hasPassed && 'That time has passed. Pick a later one to be reminded.'
      }
    >
      <RowGroup>
        <ReminderSwitchRow
          value={value !== null}
          onChange={isEnabled =>
            onChange(isEnabled ? getDefaultReminderAt(dueDate, nowMs) : null)
          }
        />
        {value && (
          <ListRow
            title="Day"
            leading={<IconDisc icon={faCalendarDay} size="small" />}
            trailingControl={
              <Button
                variant="secondary"
                size="small"
                label={dateText}
                accessibleName={`Reminder date, ${dateText}`}
                onPress={handleDatePress}
              />
            }
          />
        )}
        {value && (
          <ReminderTimeRow
            value={time}
            onChange={newTime => changeReminder(date, newTime)}
          />
        )}
      </RowGroup>
    </Field>
  );
};

export default TaskReminderField;

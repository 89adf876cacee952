import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import RowGroup from '../../../components/common/RowGroup';
import DateButton from '../../../components/fields/DateButton';
import Field from '../../../components/fields/Field';
import ReminderSwitchRow from '../../../components/fields/ReminderSwitchRow';
import ReminderTimeRow from '../../../components/fields/ReminderTimeRow';
import { getDefaultReminderAt } from '../../../domain/taskEditing';
import { useNowMs } from '../../../hooks/useClock';
import {
  getCalendarDate,
  getInstantMs,
  getLocalTime,
  getTimestamp,
} from '../../../utils/dateKeys';

/** Edits a one-off reminder: a timestamp, or null for none. */
const TaskReminderField = ({ value, onChange, error, dueDate, isEdited }) => {
  const nowMs = useNowMs();
  const date = value && getCalendarDate(value);
  const time = value && getLocalTime(value);
  const hasPassed = value !== null && Date.parse(value) <= nowMs;

  const changeReminder = (newDate, newTime) =>
    onChange(getTimestamp(getInstantMs(newDate, newTime)));

  return (
    <Field
      error={error}
      hint={
        isEdited &&
        hasPassed &&
        'That time has passed. Pick a later one to be reminded.'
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
              <DateButton
                label="Reminder date"
                value={date}
                onChange={newDate => changeReminder(newDate, time)}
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

import { useRef } from 'react';
import AddRowButton from '../../../components/common/AddRowButton';
import Notice from '../../../components/common/Notice';
import RowGroup from '../../../components/common/RowGroup';
import SegmentedControl from '../../../components/common/SegmentedControl';
import Field from '../../../components/fields/Field';
import WeekdaysField from '../../../components/fields/WeekdaysField';
import { appendTimeRow } from '../../../domain/medicationEditing';
import { useCalendarDate } from '../../../hooks/useClock';
import { useLocale } from '../../../hooks/useLocale';
import { useSelector } from '../../../hooks/useSelector';
import { selectDeferredSlots } from '../../../selectors/medicationFormSelectors';
import { formatDeferredNote } from '../medicationText';
import DoseTimeRow from './DoseTimeRow';

const SCHEDULE_OPTIONS = [
  { value: 'scheduled', label: 'At set times' },
  { value: 'asNeeded', label: 'As needed' },
];

const ScheduleFields = ({ form }) => {
  const { values, initialValues, updateValues, getFieldProps } = form;
  const { id, timeRows, days } = values;
  const calendarDate = useCalendarDate();
  const locale = useLocale();
  const deferredSlots = useSelector(selectDeferredSlots, id, timeRows, days);
  const scheduleType = timeRows.length > 0 ? 'scheduled' : 'asNeeded';
  // The values that a switch back to set times restores.
  const scheduledValuesRef = useRef({ timeRows: appendTimeRow([]), days });

  const handleTypeChange = newType => {
    if (newType === scheduleType) {
      return;
    }
    if (newType === 'asNeeded') {
      scheduledValuesRef.current = { timeRows, days };
      updateValues({ timeRows: [], days: initialValues.days });
    } else {
      updateValues(scheduledValuesRef.current);
    }
  };

  const changeTime = (changedRow, time) =>
    updateValues({
      timeRows: timeRows.map(row =>
        row === changedRow ? { ...row, time } : row,
      ),
    });

  return (
    <>
      <Field label="Schedule">
        <SegmentedControl
          label="Schedule"
          options={SCHEDULE_OPTIONS}
          value={scheduleType}
          onChange={handleTypeChange}
        />
      </Field>
      {scheduleType === 'scheduled' && (
        <>
          <Field error={getFieldProps('timeRows').error}>
            <RowGroup>
              {timeRows.map((row, index) => (
                <DoseTimeRow
                  key={index}
                  index={index}
                  value={row.time}
                  followsQuietHours={
                    values.reminderEnabled && !values.ignoreQuietHours
                  }
                  isRemovable={timeRows.length > 1}
                  onChange={time => changeTime(row, time)}
                  onRemove={() =>
                    updateValues({
                      timeRows: timeRows.filter(other => other !== row),
                    })
                  }
                />
              ))}
              <AddRowButton
                label="Add a time"
                onPress={() =>
                  updateValues({ timeRows: appendTimeRow(timeRows) })
                }
              />
            </RowGroup>
          </Field>
          {values.active && deferredSlots.length > 0 && (
            <Notice tone="teal">
              {formatDeferredNote(deferredSlots, calendarDate, locale)}
            </Notice>
          )}
          <WeekdaysField {...getFieldProps('days')} />
        </>
      )}
    </>
  );
};

export default ScheduleFields;

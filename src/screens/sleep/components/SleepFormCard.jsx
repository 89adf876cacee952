import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Caption from '../../../components/common/Caption';
import Card from '../../../components/common/Card';
import Notice from '../../../components/common/Notice';
import DateButton from '../../../components/fields/DateButton';
import Field from '../../../components/fields/Field';
import { getEditedInstants, getSleepMinutes } from '../../../domain/sleepTimes';
import { useCalendarDate, useNowMs } from '../../../hooks/useClock';
import { useSelector } from '../../../hooks/useSelector';
import { selectSleepLog } from '../../../selectors/sleepSelectors';
import { formatDuration } from '../../../utils/dateFormat';
import { formatNightName } from '../sleepText';
import SleepQualityField from './SleepQualityField';
import SleepTimeTile from './SleepTimeTile';

/** The fields of a `useEditorForm` over `sleepFormSchema`, followed by `children`. */
const SleepFormCard = ({ form, children }) => {
  const { values, initialValues, getFieldProps } = form;
  const calendarDate = useCalendarDate();
  const logOnDate = useSelector(selectSleepLog, values.date);
  const instants = getEditedInstants(logOnDate, values);
  const isWakeTimeAhead = Date.parse(instants.wakeAt) > useNowMs();

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <AppText role="heading" aria-level={2} variant="heading">
            {formatNightName(values.date, calendarDate)}
          </AppText>
          <Caption>
            {formatDuration(Math.max(0, getSleepMinutes(instants)))}
          </Caption>
        </View>
        <DateButton
          label="Day you woke up"
          maxDate={calendarDate}
          {...getFieldProps('date')}
        />
      </View>
      <Field
        error={getFieldProps('wakeTime').error}
        hint={
          isWakeTimeAhead &&
          'That wake time is still ahead. For an earlier night, change the day.'
        }
      >
        <View className="flex-row flex-wrap gap-2">
          <SleepTimeTile
            label="Bed time"
            icon={faMoon}
            tone="indigo"
            {...getFieldProps('bedTime')}
          />
          <SleepTimeTile
            label="Wake time"
            icon={faMugHot}
            tone="amber"
            {...getFieldProps('wakeTime')}
          />
        </View>
      </Field>
      <SleepQualityField {...getFieldProps('quality')} />
      {logOnDate && values.date !== initialValues.date && (
        <Notice>
          You already logged {formatDuration(getSleepMinutes(logOnDate))} for
          that night. Saving replaces it.
        </Notice>
      )}
      {children}
    </Card>
  );
};

export default SleepFormCard;

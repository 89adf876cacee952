import { useState } from 'react';
import { View } from 'react-native';
import { SLEEP_CHART } from '../../../components/charts/chartDefinitions';
import ChartHeader from '../../../components/charts/ChartHeader';
import DailyChart from '../../../components/charts/DailyChart';
import AppText from '../../../components/common/AppText';
import Caption from '../../../components/common/Caption';
import Card from '../../../components/common/Card';
import SegmentedControl from '../../../components/common/SegmentedControl';
import { formatRating } from '../../../domain/dailyValues';
import { useLocale } from '../../../hooks/useLocale';
import { useSelector } from '../../../hooks/useSelector';
import { selectSleepTrend } from '../../../selectors/sleepSelectors';
import { formatDuration, formatTime } from '../../../utils/dateFormat';

const PERIOD_OPTIONS = [
  { value: 7, label: '7 nights' },
  { value: 30, label: '30 nights' },
];

function listAverageTexts({ bedTime, wakeTime, quality }, locale) {
  return [
    { label: 'Usually in bed', text: formatTime(bedTime, locale) },
    { label: 'Usually up', text: formatTime(wakeTime, locale) },
    { label: 'Quality', text: formatRating(quality) },
  ];
}

const SleepTrendCard = () => {
  const locale = useLocale();
  const [dayCount, setDayCount] = useState(7);
  const { dates, values, averages } = useSelector(selectSleepTrend, dayCount);

  return (
    <Card className="gap-3 p-4">
      <ChartHeader
        title="Hours slept"
        detail={
          averages
            ? `Average ${formatDuration(averages.minutes)}`
            : 'No nights logged'
        }
      />
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      <DailyChart definition={SLEEP_CHART} dates={dates} values={values} />
      {averages && (
        <View className="flex-row flex-wrap justify-between gap-3 border-t border-outline pt-3">
          {listAverageTexts(averages, locale).map(({ label, text }) => (
            <View key={label} accessible className="grow">
              <Caption>{label}</Caption>
              <AppText variant="bodyBold">{text}</AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
};

export default SleepTrendCard;

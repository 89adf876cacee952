import { useState } from 'react';
import BarList from '../../../components/charts/BarList';
import { MOOD_CHART } from '../../../components/charts/chartDefinitions';
import ChartHeader from '../../../components/charts/ChartHeader';
import DailyChart from '../../../components/charts/DailyChart';
import Card from '../../../components/common/Card';
import SegmentedControl from '../../../components/common/SegmentedControl';
import { formatRating } from '../../../domain/dailyValues';
import { useSelector } from '../../../hooks/useSelector';
import { selectMoodTrend } from '../../../selectors/moodSelectors';
import { formatCount } from '../../../utils/textFormat';

const PERIOD_OPTIONS = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
];

const MoodTrends = () => {
  const [dayCount, setDayCount] = useState(7);
  const { dates, values, average, frequentEmotions } = useSelector(
    selectMoodTrend,
    dayCount,
  );

  return (
    <>
      <Card className="gap-3 p-4">
        <ChartHeader
          title="Day by day"
          detail={
            average === null
              ? 'No check-ins'
              : `Average ${formatRating(average)}`
          }
        />
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={dayCount}
          onChange={setDayCount}
        />
        <DailyChart definition={MOOD_CHART} dates={dates} values={values} />
      </Card>
      {frequentEmotions.length > 0 && (
        <Card className="gap-3 p-4">
          <ChartHeader
            title="Felt most often"
            detail={`Past ${dayCount} days`}
          />
          <BarList
            rows={frequentEmotions.map(({ emotion, count }) => ({
              label: emotion,
              valueText: formatCount(count, 'time'),
              ratio: count / frequentEmotions[0].count,
              isMuted: count < frequentEmotions[0].count,
            }))}
          />
        </Card>
      )}
    </>
  );
};

export default MoodTrends;

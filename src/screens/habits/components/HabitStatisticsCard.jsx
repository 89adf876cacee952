import { View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Caption from '../../../components/common/Caption';
import Card from '../../../components/common/Card';
import { useSelector } from '../../../hooks/useSelector';
import {
  RATE_PERIOD_DAYS,
  selectHabitStatistics,
} from '../../../selectors/habitProgressSelectors';
import { formatInteger } from '../../../utils/textFormat';

function listFigures({ bestStreak, doneCount, ratePercentage }) {
  return [
    { label: 'Best streak', text: formatInteger(bestStreak) },
    { label: 'Times done', text: formatInteger(doneCount) },
    {
      label: `Last ${RATE_PERIOD_DAYS} days`,
      text: ratePercentage === null ? null : `${ratePercentage}%`,
    },
  ];
}

const HabitStatisticsCard = ({ habit }) => {
  const statistics = useSelector(selectHabitStatistics, habit);
  return (
    <Card className="flex-row flex-wrap justify-around gap-3 p-4">
      {listFigures(statistics).map(({ label, text }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${text ?? 'no days yet'}`}
          className="items-center"
        >
          <AppText variant="title">{text ?? '–'}</AppText>
          <Caption>{label}</Caption>
        </View>
      ))}
    </Card>
  );
};

export default HabitStatisticsCard;

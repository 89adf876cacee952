import { View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import ProgressRing from '../../../components/common/ProgressRing';
import { useSelector } from '../../../hooks/useSelector';
import { selectWeeklyAdherence } from '../../../selectors/doseSelectors';
import { formatCount } from '../../../utils/textFormat';

const AdherenceCard = () => {
  const { percentage, takenCount, slotCount } = useSelector(
    selectWeeklyAdherence,
  );
  const hasSlots = slotCount > 0;

  return (
    <Card tone="teal" className="flex-row flex-wrap items-center gap-4 p-4">
      <ProgressRing
        tone="teal"
        size="large"
        progress={hasSlots ? takenCount / slotCount : 0}
        label={hasSlots ? `${percentage}%` : '–'}
      />
      <View className="grow basis-40">
        <AppText role="heading" aria-level={2} variant="heading">
          Past 7 days
        </AppText>
        <AppText variant="secondary" color="teal">
          {hasSlots
            ? `${takenCount} of ${formatCount(slotCount, 'dose')} logged as taken`
            : 'No doses to count yet'}
        </AppText>
      </View>
    </Card>
  );
};

export default AdherenceCard;

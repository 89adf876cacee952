import { View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Caption from '../../../components/common/Caption';
import Card from '../../../components/common/Card';
import StepProgressRing from './StepProgressRing';

const NextStepCard = ({ progress }) => (
  <Card
    tone="amber"
    className="flex-row flex-wrap items-center gap-4 px-5 py-4"
  >
    <StepProgressRing progress={progress} size="large" />
    {/* The minimum height fits two lines, so the steps below stay in position. */}
    <View
      accessible
      aria-live="polite"
      className="min-h-[76px] shrink grow basis-40 justify-center"
    >
      <Caption color="amber">
        {progress.checkedCount === 0 ? 'Start with' : 'Next up'}
      </Caption>
      <AppText variant="subtitle" numberOfLines={2}>
        {progress.nextStep.text}
      </AppText>
    </View>
  </Card>
);

export default NextStepCard;

import { View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Caption from '../../../components/common/Caption';
import Card from '../../../components/common/Card';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import StepProgressRing from './StepProgressRing';

const NextStepCard = ({ progress }) => {
  const layoutClass = useIsLargeText() ? 'flex-col' : 'flex-row items-center';
  const caption = progress.checkedCount === 0 ? 'Start with' : 'Next up';
  useAnnouncement(`${caption}: ${progress.nextStep.text}`);

  return (
    <Card tone="amber" className={`gap-4 px-5 py-4 ${layoutClass}`}>
      <StepProgressRing progress={progress} size="large" />
      {/* The minimum height fits two lines, so the steps below stay in position. */}
      <View accessible className="min-h-[76px] shrink justify-center">
        <Caption color="amber">{caption}</Caption>
        <AppText variant="subtitle" numberOfLines={2}>
          {progress.nextStep.text}
        </AppText>
      </View>
    </Card>
  );
};

export default NextStepCard;

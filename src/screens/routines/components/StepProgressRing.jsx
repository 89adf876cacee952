import ProgressRing from '../../../components/common/ProgressRing';

const StepProgressRing = ({ progress: { checkedCount, stepCount }, size }) => (
  <ProgressRing
    progress={checkedCount / stepCount}
    label={`${checkedCount}/${stepCount}`}
    tone="amber"
    size={size}
  />
);

export default StepProgressRing;

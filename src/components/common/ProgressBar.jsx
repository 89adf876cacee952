import { View } from 'react-native';
import Caption from './Caption';

/** Shows work in progress. `progress` is from 0 to 1. */
const ProgressBar = ({ label, progress }) => {
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="gap-2"
    >
      <View className="h-2 overflow-hidden rounded-full bg-outline">
        <View
          className="h-2 rounded-full bg-accent"
          style={{ width: `${percentage}%` }}
        />
      </View>
      <Caption className="text-center">{label}</Caption>
    </View>
  );
};

export default ProgressBar;

import { View } from 'react-native';
import AppText from '../common/AppText';
import Caption from '../common/Caption';

/** Horizontal bars. Each row is `{ label, valueText, ratio, isMuted }`, with `ratio` from 0 to 1. */
const BarList = ({ rows }) => (
  <View className="gap-2.5">
    {rows.map(({ label, valueText, ratio, isMuted }) => (
      <View key={label} accessible className="gap-1">
        <View className="flex-row justify-between gap-3">
          <Caption className="shrink">{label}</Caption>
          <AppText variant="captionBold">{valueText}</AppText>
        </View>
        <View
          className={`h-2 min-w-2 rounded-full bg-violet ${isMuted ? 'opacity-50' : 'opacity-100'}`}
          style={{ width: `${ratio * 100}%` }}
        />
      </View>
    ))}
  </View>
);

export default BarList;

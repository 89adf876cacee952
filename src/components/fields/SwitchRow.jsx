import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '../../constants/tokens';
import IconDisc from '../common/IconDisc';
import ListRow from '../common/ListRow';

const THUMB_TRAVEL = 20;

/** A `ListRow` that is a switch as a whole. */
const SwitchRow = ({ icon, value, onChange, ...rowProps }) => {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: TRANSITION_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      leading={<IconDisc icon={icon} size="small" />}
      trailing={
        <View
          className={`h-7 w-12 items-start rounded-full p-[3px] ${value ? 'bg-accent' : 'bg-control-outline'}`}
        >
          <Animated.View style={thumbStyle}>
            <View className="h-[22px] w-[22px] rounded-full bg-surface" />
          </Animated.View>
        </View>
      }
      {...rowProps}
    />
  );
};

export default SwitchRow;

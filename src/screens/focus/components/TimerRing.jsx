import { useEffect } from 'react';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle, G, Svg } from 'react-native-svg';
import { TRANSITION_DURATION_MS } from '../../../constants/tokens';
import { usePalette } from '../../../context/PaletteContext';

const DIAMETER = 300;
const STROKE_WIDTH = 10;
const CENTER = DIAMETER / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Fills its container. `remainingFraction` is from 0 to 1, and `color` is a palette key. */
const TimerRing = ({ remainingFraction, color, opacity }) => {
  const { colors } = usePalette();
  const fraction = useSharedValue(remainingFraction);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }));
  const circleProps = {
    cx: CENTER,
    cy: CENTER,
    r: RADIUS,
    fill: 'none',
    stroke: colors[color],
    strokeWidth: STROKE_WIDTH,
  };

  // Under the system's reduced-motion setting, `withTiming` jumps to its target.
  useEffect(() => {
    fraction.set(
      withTiming(remainingFraction, { duration: TRANSITION_DURATION_MS }),
    );
  }, [fraction, remainingFraction]);

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${DIAMETER} ${DIAMETER}`}>
      <G opacity={opacity} transform={`rotate(-90 ${CENTER} ${CENTER})`}>
        <Circle {...circleProps} strokeOpacity={0.22} />
        <AnimatedCircle
          {...circleProps}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={animatedProps}
        />
      </G>
    </Svg>
  );
};

export default TimerRing;

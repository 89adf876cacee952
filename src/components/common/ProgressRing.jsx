import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { usePalette } from '../../context/PaletteContext';
import AppText from './AppText';

const SIZES = {
  small: { diameter: 40, strokeWidth: 4, textVariant: 'tab' },
  large: { diameter: 72, strokeWidth: 6, textVariant: 'figure' },
};

/** A static ring around `label`. `progress` is from 0 to 1. */
const ProgressRing = ({ progress, label, tone, size = 'small' }) => {
  const { colors } = usePalette();
  const { diameter, strokeWidth, textVariant } = SIZES[size];
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    stroke: colors[tone],
    strokeWidth,
  };

  return (
    <View
      className="items-center justify-center"
      style={{ width: diameter, height: diameter }}
    >
      <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} strokeOpacity={0.18} />
        {progress > 0 && (
          <Circle
            {...circleProps}
            strokeLinecap="round"
            strokeDasharray={[progress * circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <AppText variant={textVariant}>{label}</AppText>
    </View>
  );
};

export default ProgressRing;

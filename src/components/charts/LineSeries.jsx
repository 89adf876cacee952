import { Circle, G, Path } from 'react-native-svg';
import { usePalette } from '../../context/PaletteContext';
import { BASELINE_Y, createCurvePath, splitAtGaps } from './chartGeometry';

const MAX_MARKER_RADIUS = 4.5;

const LineSeries = ({ points, columnWidth, tone, highlightedDate }) => {
  const { colors } = usePalette();
  const color = colors[tone];
  const radius = Math.min(MAX_MARKER_RADIUS, columnWidth / 4);
  const strokeWidth = radius === MAX_MARKER_RADIUS ? 2.5 : 1.75;

  return splitAtGaps(points).map(run => {
    const curvePath = createCurvePath(run);
    return (
      <G key={run[0].date}>
        <Path
          d={`${curvePath}V${BASELINE_Y}H${run[0].x}Z`}
          fill={color}
          fillOpacity={0.1}
        />
        <G stroke={color} strokeWidth={strokeWidth}>
          <Path d={curvePath} fill="none" />
          {run.map(({ date, x, y }) => (
            <Circle
              key={date}
              testID="chart-mark"
              cx={x}
              cy={y}
              r={radius}
              fill={date === highlightedDate ? color : colors.surface}
            />
          ))}
        </G>
      </G>
    );
  });
};

export default LineSeries;

import { Line, Svg } from 'react-native-svg';
import { usePalette } from '../../context/PaletteContext';
import { BASELINE_Y, getValueY, PLOT_HEIGHT } from './chartGeometry';

/** The grid and the series. It highlights `selectedPoint`, or else the last day. */
const ChartPlot = ({ definition, points, ticks, width, selectedPoint }) => {
  const { colors } = usePalette();
  const { Series, tone } = definition;

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {ticks.map(tick => {
        const y = getValueY(tick, ticks);
        return (
          <Line key={tick} x2={width} y1={y} y2={y} stroke={colors.outline} />
        );
      })}
      {selectedPoint && (
        <Line
          x1={selectedPoint.x}
          x2={selectedPoint.x}
          y2={BASELINE_Y}
          stroke={colors.controlOutline}
          strokeDasharray={[2, 3]}
        />
      )}
      <Series
        points={points}
        columnWidth={width / points.length}
        tone={tone}
        highlightedDate={(selectedPoint ?? points[points.length - 1]).date}
      />
    </Svg>
  );
};

export default ChartPlot;

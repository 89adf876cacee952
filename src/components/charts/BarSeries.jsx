import { G, Rect } from 'react-native-svg';
import { usePalette } from '../../context/PaletteContext';
import { BASELINE_Y } from './chartGeometry';

const MAX_BAR_WIDTH = 22;
const MAX_BAR_RADIUS = 7;
// A zero keeps a stub, which tells it apart from a gap.
const MIN_BAR_HEIGHT = 3;

const BarSeries = ({ points, columnWidth, tone, highlightedDate }) => {
  const { colors } = usePalette();
  const width = Math.min(MAX_BAR_WIDTH, columnWidth * 0.62);

  return points
    .filter(point => point.value !== null)
    .map(({ date, x, y }) => {
      const height = Math.max(MIN_BAR_HEIGHT, BASELINE_Y - y);
      const frame = {
        x: x - width / 2,
        y: BASELINE_Y - height,
        rx: Math.min(MAX_BAR_RADIUS, width / 2, height / 2),
        width,
        height,
      };
      // The opaque rectangle hides the grid behind a translucent bar.
      return (
        <G key={date} testID="chart-mark">
          <Rect {...frame} fill={colors.surface} />
          <Rect
            {...frame}
            fill={colors[tone]}
            fillOpacity={date === highlightedDate ? 1 : 0.5}
          />
        </G>
      );
    });
};

export default BarSeries;

import { formatRating } from '../../domain/dailyValues';
import { formatDuration } from '../../utils/dateFormat';
import BarSeries from './BarSeries';
import { createTicks } from './chartGeometry';
import LineSeries from './LineSeries';

const MIN_SLEEP_AXIS_MINUTES = 8 * 60;

function formatPercentage(percentage) {
  return `${percentage}%`;
}

export const FOCUS_CHART = {
  name: 'Focus',
  tone: 'accent',
  Series: BarSeries,
  getTicks: minutes => createTicks(minutes, 10),
  formatTick: String,
  formatValue: formatDuration,
};

export const MOOD_CHART = {
  name: 'Mood',
  tone: 'violet',
  Series: LineSeries,
  getTicks: () => [1, 3, 5],
  hasFaces: true,
  formatValue: formatRating,
};

export const SLEEP_CHART = {
  name: 'Sleep',
  tone: 'indigo',
  Series: BarSeries,
  getTicks: minutes => createTicks([...minutes, MIN_SLEEP_AXIS_MINUTES], 60),
  formatTick: minutes => (minutes === 0 ? '0' : `${minutes / 60}h`),
  formatValue: formatDuration,
};

export const HABITS_CHART = {
  name: 'Habits',
  tone: 'accent',
  Series: BarSeries,
  getTicks: () => [0, 50, 100],
  formatTick: formatPercentage,
  formatValue: formatPercentage,
};

import { faFaceSmile } from '@fortawesome/free-solid-svg-icons/faFaceSmile';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import {
  FOCUS_CHART,
  HABITS_CHART,
  MOOD_CHART,
  SLEEP_CHART,
} from '../../components/charts/chartDefinitions';
import { ROUTES, TABS } from '../../constants/routes';
import { formatDuration } from '../../utils/dateFormat';
import { formatCount } from '../../utils/textFormat';

/** How each metric of `selectInsights` is shown. `emptyAction` leads to where it is logged. */
export const METRIC_DEFINITIONS = [
  {
    key: 'focus',
    icon: faHourglassHalf,
    tileLabel: 'Focus a day',
    chartTitle: 'Focus minutes',
    chart: FOCUS_CHART,
    formatDetail: ({ total }) => `${formatDuration(total)} in all`,
    emptyAction: {
      label: 'Start',
      accessibleName: 'Start a focus session',
      routeName: TABS.focus,
    },
  },
  {
    key: 'mood',
    icon: faFaceSmile,
    tileLabel: 'Average mood',
    chartTitle: 'Mood',
    chart: MOOD_CHART,
    formatDetail: ({ dayCount }) => `${formatCount(dayCount, 'day')} logged`,
    emptyAction: {
      label: 'Check in',
      accessibleName: 'Check in your mood',
      routeName: ROUTES.mood,
    },
  },
  {
    key: 'sleep',
    icon: faMoon,
    tileLabel: 'Sleep a night',
    chartTitle: 'Hours slept',
    chart: SLEEP_CHART,
    formatDetail: ({ dayCount }) => `${formatCount(dayCount, 'night')} logged`,
    emptyAction: {
      label: 'Log',
      accessibleName: 'Log sleep',
      routeName: ROUTES.sleep,
    },
  },
  {
    key: 'habits',
    icon: faSeedling,
    tileLabel: 'Habits done',
    chartTitle: 'Habits',
    chart: HABITS_CHART,
    formatDetail: ({ checkedCount, scheduledCount }) =>
      `${checkedCount} of ${scheduledCount} done`,
    todayNote: "Today counts only what you've checked so far.",
    emptyAction: {
      label: 'Open',
      accessibleName: 'Open habits',
      routeName: ROUTES.habits,
    },
  },
];

import { fireEvent, screen, within } from '@testing-library/react-native';

// A week has columns of 30, and 30 days have columns of 7.
const PLOT_WIDTH = 210;

/** Gives the chart `name` its width, as the native layout pass would, and returns it. */
export function layOutChart(name) {
  const chart = screen.getByRole('img', { name: new RegExp(`^${name} chart`) });
  fireEvent(chart, 'layout', {
    nativeEvent: { layout: { width: PLOT_WIDTH } },
  });
  return chart;
}

/** Returns the number of bars or points that the chart `name` draws. */
export function countChartMarks(name) {
  return within(layOutChart(name)).queryAllByTestId('chart-mark').length;
}

export function pressChart(name, locationX) {
  const chart = layOutChart(name);
  fireEvent(chart, 'pressIn', { nativeEvent: { locationX } });
  fireEvent.press(chart);
}

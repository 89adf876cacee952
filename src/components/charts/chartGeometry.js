export const PLOT_HEIGHT = 124;

// Leaves room for a marker or an axis label centred on the first and last grid line.
const PLOT_PADDING = 10;

export const BASELINE_Y = PLOT_HEIGHT - PLOT_PADDING;

/** Returns 0, a midpoint and a maximum that covers `values`, all multiples of `step`. */
export function createTicks(values, step) {
  const midpoint = Math.ceil(Math.max(1, ...values) / 2 / step) * step;
  return [0, midpoint, 2 * midpoint];
}

/** Returns the vertical position of `value` on an axis with ascending `ticks`. */
export function getValueY(value, ticks) {
  const ratio = (value - ticks[0]) / (ticks[ticks.length - 1] - ticks[0]);
  return BASELINE_Y - ratio * (BASELINE_Y - PLOT_PADDING);
}

/** Returns `{ date, value, x, y }` per date, centred in its column. A gap has a null `y`. */
export function createPoints({ dates, values, ticks, columnWidth }) {
  return values.map((value, index) => ({
    date: dates[index],
    value,
    x: (index + 0.5) * columnWidth,
    y: value === null ? null : getValueY(value, ticks),
  }));
}

/** Returns the runs of consecutive `points` that have a value. */
export function splitAtGaps(points) {
  const runs = [[]];
  for (const point of points) {
    if (point.value === null) {
      runs.push([]);
    } else {
      runs[runs.length - 1].push(point);
    }
  }
  return runs.filter(run => run.length > 0);
}

/** Returns an SVG path through `points`. It is level at each one, so it never overshoots. */
export function createCurvePath(points) {
  return points
    .map(({ x, y }, index) => {
      if (index === 0) {
        return `M${x} ${y}`;
      }
      const previous = points[index - 1];
      const middleX = (previous.x + x) / 2;
      return `C${middleX} ${previous.y} ${middleX} ${y} ${x} ${y}`;
    })
    .join('');
}

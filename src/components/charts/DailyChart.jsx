import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Control from '../common/Control';
import { createPoints, PLOT_HEIGHT } from './chartGeometry';
import ChartPlot from './ChartPlot';
import { formatChartSummary, formatPointText } from './chartText';
import ChartTooltip from './ChartTooltip';
import DateAxis from './DateAxis';
import ValueAxis from './ValueAxis';

const styles = StyleSheet.create({
  // 'box-only' makes `locationX` relative to the plot instead of the touched mark.
  plot: { height: PLOT_HEIGHT, pointerEvents: 'box-only' },
});

/**
 * Charts one of `values` for each of `dates`, with a gap for null. `definition` comes
 * from chartDefinitions.js. A press shows the value of the day under it.
 */
const DailyChart = ({ definition, dates, values }) => {
  const [width, setWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState();
  const pressXRef = useRef();
  const ticks = definition.getTicks(values);
  const columnWidth = width / dates.length;
  const points = createPoints({ dates, values, ticks, columnWidth });
  const selectedPoint = points.find(point => point.date === selectedDate);

  const handlePress = () => {
    const date = dates[Math.floor(pressXRef.current / columnWidth)];
    setSelectedDate(date === selectedDate ? undefined : date);
  };

  return (
    <View className="mt-2 flex-row">
      <ValueAxis
        ticks={ticks}
        formatTick={definition.formatTick}
        hasFaces={definition.hasFaces}
      />
      <View className="flex-1">
        <Control
          role="img"
          label={formatChartSummary(points, definition)}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          onPressIn={event => (pressXRef.current = event.nativeEvent.locationX)}
          onPress={handlePress}
          style={styles.plot}
        >
          {width > 0 && (
            <ChartPlot
              definition={definition}
              points={points}
              ticks={ticks}
              width={width}
              selectedPoint={selectedPoint}
            />
          )}
        </Control>
        <DateAxis points={points} />
        {selectedPoint && (
          <ChartTooltip
            text={formatPointText(selectedPoint, definition)}
            x={selectedPoint.x}
            plotWidth={width}
          />
        )}
      </View>
    </View>
  );
};

export default memo(DailyChart);

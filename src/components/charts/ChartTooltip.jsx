import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../common/AppText';

const styles = StyleSheet.create({ tooltip: { pointerEvents: 'none' } });

/** Shows `text` above the plot, centred on `x` as far as `plotWidth` allows. */
const ChartTooltip = ({ text, x, plotWidth }) => {
  const [width, setWidth] = useState(0);
  const left = Math.max(0, Math.min(x - width / 2, plotWidth - width));

  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      className="absolute -top-[18px] left-0 rounded-full bg-toast px-2.5 py-0.5"
      style={[styles.tooltip, { transform: [{ translateX: left }] }]}
    >
      <AppText variant="cell" color="onToast" numberOfLines={1}>
        {text}
      </AppText>
    </View>
  );
};

export default ChartTooltip;

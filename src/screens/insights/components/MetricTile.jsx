import { View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Caption from '../../../components/common/Caption';
import Card from '../../../components/common/Card';
import IconDisc from '../../../components/common/IconDisc';

/** Half a row wide, or a whole row when large text needs it. */
const MetricTile = ({ definition: { icon, tileLabel, chart }, average }) => {
  const valueText = average === null ? null : chart.formatValue(average);
  return (
    <View className="min-w-[50%] max-w-full grow p-1.5">
      <Card
        accessible
        role="group"
        aria-label={`${tileLabel}, ${valueText ?? 'no data'}`}
        className="grow gap-1.5 px-3 py-3.5"
      >
        <View className="flex-row items-center gap-1.5">
          <IconDisc icon={icon} tone={chart.tone} size="small" />
          <Caption className="shrink">{tileLabel}</Caption>
        </View>
        <AppText
          variant="subtitle"
          color={valueText ? 'foreground' : 'foregroundMuted'}
          className="pl-0.5"
        >
          {valueText ?? '–'}
        </AppText>
      </Card>
    </View>
  );
};

export default MetricTile;

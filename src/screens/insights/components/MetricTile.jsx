import { View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Caption from '../../../components/common/Caption';
import Card from '../../../components/common/Card';
import Icon from '../../../components/common/Icon';
import { TINT_CLASSES } from '../../../constants/tones';

/** Half a row wide, or a whole row when large text needs it. */
const MetricTile = ({ definition: { icon, tileLabel, chart }, average }) => {
  const valueText = average === null ? null : chart.formatValue(average);
  return (
    <View className="min-w-[50%] max-w-full grow p-1.5">
      <Card
        accessible
        role="group"
        aria-label={`${tileLabel}, ${valueText ?? 'no data'}`}
        className="grow gap-1.5 py-3.5 pl-3 pr-1"
      >
        <View className="flex-row items-center gap-1.5">
          <View className={`rounded-full p-1.5 ${TINT_CLASSES[chart.tone]}`}>
            <Icon icon={icon} color={chart.tone} size={14} />
          </View>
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

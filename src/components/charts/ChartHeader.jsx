import { View } from 'react-native';
import AppText from '../common/AppText';
import Caption from '../common/Caption';

const ChartHeader = ({ title, detail }) => (
  <View className="flex-row flex-wrap items-center justify-between gap-x-3">
    <AppText role="heading" aria-level={2} variant="heading" className="shrink">
      {title}
    </AppText>
    <Caption className="shrink">{detail}</Caption>
  </View>
);

export default ChartHeader;

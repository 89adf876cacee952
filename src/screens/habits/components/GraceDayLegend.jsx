import { faLeaf } from '@fortawesome/free-solid-svg-icons/faLeaf';
import { View } from 'react-native';
import Caption from '../../../components/common/Caption';
import IconDisc from '../../../components/common/IconDisc';

const GraceDayLegend = () => (
  <View className="flex-row items-center gap-3 px-2">
    <IconDisc icon={faLeaf} size="small" />
    <Caption className="flex-1">
      A grace day. Two in any week keep your streak.
    </Caption>
  </View>
);

export default GraceDayLegend;

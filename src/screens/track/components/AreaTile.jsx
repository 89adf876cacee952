import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Caption from '../../../components/common/Caption';
import Control from '../../../components/common/Control';
import IconDisc from '../../../components/common/IconDisc';
import { TINT_CLASSES } from '../../../constants/tones';
import { useSelector } from '../../../hooks/useSelector';
import { joinLabels } from '../../../utils/textFormat';

const LAYOUT_CLASSES = {
  half: 'min-h-[136px] min-w-[40%] justify-between',
  full: 'min-w-full flex-row items-center',
};

const AreaTile = ({
  title,
  icon,
  tone,
  routeName,
  selectStatusText,
  width,
}) => {
  const navigation = useNavigation();
  const statusText = useSelector(selectStatusText);
  return (
    <Control
      label={joinLabels(title, statusText)}
      onPress={() => navigation.navigate(routeName)}
      className={`flex-1 gap-3 rounded-card p-4 ${LAYOUT_CLASSES[width]} ${TINT_CLASSES[tone]}`}
    >
      <IconDisc icon={icon} tone={tone} isOnTint />
      <View className="shrink">
        <AppText variant="heading">{title}</AppText>
        <Caption color={tone} numberOfLines={2}>
          {statusText}
        </Caption>
      </View>
    </Control>
  );
};

export default AreaTile;

import { View } from 'react-native';
import { TINT_CLASSES } from '../../constants/tones';
import Icon from './Icon';

const SIZE_CLASSES = {
  small: 'h-8 w-8',
  medium: 'h-10 w-10',
  large: 'h-[72px] w-[72px]',
};
const ICON_SIZES = { small: 16, medium: 20, large: 34 };

const IconDisc = ({ icon, tone = 'accent', size = 'medium', isOnTint }) => (
  <View
    className={`items-center justify-center rounded-full ${SIZE_CLASSES[size]} ${isOnTint ? 'bg-surface' : TINT_CLASSES[tone]}`}
  >
    <Icon icon={icon} color={tone} size={ICON_SIZES[size]} />
  </View>
);

export default IconDisc;

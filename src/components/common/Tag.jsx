import { View } from 'react-native';
import { TINT_CLASSES } from '../../constants/tones';
import AppText from './AppText';
import Icon from './Icon';

const Tag = ({ label, icon, tone }) => (
  <View
    className={`flex-row items-center gap-1 rounded-full px-2.5 py-0.5 ${TINT_CLASSES[tone]}`}
  >
    {icon && <Icon icon={icon} color={tone} size={13} />}
    <AppText variant="cell" color={tone}>
      {label}
    </AppText>
  </View>
);

export default Tag;

import { View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Control from '../../../components/common/Control';
import Icon from '../../../components/common/Icon';

const TimerButton = ({ label, icon, isPrimary, onPress }) => (
  <Control label={label} onPress={onPress} className="items-center gap-1.5">
    <View
      className={`items-center justify-center rounded-full ${isPrimary ? 'h-[76px] w-[76px] bg-accent-tint' : 'my-2.5 h-14 w-14 bg-surface-alt'}`}
    >
      <Icon
        icon={icon}
        color={isPrimary ? 'accent' : 'foregroundMuted'}
        size={isPrimary ? 24 : 18}
      />
    </View>
    <AppText variant="cellRegular" color="foregroundMuted">
      {label}
    </AppText>
  </Control>
);

export default TimerButton;

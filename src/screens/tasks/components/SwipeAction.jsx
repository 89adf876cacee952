import { View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Icon from '../../../components/common/Icon';

/**
 * The panel that a swipe uncovers. Screen readers get a row action instead.
 * Its content mounts only with `isVisible`, which keeps long lists light.
 */
const SwipeAction = ({ icon, label, isPrimary, isVisible }) => {
  const color = isPrimary ? 'onAccent' : 'foreground';
  return (
    <View
      aria-hidden
      className={`w-[88px] items-center justify-center gap-1 ${isPrimary ? 'bg-accent' : 'bg-outline'}`}
    >
      {isVisible && (
        <>
          <Icon icon={icon} color={color} />
          <AppText variant="cell" color={color}>
            {label}
          </AppText>
        </>
      )}
    </View>
  );
};

export default SwipeAction;

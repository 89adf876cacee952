import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { TRANSITION_DURATION_MS } from '../../constants/tokens';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from './AppText';
import Control from './Control';

const VISIBLE_DURATION_MS = 5000;

const Toast = ({ message, action, onHide }) => {
  useAnnouncement(message);

  useEffect(() => {
    const timeoutId = setTimeout(onHide, VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [onHide]);

  const handleActionPress = () => {
    onHide();
    action.onPress();
  };

  return (
    <Animated.View entering={FadeIn.duration(TRANSITION_DURATION_MS)}>
      <View className="min-h-[52px] flex-row flex-wrap items-center justify-end rounded-field bg-toast px-2">
        <AppText
          role="alert"
          variant="bodyMedium"
          color="onToast"
          className="grow basis-32 px-2.5 py-[15px]"
        >
          {message}
        </AppText>
        {action && (
          <Control
            label={action.label}
            onPress={handleActionPress}
            className="min-h-11 justify-center px-2.5"
          >
            <AppText variant="bodyBold" color="onToast">
              {action.label}
            </AppText>
          </Control>
        )}
      </View>
    </Animated.View>
  );
};

export default Toast;

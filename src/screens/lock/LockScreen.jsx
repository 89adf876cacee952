import { faFingerprint } from '@fortawesome/free-solid-svg-icons/faFingerprint';
import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import Logo from '../../components/artwork/Logo';
import Button from '../../components/common/Button';
import MessageLayout from '../../components/layout/MessageLayout';
import { AUTHENTICATION_MESSAGES } from '../../constants/lockMessages';
import { useAnnouncement } from '../../hooks/useAnnouncement';

// Returning true stops the navigator from popping the screens under the lock.
function handleBackPress() {
  BackHandler.exitApp();
  return true;
}

const LockScreen = ({ lastResult, onUnlock }) => {
  const failureMessage = AUTHENTICATION_MESSAGES[lastResult];
  useAnnouncement(failureMessage);

  // A focused field would keep accepting input, and the keyboard would suggest its words.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handleBackPress,
    );
    return () => subscription.remove();
  }, []);

  return (
    <MessageLayout
      artwork={<Logo size={88} />}
      title="Amble is locked"
      message={failureMessage ?? 'Everything is where you left it.'}
    >
      <Button label="Unlock" icon={faFingerprint} onPress={onUnlock} />
    </MessageLayout>
  );
};

export default LockScreen;

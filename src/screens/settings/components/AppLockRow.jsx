import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useState } from 'react';
import { View } from 'react-native';
import { setAppLockEnabled } from '../../../actions/lockActions';
import Caption from '../../../components/common/Caption';
import SwitchRow from '../../../components/fields/SwitchRow';
import {
  AUTHENTICATION_MESSAGES,
  LOCK_UNAVAILABLE_MESSAGES,
} from '../../../constants/lockMessages';
import { SAVE_ERROR_MESSAGE } from '../../../constants/messages';
import { useRuntime } from '../../../context/RuntimeContext';
import { useForegroundEffect } from '../../../hooks/useAppState';
import { useSetting } from '../../../hooks/useSetting';

const AppLockRow = () => {
  const runtime = useRuntime();
  const { services, stores } = runtime;
  const isEnabled = useSetting('appLock');
  const [availability, setAvailability] = useState('available');
  const unavailableMessage = LOCK_UNAVAILABLE_MESSAGES[availability];

  useForegroundEffect(() =>
    services.authenticator.getAvailability().then(setAvailability),
  );

  const handleChange = async value => {
    // The second tap of a double tap arrives while the prompt is opening.
    if (stores.lock.getState().systemDialogCount > 0) {
      return;
    }
    const message = await setAppLockEnabled(runtime, value).then(
      result => AUTHENTICATION_MESSAGES[result],
      () => SAVE_ERROR_MESSAGE,
    );
    if (message) {
      stores.toast.showToast(message);
    }
  };

  return (
    <View>
      <SwitchRow
        icon={faLock}
        title="App lock"
        disabled={Boolean(unavailableMessage)}
        value={isEnabled}
        onChange={handleChange}
      />
      {unavailableMessage && (
        <Caption className="-mt-3 pb-3 pl-[60px] pr-4">
          {unavailableMessage}
        </Caption>
      )}
    </View>
  );
};

export default AppLockRow;

import { View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import Button from '../common/Button';
import Caption from '../common/Caption';

/** Rendered below a reminder switch. `permission` is 'denied' or 'undetermined'. */
const ReminderPermissionNote = ({ permission }) => {
  const { openSystemSettings, requestPermission } =
    useRuntime().notificationScheduler;
  const isDenied = permission === 'denied';
  return (
    <View className="mx-4 mb-3 flex-row flex-wrap items-center justify-between gap-x-3 rounded-field bg-surface-alt px-2">
      <Caption className="p-1">Notifications are off</Caption>
      <Button
        variant="text"
        label={isDenied ? 'Open settings' : 'Turn on'}
        onPress={isDenied ? openSystemSettings : requestPermission}
      />
    </View>
  );
};

export default ReminderPermissionNote;

import { View } from 'react-native';
import { updateSettings } from '../../actions/settingsActions';
import Logo from '../../components/artwork/Logo';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import ListRow from '../../components/common/ListRow';
import MessageLayout from '../../components/layout/MessageLayout';
import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../../hooks/useAction';

const EXAMPLE_NOTIFICATIONS = [
  "Whenever you're ready: Morning routine",
  'Your focus time is up. Time for a break?',
];

const NotificationRequestScreen = () => {
  const { notificationScheduler } = useRuntime();
  const saveSettings = useAction(updateSettings);

  const completeOnboarding = () => saveSettings({ onboarded: true });

  const handleAccept = async () => {
    await notificationScheduler.requestPermission();
    completeOnboarding();
  };

  const artwork = (
    <View
      aria-hidden
      className="-mx-2 mb-2 gap-3 self-stretch rounded-sheet bg-amber-tint px-4 py-10"
    >
      {EXAMPLE_NOTIFICATIONS.map(body => (
        <Card key={body}>
          <ListRow leading={<Logo size={36} />} title="Amble" subtitle={body} />
        </Card>
      ))}
    </View>
  );

  return (
    <MessageLayout
      artwork={artwork}
      title="Gentle reminders"
      message="A nudge when a timer ends, and only the reminders you ask for."
    >
      <Button label="Turn on reminders" onPress={handleAccept} />
      <Button variant="text" label="Not now" onPress={completeOnboarding} />
    </MessageLayout>
  );
};

export default NotificationRequestScreen;

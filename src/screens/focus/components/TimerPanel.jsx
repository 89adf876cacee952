import { faForwardStep } from '@fortawesome/free-solid-svg-icons/faForwardStep';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faStop } from '@fortawesome/free-solid-svg-icons/faStop';
import { View } from 'react-native';
import {
  closeActiveSession,
  pauseActiveTimer,
  resumeActiveTimer,
  skipActiveTimer,
} from '../../../actions/focusActions';
import { TABS } from '../../../constants/routes';
import { getCurrentTimer } from '../../../domain/focusSession';
import { useAction } from '../../../hooks/useAction';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { useWakeLock } from '../../../hooks/useWakeLock';
import TimerButton from './TimerButton';
import TimerClock from './TimerClock';

const TimerPanel = ({ session }) => {
  const openTab = useOpenTab();
  const handlePause = useAction(pauseActiveTimer);
  const handleResume = useAction(resumeActiveTimer);
  const handleSkip = useAction(skipActiveTimer);
  const closeSession = useAction(closeActiveSession);
  const timer = getCurrentTimer(session);
  const primaryButtonProps =
    timer.state === 'paused'
      ? { label: 'Resume', icon: faPlay, onPress: handleResume }
      : { label: 'Pause', icon: faPause, onPress: handlePause };

  useWakeLock();

  const handleStop = () => {
    if (closeSession()) {
      openTab(TABS.focus);
    }
  };

  return (
    <View className="items-center px-2">
      <View className="w-full max-w-[300px]">
        <TimerClock timer={timer} isBreak={session.breakTimer !== null} />
      </View>
      <View className="mt-[16%] flex-row gap-8">
        <TimerButton label="Stop" icon={faStop} onPress={handleStop} />
        <TimerButton isPrimary {...primaryButtonProps} />
        <TimerButton label="Skip" icon={faForwardStep} onPress={handleSkip} />
      </View>
    </View>
  );
};

export default TimerPanel;

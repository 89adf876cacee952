import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import { useRemainingSeconds } from '../../../hooks/useRemainingSeconds';
import { formatCountdown, formatMinutesLeft } from '../focusText';
import TimerRing from './TimerRing';

const FOCUS_RING_PROPS = { color: 'accentSoft', opacity: 1 };
const BREAK_RING_PROPS = { color: 'amber', opacity: 0.45 };

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});

/** The remaining time inside its ring: the only part of the screen that a tick re-renders. */
const TimerClock = ({ timer, isBreak }) => {
  const seconds = useRemainingSeconds(timer);
  return (
    <View
      accessible
      role="timer"
      aria-label={`${isBreak ? 'Break' : 'Focus'}, ${formatMinutesLeft(seconds)}`}
      className="aspect-square w-full items-center justify-center"
    >
      <View className="absolute inset-0">
        <TimerRing
          remainingFraction={seconds / (timer.plannedMin * 60)}
          {...(isBreak ? BREAK_RING_PROPS : FOCUS_RING_PROPS)}
        />
      </View>
      <AppText
        variant="timer"
        color={timer.state === 'paused' ? 'foregroundMuted' : 'foreground'}
        style={styles.digits}
      >
        {formatCountdown(seconds)}
      </AppText>
      {isBreak && (
        <AppText variant="figure" color="amber" className="absolute bottom-1/4">
          Break
        </AppText>
      )}
    </View>
  );
};

export default TimerClock;

import { useIsFocused } from '@react-navigation/native';
import AppText from '../../../components/common/AppText';
import { useRemainingSeconds } from '../../../hooks/useRemainingSeconds';
import { formatCountdown } from '../focusText';

/** The remaining time of `timer`. It does not tick while its screen is hidden. */
const CountdownText = ({ timer, color }) => {
  const seconds = useRemainingSeconds(timer, useIsFocused());
  return (
    <AppText
      variant="navigationTitle"
      color={color}
      className="min-w-14 text-right"
    >
      {formatCountdown(seconds)}
    </AppText>
  );
};

export default CountdownText;

import { View } from 'react-native';
import { closeActiveSession, startBreak } from '../../../actions/focusActions';
import Button from '../../../components/common/Button';
import CompletionMessage from '../../../components/common/CompletionMessage';
import { getSessionPhase } from '../../../domain/focusSession';
import { useAction } from '../../../hooks/useAction';
import { useSelector } from '../../../hooks/useSelector';
import { useSetting } from '../../../hooks/useSetting';
import { useStartFocus } from '../../../hooks/useStartFocus';
import { selectSessionTask } from '../../../selectors/focusSelectors';
import { formatBreakAction, formatOfferTitle } from '../focusText';
import OfferTaskCard from './OfferTaskCard';

/** Offers the break after a focus timer, and the next session after a break. */
const OfferPanel = ({ session }) => {
  const task = useSelector(selectSessionTask, session);
  const defaultFocusMin = useSetting('focusMin');
  const startFocus = useStartFocus();
  const handleBreak = useAction(startBreak);
  const handleDone = useAction(closeActiveSession);
  const isBreakOffer = getSessionPhase(session) === 'breakOffer';

  const handleFocus = () =>
    startFocus({ taskId: session.taskId, breakMin: session.breakMin });

  return (
    <View className="grow justify-center gap-3">
      <CompletionMessage
        title={formatOfferTitle(session)}
        message={
          isBreakOffer
            ? 'That counts. Stand up, look out of a window.'
            : 'Another round, or leave it here. Both are fine.'
        }
        artworkClassName="max-h-60 min-h-20 grow"
      />
      {task && <OfferTaskCard task={task} />}
      <View className="mt-2 gap-2.5">
        {isBreakOffer ? (
          <>
            <Button
              label={formatBreakAction(session.breakMin)}
              onPress={handleBreak}
            />
            <Button
              variant="secondary"
              label="Keep going"
              onPress={handleFocus}
            />
          </>
        ) : (
          <Button
            label={`Focus for ${defaultFocusMin} minutes`}
            onPress={handleFocus}
          />
        )}
        <Button variant="text" label="Done for now" onPress={handleDone} />
      </View>
    </View>
  );
};

export default OfferPanel;

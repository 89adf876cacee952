import { View } from 'react-native';
import { MOOD_LABELS, MOOD_SCORES } from '../../constants/moodScores';
import { useRuntime } from '../../context/RuntimeContext';
import MoodFace from '../artwork/MoodFace';
import AppText from '../common/AppText';
import Control from '../common/Control';

/** Five faces. They are radio buttons with `value` (null for none) and plain buttons without. */
const MoodScale = ({ value, onChange }) => {
  const { haptics } = useRuntime().services;
  const isSelectable = value !== undefined;

  return (
    <View
      role={isSelectable ? 'radiogroup' : 'group'}
      aria-label="Mood"
      className="flex-row"
    >
      {MOOD_SCORES.map(score => (
        <Control
          key={score}
          role={isSelectable ? 'radio' : 'button'}
          label={MOOD_LABELS[score]}
          aria-checked={isSelectable ? score === value : undefined}
          onPress={() => {
            haptics.playTick();
            onChange(score);
          }}
          className={`flex-1 items-center gap-1.5 rounded-field py-2 ${score === value ? 'bg-accent-tint' : 'bg-transparent'}`}
        >
          <MoodFace score={score} size={46} />
          <AppText
            variant={score === value ? 'cell' : 'cellRegular'}
            color={score === value ? 'accent' : 'foregroundMuted'}
          >
            {MOOD_LABELS[score]}
          </AppText>
        </Control>
      ))}
    </View>
  );
};

export default MoodScale;

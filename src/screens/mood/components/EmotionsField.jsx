import { useState } from 'react';
import { View } from 'react-native';
import Chip from '../../../components/common/Chip';
import Field from '../../../components/fields/Field';
import { EMOTIONS, EMOTIONS_BY_SCORE } from '../../../constants/emotions';
import { toggleItem } from '../../../utils/arrays';

const NEUTRAL_SCORE = 3;

/** Offers the emotions that suit `score`, and all of them after "More…". */
const EmotionsField = ({ label, score, value, onChange }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  // A restored label outside EMOTIONS keeps its chip after it is deselected.
  const [initialEmotions] = useState(value);
  const emotions = new Set([
    ...EMOTIONS_BY_SCORE[score ?? NEUTRAL_SCORE],
    ...initialEmotions,
    ...(isExpanded ? EMOTIONS : value),
  ]);

  return (
    <Field label={label}>
      <View
        role="group"
        aria-label="Emotions"
        className="-my-1 flex-row flex-wrap gap-x-2"
      >
        {[...emotions].map(emotion => (
          <Chip
            key={emotion}
            role="checkbox"
            label={emotion}
            isSelected={value.includes(emotion)}
            onPress={() => onChange(toggleItem(value, emotion))}
          />
        ))}
        <Chip
          role="button"
          label={isExpanded ? 'Fewer' : 'More…'}
          accessibleName={isExpanded ? 'Fewer emotions' : 'More emotions'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
    </Field>
  );
};

export default EmotionsField;

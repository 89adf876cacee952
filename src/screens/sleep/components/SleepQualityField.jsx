import { View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Caption from '../../../components/common/Caption';
import Control from '../../../components/common/Control';
import Field from '../../../components/fields/Field';

const QUALITY_RATINGS = [1, 2, 3, 4, 5];

const SleepQualityField = ({ value, onChange }) => (
  <Field label="How well did you sleep?">
    <View
      role="radiogroup"
      aria-label="Sleep quality"
      className="flex-row gap-1.5"
    >
      {QUALITY_RATINGS.map(rating => (
        <Control
          key={rating}
          role="radio"
          label={`Quality ${rating} of 5`}
          aria-checked={rating === value}
          onPress={() => onChange(rating)}
          className={`min-h-11 flex-1 items-center justify-center rounded-full border ${rating === value ? 'border-accent bg-accent-tint' : 'border-outline bg-surface'}`}
        >
          <AppText
            variant="label"
            color={rating === value ? 'accent' : 'foregroundMuted'}
          >
            {rating}
          </AppText>
        </Control>
      ))}
    </View>
    <View className="flex-row justify-between px-1">
      <Caption>Poorly</Caption>
      <Caption>Deeply</Caption>
    </View>
  </Field>
);

export default SleepQualityField;

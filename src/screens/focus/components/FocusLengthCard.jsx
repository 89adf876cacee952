import { View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import Chip from '../../../components/common/Chip';
import Stepper from '../../../components/fields/Stepper';
import { FOCUS_STEPPER_PROPS } from '../../../constants/timerSteppers';

const PRESET_MINUTES = [5, 15, 25, 45, 60];

const FocusLengthCard = ({ value, onChange }) => (
  <Card className="items-center gap-2.5 px-2 py-4">
    <AppText color="foregroundMuted">Focus length</AppText>
    <Stepper
      size="large"
      {...FOCUS_STEPPER_PROPS}
      value={value}
      onChange={onChange}
    />
    <View
      role="radiogroup"
      aria-label="Common lengths"
      className="flex-row flex-wrap justify-center gap-x-2 self-stretch"
    >
      {PRESET_MINUTES.map(minutes => (
        <Chip
          key={minutes}
          label={minutes}
          accessibleName={`${minutes} minutes`}
          isSelected={minutes === value}
          onPress={() => onChange(minutes)}
        />
      ))}
    </View>
  </Card>
);

export default FocusLengthCard;

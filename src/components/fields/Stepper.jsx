import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { AccessibilityInfo, View } from 'react-native';
import AppText from '../common/AppText';
import Control from '../common/Control';
import Icon from '../common/Icon';

const DISC_CLASSES = { compact: 'h-9 w-9', large: 'h-12 w-12' };
const VALUE_CLASSES = { compact: 'min-w-14', large: 'min-w-36 px-1' };
const VALUE_VARIANTS = { compact: 'heading', large: 'display' };
const UNIT_VARIANTS = { compact: 'secondary', large: 'body' };
const ICON_SIZES = { compact: 14, large: 18 };

/** Edits a number from `min` to `max`. `label` is not shown. `size` is 'compact' or 'large'. */
const Stepper = ({
  label,
  value,
  min,
  max,
  step = 1,
  unit = '',
  size = 'compact',
  onChange,
}) => {
  const renderButton = (verb, icon, nextValue) => (
    <Control
      label={`${verb} ${label.toLowerCase()}`}
      disabled={nextValue === value}
      onPress={() => {
        onChange(nextValue);
        AccessibilityInfo.announceForAccessibility(`${nextValue} ${unit}`);
      }}
      className="min-h-11 min-w-11 items-center justify-center"
    >
      <View
        className={`items-center justify-center rounded-full bg-accent-tint ${DISC_CLASSES[size]}`}
      >
        <Icon icon={icon} color="accent" size={ICON_SIZES[size]} />
      </View>
    </Control>
  );

  return (
    <View
      role="group"
      aria-label={label}
      className="-mx-1 flex-row items-center"
    >
      {renderButton('Decrease', faMinus, Math.max(value - step, min))}
      <AppText
        variant={VALUE_VARIANTS[size]}
        className={`text-center ${VALUE_CLASSES[size]}`}
      >
        {value}
        {unit ? (
          <AppText variant={UNIT_VARIANTS[size]} color="foregroundMuted">
            {` ${unit}`}
          </AppText>
        ) : null}
      </AppText>
      {renderButton('Increase', faPlus, Math.min(value + step, max))}
    </View>
  );
};

export default Stepper;

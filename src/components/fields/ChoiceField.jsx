import { View } from 'react-native';
import Chip from '../common/Chip';
import Field from './Field';

/**
 * One choice among chips. `options` is a list of `{ value, label, icon }`. With
 * `isClearable`, pressing the selected chip gives null. `children` are extra chips.
 */
const ChoiceField = ({
  label,
  accessibleName = label,
  options,
  value,
  onChange,
  error,
  isClearable,
  children,
}) => (
  <Field label={label} error={error}>
    <View
      role="radiogroup"
      aria-label={accessibleName}
      className="-my-1 flex-row flex-wrap gap-x-2"
    >
      {options.map(option => (
        <Chip
          key={option.label}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() =>
            onChange(
              isClearable && option.value === value ? null : option.value,
            )
          }
        />
      ))}
      {children}
    </View>
  </Field>
);

export default ChoiceField;

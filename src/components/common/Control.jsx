import { Pressable } from 'react-native';

/** The base of everything that can be pressed. `label` is its accessible name. */
const Control = ({
  label,
  role = 'button',
  disabled,
  className = '',
  ...pressableProps
}) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    className={`active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
    {...pressableProps}
  />
);

export default Control;

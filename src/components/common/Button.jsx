import { View } from 'react-native';
import AppText from './AppText';
import Control from './Control';
import Icon from './Icon';

const VARIANT_CLASSES = {
  primary: 'bg-accent px-4',
  secondary: 'bg-accent-tint px-4',
  muted: 'bg-surface-alt px-4',
  text: 'bg-transparent px-1',
};
const SIZE_CLASSES = { large: 'min-h-[54px] py-2', small: 'min-h-9 py-1' };
const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'accent',
  muted: 'foreground',
  text: 'accent',
};

const Button = ({
  label,
  accessibleName = label,
  icon,
  variant = 'primary',
  size = variant === 'text' ? 'small' : 'large',
  className = '',
  ...controlProps
}) => (
  <Control
    label={accessibleName}
    className={`min-h-11 min-w-11 max-w-full justify-center ${className}`}
    {...controlProps}
  >
    <View
      className={`flex-row items-center justify-center gap-2 rounded-full ${VARIANT_CLASSES[variant]} ${SIZE_CLASSES[size]}`}
    >
      {icon && <Icon icon={icon} color={CONTENT_COLORS[variant]} size={16} />}
      <AppText
        variant={size === 'large' ? 'bodyBold' : 'label'}
        color={CONTENT_COLORS[variant]}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </View>
  </Control>
);

export default Button;

import { usePalette } from '../../context/PaletteContext';
import Control from './Control';
import Icon from './Icon';

const VARIANT_CLASSES = {
  surface: 'bg-surface',
  tint: 'bg-accent-tint',
  plain: 'bg-transparent',
};
const ICON_COLORS = {
  surface: 'foreground',
  tint: 'accent',
  plain: 'foregroundMuted',
};

const IconButton = ({
  icon,
  variant = 'surface',
  className = '',
  ...controlProps
}) => {
  const { shadows } = usePalette();
  return (
    <Control
      className={`h-11 w-11 items-center justify-center rounded-full ${VARIANT_CLASSES[variant]} ${className}`}
      style={variant === 'surface' ? shadows.card : undefined}
      {...controlProps}
    >
      <Icon icon={icon} color={ICON_COLORS[variant]} />
    </Control>
  );
};

export default IconButton;

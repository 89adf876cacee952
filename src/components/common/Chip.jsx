import { View } from 'react-native';
import AppText from './AppText';
import Control from './Control';
import Icon from './Icon';

const Chip = ({
  label,
  accessibleName = label,
  icon,
  isSelected,
  role = 'radio',
  onPress,
}) => {
  const color = isSelected ? 'accent' : 'foregroundMuted';
  return (
    <Control
      role={role}
      label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className="max-w-full py-1"
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3 ${isSelected ? 'border-accent bg-accent-tint' : 'border-outline bg-surface'}`}
      >
        {icon && <Icon icon={icon} color={color} size={15} />}
        <AppText variant="label" color={color} className="shrink">
          {label}
        </AppText>
      </View>
    </Control>
  );
};

export default Chip;

import { View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import AppText from './AppText';
import Control from './Control';
import Icon from './Icon';

/** `options` is a list of `{ value, label, icon }`, with `icon` optional. */
const SegmentedControl = ({ label, options, value, onChange }) => {
  const { shadows } = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-[22px] bg-surface-alt px-1"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accent' : 'foregroundMuted';
        return (
          <Control
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-w-[30%] grow py-1"
          >
            <View
              className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full px-2 ${isSelected ? 'bg-surface' : 'bg-transparent'}`}
              style={isSelected ? shadows.selection : undefined}
            >
              {option.icon && (
                <Icon icon={option.icon} color={color} size={16} />
              )}
              <AppText variant="label" color={color}>
                {option.label}
              </AppText>
            </View>
          </Control>
        );
      })}
    </View>
  );
};

export default SegmentedControl;

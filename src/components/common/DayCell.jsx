import { View } from 'react-native';
import AppText from './AppText';
import Control from './Control';
import Icon from './Icon';

const VARIANT_CLASSES = {
  accent: 'border-accent bg-accent',
  teal: 'border-teal bg-teal',
  tint: 'border-accent-tint bg-accent-tint',
  selected: 'border-accent bg-accent-tint',
  unselected: 'border-outline bg-surface',
  muted: 'border-surface-alt bg-surface-alt',
  outlined: 'border-control-outline bg-transparent',
  plain: 'border-transparent bg-transparent',
};
const CONTENT_COLORS = {
  accent: 'onAccent',
  teal: 'onAccent',
  tint: 'accent',
  selected: 'accent',
};

/** One seventh of a row: a disc that holds `icon` or `text`. */
const DayCell = ({ variant, icon, text, isLarge, ...controlProps }) => {
  const color = CONTENT_COLORS[variant] ?? 'foregroundMuted';
  return (
    <Control
      testID="day-cell"
      className="h-11 flex-1 items-center justify-center"
      {...controlProps}
    >
      <View className={`w-[88%] ${isLarge ? 'max-w-11' : 'max-w-9'}`}>
        <View
          className={`aspect-square items-center justify-center rounded-full border ${VARIANT_CLASSES[variant]}`}
        >
          {icon ? (
            <Icon icon={icon} color={color} size={isLarge ? 20 : 15} />
          ) : (
            <AppText variant="cell" color={color}>
              {text}
            </AppText>
          )}
        </View>
      </View>
    </Control>
  );
};

export default DayCell;

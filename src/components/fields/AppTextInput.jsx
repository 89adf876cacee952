import { Platform, TextInput } from 'react-native';
import { usePalette } from '../../context/PaletteContext';

const VARIANT_CLASSES = {
  body: 'font-sans-regular text-body',
  heading: 'font-sans-bold text-heading',
};

/** A borderless input in the app's type. `label` is its accessible name. */
const AppTextInput = ({
  label,
  onChange,
  variant = 'body',
  isMuted,
  className = '',
  ...inputProps
}) => {
  const { colors, colorScheme } = usePalette();
  return (
    <TextInput
      aria-label={label}
      onChangeText={onChange}
      placeholderTextColor={colors.foregroundMuted}
      cursorColor={colors.accent}
      // iOS ignores `cursorColor` and draws the caret in `selectionColor`.
      selectionColor={Platform.OS === 'ios' ? colors.accent : colors.accentSoft}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={2}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      className={`${isMuted ? 'text-foreground-muted' : 'text-foreground'} ${VARIANT_CLASSES[variant]} ${className}`}
      {...inputProps}
    />
  );
};

export default AppTextInput;

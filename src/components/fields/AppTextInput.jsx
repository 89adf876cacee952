import { TextInput } from 'react-native';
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
      selectionColor={colors.accentSoft}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={2}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      className={`text-foreground ${VARIANT_CLASSES[variant]} ${className}`}
      {...inputProps}
    />
  );
};

export default AppTextInput;

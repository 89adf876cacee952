import { View } from 'react-native';
import { TINT_CLASSES } from '../../constants/tones';
import { usePalette } from '../../context/PaletteContext';

/** A rounded surface without padding. With `tone` it is tinted and flat. */
const Card = ({ tone, className = '', ...viewProps }) => {
  const { shadows } = usePalette();
  return (
    <View
      className={`rounded-card ${tone ? TINT_CLASSES[tone] : 'bg-surface'} ${className}`}
      style={tone ? undefined : shadows.card}
      {...viewProps}
    />
  );
};

export default Card;

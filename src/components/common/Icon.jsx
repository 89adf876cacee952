import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { usePalette } from '../../context/PaletteContext';

/** `color` is a palette key. */
const Icon = ({ icon, color = 'foreground', size = 18 }) => {
  const { colors } = usePalette();
  return <FontAwesomeIcon icon={icon} color={colors[color]} size={size} />;
};

export default memo(Icon);

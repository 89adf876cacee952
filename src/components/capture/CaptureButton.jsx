import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { usePalette } from '../../context/PaletteContext';
import { useSheet } from '../../hooks/useSheet';
import Control from '../common/Control';
import Icon from '../common/Icon';
import CaptureSheet from './CaptureSheet';

const CaptureButton = ({ isMuted }) => {
  const { shadows } = usePalette();
  const openSheet = useSheet();
  return (
    <Control
      label="Quick Capture"
      onPress={() => openSheet(CaptureSheet)}
      className={`h-14 w-14 items-center justify-center rounded-full ${isMuted ? 'bg-surface-alt' : 'bg-accent'}`}
      style={isMuted ? undefined : shadows.floating}
    >
      <Icon
        icon={faPlus}
        color={isMuted ? 'foregroundMuted' : 'onAccent'}
        size={22}
      />
    </Control>
  );
};

export default CaptureButton;

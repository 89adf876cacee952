import { useState } from 'react';
import Button from '../../src/components/common/Button';
import SheetPanel from '../../src/components/common/SheetPanel';
import { usePalette } from '../../src/context/PaletteContext';

/** Stands in for the native time picker with the browser's own. */
const PreviewTimePicker = ({ title, value, onChange, onClose }) => {
  const { colorScheme } = usePalette();
  const [time, setTime] = useState(value);

  const handleDone = () => {
    onClose();
    onChange(time);
  };

  return (
    <SheetPanel title={title} onClose={onClose}>
      <input
        type="time"
        aria-label="Time"
        className="time-input"
        style={{ colorScheme }}
        value={time}
        onChange={event => setTime(event.target.value)}
      />
      <Button label="Done" disabled={time === ''} onPress={handleDone} />
    </SheetPanel>
  );
};

export default PreviewTimePicker;

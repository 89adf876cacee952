import { useRuntime } from '../../context/RuntimeContext';
import CheckMark from './CheckMark';
import Control from './Control';

const Checkbox = ({ label, value, onChange }) => {
  const { haptics } = useRuntime().services;

  const handlePress = () => {
    haptics.playTick();
    onChange(!value);
  };

  return (
    <Control
      role="checkbox"
      label={label}
      aria-checked={value}
      onPress={handlePress}
      className="-mx-[9px] h-11 w-11 items-center justify-center"
    >
      <CheckMark isChecked={value} />
    </Control>
  );
};

export default Checkbox;

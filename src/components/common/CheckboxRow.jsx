import { useRuntime } from '../../context/RuntimeContext';
import CheckMark from './CheckMark';
import ListRow from './ListRow';

/** A `ListRow` that is a checkbox as a whole. */
const CheckboxRow = ({ value, onChange, ...rowProps }) => {
  const { haptics } = useRuntime().services;

  const handlePress = () => {
    haptics.playTick();
    onChange(!value);
  };

  return (
    <ListRow
      role="checkbox"
      aria-checked={value}
      isMuted={value}
      leading={<CheckMark isChecked={value} />}
      hasChevron={false}
      onPress={handlePress}
      {...rowProps}
    />
  );
};

export default CheckboxRow;

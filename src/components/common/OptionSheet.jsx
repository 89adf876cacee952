import OptionList from './OptionList';
import SheetPanel from './SheetPanel';

/** Chooses one of `options`, which `OptionList` describes. */
const OptionSheet = ({ title, message, options, value, onChange, onClose }) => (
  <SheetPanel title={title} message={message} onClose={onClose}>
    <OptionList
      label={title}
      options={options}
      value={value}
      onChange={newValue => {
        onClose();
        onChange(newValue);
      }}
    />
  </SheetPanel>
);

export default OptionSheet;

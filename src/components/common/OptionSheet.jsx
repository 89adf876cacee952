import { View } from 'react-native';
import CheckMark from './CheckMark';
import ListRow from './ListRow';
import SheetPanel from './SheetPanel';

/** Chooses one of `options`: `{ value, label, description }`, with `description` optional. */
const OptionSheet = ({ title, message, options, value, onChange, onClose }) => (
  <SheetPanel title={title} message={message} onClose={onClose}>
    <View role="radiogroup" aria-label={title} className="-mx-3">
      {options.map(option => (
        <ListRow
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          subtitle={option.description}
          trailing={<CheckMark isChecked={option.value === value} />}
          onPress={() => {
            onClose();
            onChange(option.value);
          }}
        />
      ))}
    </View>
  </SheetPanel>
);

export default OptionSheet;

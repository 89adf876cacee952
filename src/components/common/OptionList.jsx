import { View } from 'react-native';
import CheckMark from './CheckMark';
import ListRow from './ListRow';

/** The radio rows of a sheet. An option is `{ value, label, description }`, with `description` optional. */
const OptionList = ({ label, options, value, onChange }) => (
  <View role="radiogroup" aria-label={label} className="-mx-3">
    {options.map(option => (
      <ListRow
        key={option.value}
        role="radio"
        aria-checked={option.value === value}
        title={option.label}
        subtitle={option.description}
        trailing={<CheckMark isChecked={option.value === value} />}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
);

export default OptionList;

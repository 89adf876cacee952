import { View } from 'react-native';
import DayCell from '../../../components/common/DayCell';
import Field from '../../../components/fields/Field';
import { getHabitIconOption, HABIT_ICON_OPTIONS } from '../habitIcons';

const COLUMN_COUNT = 7;
const OPTION_ROWS = [
  HABIT_ICON_OPTIONS.slice(0, COLUMN_COUNT),
  HABIT_ICON_OPTIONS.slice(COLUMN_COUNT),
];

const HabitIconField = ({ value, onChange }) => {
  const selectedKey = getHabitIconOption(value).key;
  return (
    <Field label="Icon">
      <View role="radiogroup" aria-label="Icon" className="-mx-1 gap-2">
        {OPTION_ROWS.map(options => (
          <View key={options[0].key} className="flex-row">
            {options.map(({ key, label, icon }) => (
              <DayCell
                key={key}
                role="radio"
                label={label}
                aria-checked={key === selectedKey}
                icon={icon}
                variant={key === selectedKey ? 'selected' : 'unselected'}
                isLarge
                onPress={() => onChange(key)}
              />
            ))}
          </View>
        ))}
      </View>
    </Field>
  );
};

export default HabitIconField;

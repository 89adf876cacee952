import { View } from 'react-native';
import { DAY_PRESETS, WEEKDAY_NAMES } from '../../constants/time';
import { useLocale } from '../../hooks/useLocale';
import { toggleItem } from '../../utils/arrays';
import { findDayPreset, listWeekdays } from '../../utils/dateFormat';
import DayCell from '../common/DayCell';
import ChoiceField from './ChoiceField';
import Field from './Field';

const PRESET_OPTIONS = DAY_PRESETS.map(({ label, days }) => ({
  label,
  value: days,
}));

/** Edits an ascending list of weekday indexes. */
const WeekdaysField = ({ label = 'Days', value, onChange, error }) => {
  const locale = useLocale();
  return (
    <Field label={label} error={error}>
      <ChoiceField
        accessibleName={label}
        options={PRESET_OPTIONS}
        value={findDayPreset(value)?.days}
        onChange={onChange}
      />
      <View className="-mx-1 flex-row">
        {listWeekdays(locale).map(weekday => (
          <DayCell
            key={weekday}
            role="checkbox"
            label={WEEKDAY_NAMES[weekday]}
            aria-checked={value.includes(weekday)}
            text={WEEKDAY_NAMES[weekday][0]}
            variant={value.includes(weekday) ? 'selected' : 'unselected'}
            isLarge
            onPress={() => onChange(toggleItem(value, weekday).sort())}
          />
        ))}
      </View>
    </Field>
  );
};

export default WeekdaysField;

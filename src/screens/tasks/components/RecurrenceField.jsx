import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { View } from 'react-native';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import OptionSheet from '../../../components/common/OptionSheet';
import RowGroup from '../../../components/common/RowGroup';
import WeekdaysField from '../../../components/fields/WeekdaysField';
import { useSheet } from '../../../hooks/useSheet';

const TYPE_OPTIONS = [
  { value: null, label: 'Never' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekdays', label: 'On chosen days' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
];

const RecurrenceField = ({ value, onChange, onTypeChange, error }) => {
  const openSheet = useSheet();
  const type = value?.type ?? null;

  const handlePress = () =>
    openSheet(OptionSheet, {
      title: 'Repeat',
      message:
        'The next one appears when you finish this one. Nothing piles up.',
      options: TYPE_OPTIONS,
      value: type,
      onChange: onTypeChange,
    });

  return (
    <RowGroup>
      <ListRow
        title="Repeat"
        value={TYPE_OPTIONS.find(option => option.value === type).label}
        leading={<IconDisc icon={faRepeat} size="small" />}
        onPress={handlePress}
      />
      {type === 'weekdays' && (
        <View className="px-4 py-2">
          <WeekdaysField
            value={value.days}
            onChange={days => onChange({ type, days })}
            error={error}
          />
        </View>
      )}
    </RowGroup>
  );
};

export default RecurrenceField;

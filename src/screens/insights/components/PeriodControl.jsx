import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { View } from 'react-native';
import IconButton from '../../../components/common/IconButton';
import SegmentedControl from '../../../components/common/SegmentedControl';

const LENGTH_OPTIONS = [
  { value: 7, label: 'Week' },
  { value: 30, label: 'Month' },
];

/** Edits `{ dayCount, offset }`, where `offset` counts periods back from the current one. */
const PeriodControl = ({ value: { dayCount, offset }, onChange }) => (
  <View className="flex-row items-center gap-2">
    <IconButton
      icon={faChevronLeft}
      label="Earlier period"
      onPress={() => onChange({ dayCount, offset: offset + 1 })}
    />
    <View className="flex-1">
      <SegmentedControl
        label="Period"
        options={LENGTH_OPTIONS}
        value={dayCount}
        onChange={newDayCount => onChange({ dayCount: newDayCount, offset: 0 })}
      />
    </View>
    <IconButton
      icon={faChevronRight}
      label="Later period"
      disabled={offset === 0}
      onPress={() => onChange({ dayCount, offset: offset - 1 })}
    />
  </View>
);

export default PeriodControl;

import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { View } from 'react-native';
import IconButton from '../../../components/common/IconButton';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import TimeButton from '../../../components/fields/TimeButton';
import { useQuietHoursNote } from '../../../hooks/useQuietHoursNote';

const DoseTimeRow = ({
  index,
  value,
  followsQuietHours,
  isRemovable,
  onChange,
  onRemove,
}) => {
  const quietHoursNote = useQuietHoursNote(value);
  return (
    <ListRow
      title={`Dose ${index + 1}`}
      subtitle={followsQuietHours && quietHoursNote}
      leading={<IconDisc icon={faClock} size="small" />}
      trailingControl={
        <View className="flex-row items-center">
          <TimeButton
            label={`Dose ${index + 1} time`}
            value={value}
            onChange={onChange}
          />
          {isRemovable && (
            <IconButton
              variant="plain"
              icon={faXmark}
              label={`Remove dose ${index + 1}`}
              className="-mr-3"
              onPress={onRemove}
            />
          )}
        </View>
      }
    />
  );
};

export default DoseTimeRow;

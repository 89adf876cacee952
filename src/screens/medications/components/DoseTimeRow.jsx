import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Caption from '../../../components/common/Caption';
import IconButton from '../../../components/common/IconButton';
import IconDisc from '../../../components/common/IconDisc';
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
  const title = `Dose ${index + 1}`;

  return (
    <View className="px-4 py-1.5">
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <View className="min-h-11 grow flex-row items-center gap-3">
          <IconDisc icon={faClock} size="small" />
          <AppText variant="bodyMedium">{title}</AppText>
        </View>
        <View className="flex-row items-center">
          <TimeButton
            label={`${title} time`}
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
      </View>
      {followsQuietHours && quietHoursNote && (
        <Caption className="pb-1.5 pl-11">{quietHoursNote}</Caption>
      )}
    </View>
  );
};

export default DoseTimeRow;

import { View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Caption from '../../../components/common/Caption';
import Control from '../../../components/common/Control';
import Icon from '../../../components/common/Icon';
import { TINT_CLASSES } from '../../../constants/tones';
import { useLocale } from '../../../hooks/useLocale';
import { useTimePicker } from '../../../hooks/useTimePicker';
import { formatTime } from '../../../utils/dateFormat';

const SleepTimeTile = ({ label, icon, tone, value, onChange }) => {
  const openTimePicker = useTimePicker();
  const timeText = formatTime(value, useLocale());

  return (
    <Control
      label={`${label}, ${timeText}`}
      onPress={() => openTimePicker({ title: label, value, onChange })}
      className={`min-w-[47%] grow rounded-field p-3 ${TINT_CLASSES[tone]}`}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon icon={icon} color={tone} size={13} />
        <Caption color={tone}>{label}</Caption>
      </View>
      <AppText variant="subtitle">{timeText}</AppText>
    </Control>
  );
};

export default SleepTimeTile;

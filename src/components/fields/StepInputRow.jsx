import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { View } from 'react-native';
import IconButton from '../common/IconButton';
import AppTextInput from './AppTextInput';

/** One editable step. A step that mounts empty was just added, so it takes the focus. */
const StepInputRow = ({
  index,
  value,
  isMuted,
  onChange,
  onRemove,
  leadingControl,
}) => (
  <View className="flex-row items-center gap-3 pl-4 pr-1">
    {leadingControl}
    <AppTextInput
      label={`Step ${index + 1}`}
      placeholder="A small step"
      autoFocus={value === ''}
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      value={value}
      isMuted={isMuted}
      onChange={onChange}
      className="min-h-11 min-w-0 flex-1 px-0 py-[11px]"
    />
    <IconButton
      variant="plain"
      icon={faXmark}
      label={`Remove step ${index + 1}`}
      onPress={onRemove}
    />
  </View>
);

export default StepInputRow;

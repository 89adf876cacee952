import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { View } from 'react-native';
import AppText from './AppText';
import Control from './Control';
import Icon from './Icon';

/** The last row of an editable list. */
const AddRowButton = ({ label, onPress }) => (
  <Control
    label={label}
    onPress={onPress}
    className="min-h-12 flex-row items-center gap-3 px-4"
  >
    <View className="h-[26px] w-[26px] items-center justify-center rounded-full bg-accent-tint">
      <Icon icon={faPlus} color="accent" size={13} />
    </View>
    <AppText variant="label" color="accent" className="flex-1">
      {label}
    </AppText>
  </Control>
);

export default AddRowButton;

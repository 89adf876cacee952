import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { View } from 'react-native';
import Icon from './Icon';

const CheckMark = ({ isChecked }) => (
  <View
    className={`h-[26px] w-[26px] items-center justify-center rounded-full border-2 ${isChecked ? 'border-accent bg-accent' : 'border-control-outline bg-transparent'}`}
  >
    {isChecked && <Icon icon={faCheck} color="onAccent" size={14} />}
  </View>
);

export default CheckMark;

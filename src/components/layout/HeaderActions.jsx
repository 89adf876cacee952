import { View } from 'react-native';
import Button from '../common/Button';
import IconButton from '../common/IconButton';

/** `iconAction` is optional `IconButton` props and `action` is optional `Button` props. */
const HeaderActions = ({ iconAction, action, className = '' }) => (
  <View className={`flex-row items-center justify-end gap-2 ${className}`}>
    {iconAction && <IconButton {...iconAction} />}
    {action && <Button variant="secondary" size="small" {...action} />}
  </View>
);

export default HeaderActions;

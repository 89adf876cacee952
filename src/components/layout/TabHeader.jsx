import { View } from 'react-native';
import AppText from '../common/AppText';
import HeaderActions from './HeaderActions';

const TabHeader = ({ title, subtitle, iconAction, action }) => (
  <View className="flex-row flex-wrap-reverse items-center justify-end gap-x-3 pb-1 pl-1 pt-2">
    <View className="shrink grow">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText variant="secondary" color="foregroundMuted">
        {subtitle}
      </AppText>
    </View>
    <HeaderActions iconAction={iconAction} action={action} />
  </View>
);

export default TabHeader;

import { View } from 'react-native';
import AppText from '../common/AppText';
import HeaderActions from './HeaderActions';

// Margins, because Yoga swaps the top and bottom padding of a wrap-reverse row.
const TabHeader = ({ title, subtitle, iconAction, action }) => (
  <View className="mb-1 mt-2 flex-row flex-wrap-reverse items-center justify-end gap-x-3 pl-1">
    <View className="max-w-full grow">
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

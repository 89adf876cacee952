import { View } from 'react-native';
import AppText from './AppText';
import Button from './Button';

/** `action` is optional `Button` props: `{ label, accessibleName, onPress }`. */
const SectionHeader = ({ title, action }) => (
  <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 pl-1">
    <AppText role="heading" aria-level={2} variant="heading" className="shrink">
      {title}
    </AppText>
    {action && <Button variant="text" {...action} />}
  </View>
);

export default SectionHeader;

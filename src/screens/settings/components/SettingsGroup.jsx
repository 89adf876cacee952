import { View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Caption from '../../../components/common/Caption';
import RowGroup from '../../../components/common/RowGroup';

const SettingsGroup = ({ title, footer, children }) => (
  <View className="mb-2 gap-2">
    <AppText
      role="heading"
      aria-level={2}
      variant="label"
      color="foregroundMuted"
      className="px-1"
    >
      {title}
    </AppText>
    <RowGroup>{children}</RowGroup>
    {footer && <Caption className="px-1">{footer}</Caption>}
  </View>
);

export default SettingsGroup;

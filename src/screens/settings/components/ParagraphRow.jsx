import { View } from 'react-native';
import AppText from '../../../components/common/AppText';
import IconDisc from '../../../components/common/IconDisc';

/** Unlike a `ListRow` subtitle, `text` has no line limit. */
const ParagraphRow = ({ icon, tone, title, text }) => (
  <View className="flex-row gap-3 px-4 py-3.5">
    <IconDisc icon={icon} tone={tone} size="small" />
    <View className="flex-1 gap-0.5">
      <AppText variant="bodyMedium">{title}</AppText>
      <AppText variant="secondary" color="foregroundMuted">
        {text}
      </AppText>
    </View>
  </View>
);

export default ParagraphRow;

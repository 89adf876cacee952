import { View } from 'react-native';
import SectionHeader from './SectionHeader';

const Section = ({ title, action, children }) => (
  <View>
    <SectionHeader title={title} action={action} />
    <View className="gap-3">{children}</View>
  </View>
);

export default Section;

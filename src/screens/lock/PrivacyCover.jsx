import { View } from 'react-native';
import Logo from '../../components/artwork/Logo';

const PrivacyCover = () => (
  <View className="flex-1 items-center justify-center bg-background">
    <Logo size={88} />
  </View>
);

export default PrivacyCover;

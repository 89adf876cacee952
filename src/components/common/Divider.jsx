import { View } from 'react-native';

const Divider = () => <View className="mx-4 h-px bg-outline" />;

export default Divider;

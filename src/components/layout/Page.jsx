import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The background of every screen. It keeps content below the status bar. */
const Page = ({ children }) => (
  <View
    className="flex-1 bg-background"
    style={{ paddingTop: useSafeAreaInsets().top }}
  >
    {children}
  </View>
);

export default Page;

import { View } from 'react-native';
import { useBottomBarLayout } from '../../hooks/useBottomBarLayout';
import KeyboardScrollView from './KeyboardScrollView';

/** A screen body that scrolls clear of the bottom bar. */
const PageScrollView = ({ children, ...scrollProps }) => {
  const { contentInset } = useBottomBarLayout();
  return (
    <KeyboardScrollView {...scrollProps}>
      <View className="gap-3 px-4 pt-2" style={{ paddingBottom: contentInset }}>
        {children}
      </View>
    </KeyboardScrollView>
  );
};

export default PageScrollView;

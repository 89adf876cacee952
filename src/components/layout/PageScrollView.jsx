import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useBottomBarLayout } from '../../hooks/useBottomBarLayout';

/** Scrolls a screen's content clear of the bottom bar and the keyboard. */
const PageScrollView = ({ children }) => {
  const { contentInset } = useBottomBarLayout();
  return (
    <KeyboardAwareScrollView
      bottomOffset={contentInset}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    >
      <View className="gap-3 px-4 pt-2" style={{ paddingBottom: contentInset }}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
};

export default PageScrollView;

import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useBottomBarLayout } from '../../hooks/useBottomBarLayout';

/** Keeps the focused input above the keyboard and the bottom bar. */
const KeyboardScrollView = scrollProps => (
  <KeyboardAwareScrollView
    bottomOffset={useBottomBarLayout().contentInset}
    keyboardShouldPersistTaps="handled"
    showsVerticalScrollIndicator={false}
    {...scrollProps}
  />
);

export default KeyboardScrollView;

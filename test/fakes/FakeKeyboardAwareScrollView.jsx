import { ScrollView } from 'react-native';

/** Honours `ScrollViewComponent`, which the library's own Jest mock ignores. */
const FakeKeyboardAwareScrollView = ({
  ScrollViewComponent = ScrollView,
  ...scrollProps
}) => <ScrollViewComponent {...scrollProps} />;

export default FakeKeyboardAwareScrollView;

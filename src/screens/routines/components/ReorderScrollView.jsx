import { ScrollViewContainer } from 'react-native-reorderable-list';
import PageScrollView from '../../../components/layout/PageScrollView';

/** A `PageScrollView` that a nested reorderable list can scroll during a drag. */
const ReorderScrollView = ({ children }) => (
  <PageScrollView ScrollViewComponent={ScrollViewContainer}>
    {children}
  </PageScrollView>
);

export default ReorderScrollView;

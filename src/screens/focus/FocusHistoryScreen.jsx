import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import EmptyState from '../../components/common/EmptyState';
import DetailLayout from '../../components/layout/DetailLayout';
import GroupedList from '../../components/layout/GroupedList';
import { TABS } from '../../constants/routes';
import { useOpenTab } from '../../hooks/useOpenTab';
import { usePagedSelector } from '../../hooks/usePagedSelector';
import { selectFocusHistoryPage } from '../../selectors/focusSelectors';
import FocusSessionRow from './components/FocusSessionRow';

const FocusHistoryScreen = () => {
  const openTab = useOpenTab();
  const { sections, loadMore } = usePagedSelector(selectFocusHistoryPage);

  return (
    <DetailLayout title="Focus history">
      <GroupedList
        sections={sections}
        RowComponent={FocusSessionRow}
        onEndReached={loadMore}
        emptyState={
          <EmptyState
            icon={faHourglassHalf}
            title="Your focus time lands here"
            message="Even one minute counts."
            action={{
              label: 'Set a timer',
              onPress: () => openTab(TABS.focus),
            }}
          />
        }
      />
    </DetailLayout>
  );
};

export default FocusHistoryScreen;

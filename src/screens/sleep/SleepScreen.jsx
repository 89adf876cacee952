import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import EmptyState from '../../components/common/EmptyState';
import DetailLayout from '../../components/layout/DetailLayout';
import GroupedList from '../../components/layout/GroupedList';
import { usePagedSelector } from '../../hooks/usePagedSelector';
import { useSelector } from '../../hooks/useSelector';
import {
  selectLatestWakeDate,
  selectSleepPage,
} from '../../selectors/sleepSelectors';
import NightSection from './components/NightSection';
import SleepLogRow from './components/SleepLogRow';
import SleepTrendCard from './components/SleepTrendCard';

const SleepScreen = () => {
  const page = usePagedSelector(selectSleepPage);
  const latestWakeDate = useSelector(selectLatestWakeDate);

  return (
    <DetailLayout title="Sleep">
      <GroupedList
        header={
          <>
            <NightSection key={latestWakeDate} />
            {page.records.length > 0 && <SleepTrendCard />}
          </>
        }
        sections={page.sections}
        RowComponent={SleepLogRow}
        onEndReached={page.loadMore}
        emptyState={
          <EmptyState
            icon={faMoon}
            tone="indigo"
            title="A good guess is enough"
            message="Save a night above to start your chart."
          />
        }
      />
    </DetailLayout>
  );
};

export default SleepScreen;

import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import EmptyState from '../../components/common/EmptyState';
import DetailLayout from '../../components/layout/DetailLayout';
import GroupedList from '../../components/layout/GroupedList';
import { usePagedSelector } from '../../hooks/usePagedSelector';
import { useSelector } from '../../hooks/useSelector';
import {
  selectLastNightFormValues,
  selectSleepPage,
} from '../../selectors/sleepSelectors';
import LastNightForm from './components/LastNightForm';
import SleepLogRow from './components/SleepLogRow';
import SleepTrendCard from './components/SleepTrendCard';

const SleepScreen = () => {
  const page = usePagedSelector(selectSleepPage);
  // The form starts over on a new date, and when its log is edited elsewhere.
  const formKey = JSON.stringify(useSelector(selectLastNightFormValues));

  return (
    <DetailLayout title="Sleep">
      <GroupedList
        header={
          <>
            <LastNightForm key={formKey} />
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
            title="Rough times are fine"
            message="Save a night above to start your chart."
          />
        }
      />
    </DetailLayout>
  );
};

export default SleepScreen;

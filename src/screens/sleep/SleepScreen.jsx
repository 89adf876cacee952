import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { useState } from 'react';
import EmptyState from '../../components/common/EmptyState';
import DetailLayout from '../../components/layout/DetailLayout';
import GroupedList from '../../components/layout/GroupedList';
import { useCalendarDate } from '../../hooks/useClock';
import { usePagedSelector } from '../../hooks/usePagedSelector';
import { useSelector } from '../../hooks/useSelector';
import {
  selectSleepFormValues,
  selectSleepPage,
} from '../../selectors/sleepSelectors';
import NightForm from './components/NightForm';
import SleepLogRow from './components/SleepLogRow';
import SleepTrendCard from './components/SleepTrendCard';

const SleepScreen = () => {
  const page = usePagedSelector(selectSleepPage);
  const calendarDate = useCalendarDate();
  const [earlierDate, setEarlierDate] = useState(null);
  const formValues = useSelector(
    selectSleepFormValues,
    earlierDate ?? calendarDate,
  );

  const handleSaved = date => setEarlierDate(date < calendarDate ? date : null);

  return (
    <DetailLayout title="Sleep">
      <GroupedList
        header={
          <>
            <NightForm
              // The form starts over on a new date, and when its log is edited elsewhere.
              key={JSON.stringify(formValues)}
              initialValues={formValues}
              onSaved={handleSaved}
            />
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

import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import EmptyState from '../../components/common/EmptyState';
import DetailLayout from '../../components/layout/DetailLayout';
import GroupedList from '../../components/layout/GroupedList';
import { usePagedSelector } from '../../hooks/usePagedSelector';
import { selectDoseHistoryPage } from '../../selectors/doseHistorySelectors';
import DoseHistoryRow from './components/DoseHistoryRow';

const DoseHistoryScreen = ({ navigation }) => {
  const page = usePagedSelector(selectDoseHistoryPage);
  return (
    <DetailLayout title="Dose history">
      <GroupedList
        sections={page.sections}
        RowComponent={DoseHistoryRow}
        onEndReached={page.loadMore}
        emptyState={
          <EmptyState
            icon={faClockRotateLeft}
            tone="teal"
            title="No doses logged yet"
            message="Each dose you log is kept here, with its time and dosage."
            action={{
              label: 'Back to Meds',
              variant: 'secondary',
              onPress: () => navigation.goBack(),
            }}
          />
        }
      />
    </DetailLayout>
  );
};

export default DoseHistoryScreen;

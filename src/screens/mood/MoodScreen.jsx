import { faFaceSmile } from '@fortawesome/free-solid-svg-icons/faFaceSmile';
import { useNavigation } from '@react-navigation/native';
import EmptyState from '../../components/common/EmptyState';
import DetailLayout from '../../components/layout/DetailLayout';
import GroupedList from '../../components/layout/GroupedList';
import { ROUTES } from '../../constants/routes';
import { usePagedSelector } from '../../hooks/usePagedSelector';
import { selectMoodPage } from '../../selectors/moodSelectors';
import CheckInCard from './components/CheckInCard';
import MoodEntryRow from './components/MoodEntryRow';
import MoodTrends from './components/MoodTrends';

const MoodScreen = () => {
  const navigation = useNavigation();
  const page = usePagedSelector(selectMoodPage);

  return (
    <DetailLayout
      title="Mood"
      headerAction={{
        label: 'New',
        accessibleName: 'New check-in',
        onPress: () => navigation.navigate(ROUTES.moodEditor),
      }}
    >
      <GroupedList
        header={
          <>
            <CheckInCard />
            {page.records.length > 0 && <MoodTrends />}
          </>
        }
        sections={page.sections}
        RowComponent={MoodEntryRow}
        onEndReached={page.loadMore}
        emptyState={
          <EmptyState
            icon={faFaceSmile}
            tone="violet"
            title="Every mood is welcome"
            message="Tap a face above. Your chart and history start with one check-in."
          />
        }
      />
    </DetailLayout>
  );
};

export default MoodScreen;

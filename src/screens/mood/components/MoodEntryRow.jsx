import { useNavigation } from '@react-navigation/native';
import MoodFace from '../../../components/artwork/MoodFace';
import ListRow from '../../../components/common/ListRow';
import { MOOD_LABELS } from '../../../constants/moodScores';
import { ROUTES } from '../../../constants/routes';
import { useToday } from '../../../hooks/useClock';
import { useLocale } from '../../../hooks/useLocale';
import { formatDayAndTime } from '../../../utils/dateFormat';
import { getExcerpt, joinDetails } from '../../../utils/textFormat';

const MoodEntryRow = ({ record: entry }) => {
  const navigation = useNavigation();
  const details = joinDetails(
    formatDayAndTime(entry.at, entry.date, useToday(), useLocale()),
    entry.emotions.join(', '),
  );

  return (
    <ListRow
      title={MOOD_LABELS[entry.score]}
      subtitle={`${details}\n${getExcerpt(entry.note)}`.trim()}
      leading={<MoodFace score={entry.score} size={40} />}
      onPress={() =>
        navigation.navigate(ROUTES.moodEditor, { entryId: entry.id })
      }
    />
  );
};

export default MoodEntryRow;

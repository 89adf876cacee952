import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faFaceSmile } from '@fortawesome/free-solid-svg-icons/faFaceSmile';
import { faFeatherPointed } from '@fortawesome/free-solid-svg-icons/faFeatherPointed';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { useNavigation } from '@react-navigation/native';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import { ROUTES } from '../../../constants/routes';
import { useRuntime } from '../../../context/RuntimeContext';
import { getMatchSnippet } from '../../../domain/textSearch';
import { useSelector } from '../../../hooks/useSelector';
import { useSheet } from '../../../hooks/useSheet';
import { selectAgeText } from '../../../selectors/timeTextSelectors';
import { getExcerpt, joinDetails } from '../../../utils/textFormat';
import ThoughtSheet from './ThoughtSheet';

const RESULT_KINDS = {
  tasks: {
    label: 'Task',
    icon: faListCheck,
    tone: 'accent',
    getRoute: taskId => [ROUTES.taskEditor, { taskId }],
  },
  brainDumpItems: { label: 'Thought', icon: faCloud, tone: 'indigo' },
  journalEntries: {
    label: 'Journal',
    icon: faFeatherPointed,
    tone: 'brown',
    getRoute: entryId => [ROUTES.journalEditor, { entryId }],
  },
  moodEntries: {
    label: 'Mood note',
    icon: faFaceSmile,
    tone: 'violet',
    getRoute: entryId => [ROUTES.moodEditor, { entryId }],
  },
};

const SearchResultRow = ({ record: result }) => {
  const navigation = useNavigation();
  const openSheet = useSheet();
  const { stores } = useRuntime();
  const { collectionName, partitionKey, record, text, firstTerm } = result;
  const ageText = useSelector(selectAgeText, result.timestamp, record.date);
  const { label, icon, tone, getRoute } = RESULT_KINDS[collectionName];

  const handlePress = () => {
    // With its partition loaded, the record is found without parsing newer months.
    stores[collectionName].getPartition(partitionKey);
    if (getRoute) {
      navigation.navigate(...getRoute(record.id));
    } else {
      openSheet(ThoughtSheet, { itemId: record.id });
    }
  };

  return (
    <ListRow
      title={getExcerpt(getMatchSnippet(text, firstTerm))}
      titleLineCount={2}
      subtitle={joinDetails(label, record.status === 'done' && 'Done', ageText)}
      leading={<IconDisc icon={icon} tone={tone} />}
      onPress={handlePress}
    />
  );
};

export default SearchResultRow;

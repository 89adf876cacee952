import { faFeatherPointed } from '@fortawesome/free-solid-svg-icons/faFeatherPointed';
import EmptyState from '../../components/common/EmptyState';
import DetailLayout from '../../components/layout/DetailLayout';
import GroupedList from '../../components/layout/GroupedList';
import { ROUTES } from '../../constants/routes';
import { useSearchAction } from '../../hooks/useHeaderActions';
import { usePagedSelector } from '../../hooks/usePagedSelector';
import { selectJournalPage } from '../../selectors/journalSelectors';
import JournalDrafts from './components/JournalDrafts';
import JournalEntryCard from './components/JournalEntryCard';
import PromptPicker from './components/PromptPicker';

const JournalScreen = ({ navigation }) => {
  const page = usePagedSelector(selectJournalPage);
  const searchAction = useSearchAction();

  const openEditor = params =>
    navigation.navigate(ROUTES.journalEditor, params);

  const header = (
    <>
      <JournalDrafts onOpen={openEditor} />
      <PromptPicker onSelect={promptId => openEditor({ promptId })} />
    </>
  );

  return (
    <DetailLayout
      title="Journal"
      headerIconAction={searchAction}
      headerAction={{
        label: 'New',
        accessibleName: 'New entry',
        onPress: () => openEditor({}),
      }}
    >
      <GroupedList
        header={header}
        sections={page.sections}
        RowComponent={JournalEntryCard}
        hasSeparateCards
        onEndReached={page.loadMore}
        emptyState={
          <EmptyState
            icon={faFeatherPointed}
            tone="brown"
            title="A blank page"
            message="One line is a whole entry."
            action={{
              label: 'Write without a prompt',
              variant: 'secondary',
              onPress: () => openEditor({}),
            }}
          />
        }
      />
    </DetailLayout>
  );
};

export default JournalScreen;

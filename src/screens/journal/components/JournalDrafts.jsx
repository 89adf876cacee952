import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';
import RowGroup from '../../../components/common/RowGroup';
import { useSelector } from '../../../hooks/useSelector';
import {
  getJournalDraftId,
  selectJournalDrafts,
} from '../../../selectors/journalSelectors';
import { getExcerpt } from '../../../utils/textFormat';

const JournalDrafts = ({ onOpen }) => {
  const drafts = useSelector(selectJournalDrafts);
  if (drafts.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {drafts.map(({ body, entryId, promptId }) => (
        <ListRow
          key={getJournalDraftId({ entryId, promptId })}
          title={getExcerpt(body)}
          titleLineCount={1}
          subtitle={entryId ? 'Continue your edit' : 'Continue your draft'}
          leading={<IconDisc icon={faPen} tone="brown" />}
          onPress={() => onOpen({ entryId, promptId })}
        />
      ))}
    </RowGroup>
  );
};

export default JournalDrafts;

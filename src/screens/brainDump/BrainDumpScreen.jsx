import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { useState } from 'react';
import EmptyState from '../../components/common/EmptyState';
import SegmentedControl from '../../components/common/SegmentedControl';
import DetailLayout from '../../components/layout/DetailLayout';
import GroupedList from '../../components/layout/GroupedList';
import { useSearchAction } from '../../hooks/useHeaderActions';
import { usePagedSelector } from '../../hooks/usePagedSelector';
import { selectThoughtPage } from '../../selectors/brainDumpSelectors';
import ThoughtCard from './components/ThoughtCard';
import ThoughtForm from './components/ThoughtForm';

const SEGMENTS = [
  { value: 'inbox', label: 'Inbox' },
  { value: 'sorted', label: 'Sorted' },
];

const EMPTY_STATES = {
  inbox: {
    icon: faCloud,
    title: 'A clear head',
    message: 'Park a thought above and sort it later.',
  },
  sorted: {
    icon: faBoxArchive,
    title: 'Nothing sorted yet',
    message: 'Thoughts that you convert or archive are kept here.',
  },
};

const BrainDumpScreen = () => {
  const [segment, setSegment] = useState('inbox');
  const page = usePagedSelector(selectThoughtPage, segment);

  const header = (
    <>
      <SegmentedControl
        label="Thoughts"
        options={SEGMENTS}
        value={segment}
        onChange={setSegment}
      />
      {segment === 'inbox' && <ThoughtForm />}
    </>
  );

  return (
    <DetailLayout title="Brain Dump" headerIconAction={useSearchAction()}>
      <GroupedList
        header={header}
        sections={page.sections}
        RowComponent={ThoughtCard}
        hasSeparateCards
        onEndReached={page.loadMore}
        emptyState={
          <EmptyState
            tone="indigo"
            action={
              segment === 'sorted' && {
                label: 'Show the inbox',
                variant: 'secondary',
                onPress: () => setSegment('inbox'),
              }
            }
            {...EMPTY_STATES[segment]}
          />
        }
      />
    </DetailLayout>
  );
};

export default BrainDumpScreen;

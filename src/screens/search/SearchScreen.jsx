import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useMemo } from 'react';
import EmptyState from '../../components/common/EmptyState';
import ProgressBar from '../../components/common/ProgressBar';
import TextField from '../../components/fields/TextField';
import DetailLayout from '../../components/layout/DetailLayout';
import GroupedList from '../../components/layout/GroupedList';
import SearchResultRow from './components/SearchResultRow';
import { useSearch } from './useSearch';

const IDLE_TEXT = {
  title: 'Find it again',
  message: 'Tasks, thoughts, journal and mood notes.',
};
const NO_MATCH_TEXT = {
  title: 'Nothing matches',
  message: 'Try one word, or just part of one.',
};

const SearchScreen = () => {
  const { query, setQuery, searchedQuery, results, progress, loadMore } =
    useSearch();
  const sections = useMemo(() => [{ key: 'all', records: results }], [results]);
  const isSearching = progress < 1;

  const header = (
    <TextField
      accessibleName="Search text"
      placeholder="What are you looking for?"
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      value={query}
      onChange={setQuery}
    />
  );

  return (
    <DetailLayout title="Search">
      <GroupedList
        header={header}
        sections={sections}
        RowComponent={SearchResultRow}
        onEndReached={loadMore}
        footer={
          isSearching && <ProgressBar label="Searching" progress={progress} />
        }
        emptyState={
          !isSearching && (
            <EmptyState
              icon={faMagnifyingGlass}
              {...(searchedQuery.trim() ? NO_MATCH_TEXT : IDLE_TEXT)}
            />
          )
        }
      />
    </DetailLayout>
  );
};

export default SearchScreen;

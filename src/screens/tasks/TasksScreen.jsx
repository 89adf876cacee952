import { useEffect, useState } from 'react';
import SegmentedControl from '../../components/common/SegmentedControl';
import ChoiceField from '../../components/fields/ChoiceField';
import GroupedList from '../../components/layout/GroupedList';
import Page from '../../components/layout/Page';
import TabHeader from '../../components/layout/TabHeader';
import { ENERGY_OPTIONS } from '../../constants/energyOptions';
import { ROUTES } from '../../constants/routes';
import { useSearchAction } from '../../hooks/useHeaderActions';
import { usePagedSelector } from '../../hooks/usePagedSelector';
import { useSelector } from '../../hooks/useSelector';
import { useSheet } from '../../hooks/useSheet';
import {
  selectDoneTodayCount,
  selectTaskPage,
} from '../../selectors/taskSelectors';
import RescheduleSheet from './components/RescheduleSheet';
import TaskListEmptyState from './components/TaskListEmptyState';
import TaskRow from './components/TaskRow';

const STATUS_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'open', label: 'Open' },
  { value: 'done', label: 'Done' },
];

/** Each new `route.params.filterResetId` returns the filters to all open tasks. */
const TasksScreen = ({ navigation, route }) => {
  const filterResetId = route.params?.filterResetId;
  const openSheet = useSheet();
  const searchAction = useSearchAction();
  const [status, setStatus] = useState('open');
  const [energy, setEnergy] = useState(null);
  const doneTodayCount = useSelector(selectDoneTodayCount);
  const page = usePagedSelector(selectTaskPage, status, energy);

  useEffect(() => {
    if (filterResetId) {
      setStatus('open');
      setEnergy(null);
    }
  }, [filterResetId]);

  const handleAdd = () => navigation.navigate(ROUTES.taskEditor);

  const getSectionAction = section =>
    section.key === 'earlier' && {
      label: 'Reschedule',
      onPress: () =>
        openSheet(RescheduleSheet, { tasks: section.records, energy }),
    };

  const header = (
    <>
      <TabHeader
        title="Tasks"
        subtitle={
          doneTodayCount > 0
            ? `${doneTodayCount} done today`
            : 'One thing at a time'
        }
        iconAction={searchAction}
        action={{
          label: 'New',
          accessibleName: 'New task',
          onPress: handleAdd,
        }}
      />
      <SegmentedControl
        label="Status"
        options={STATUS_OPTIONS}
        value={status}
        onChange={setStatus}
      />
      <ChoiceField
        accessibleName="Energy"
        options={ENERGY_OPTIONS}
        isClearable
        value={energy}
        onChange={setEnergy}
      />
    </>
  );

  return (
    <Page>
      <GroupedList
        header={header}
        sections={page.sections}
        RowComponent={TaskRow}
        getSectionAction={getSectionAction}
        onEndReached={page.loadMore}
        emptyState={
          <TaskListEmptyState
            status={status}
            energy={energy}
            onAdd={handleAdd}
            onClearEnergy={() => setEnergy(null)}
            onShowOpen={() => setStatus('open')}
          />
        }
      />
    </Page>
  );
};

export default TasksScreen;

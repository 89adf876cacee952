import Page from '../../components/layout/Page';
import PageScrollView from '../../components/layout/PageScrollView';
import TabHeader from '../../components/layout/TabHeader';
import { useSelector } from '../../hooks/useSelector';
import { useSetting } from '../../hooks/useSetting';
import { selectTodayFocusMinutes } from '../../selectors/focusSelectors';
import { formatCount } from '../../utils/textFormat';
import ExactAlarmNotice from '../reminders/components/ExactAlarmNotice';
import ActiveTimerRow from './components/ActiveTimerRow';
import FocusSetup from './components/FocusSetup';
import RecentSessionsSection from './components/RecentSessionsSection';

const FocusScreen = () => {
  const focusMin = useSetting('focusMin');
  const breakMin = useSetting('breakMin');
  const todayMinutes = useSelector(selectTodayFocusMinutes);

  return (
    <Page>
      <PageScrollView>
        <TabHeader
          title="Focus"
          subtitle={
            todayMinutes > 0
              ? `${formatCount(todayMinutes, 'minute')} so far today`
              : 'One thing, for a little while'
          }
        />
        <ActiveTimerRow />
        <FocusSetup
          // A change of either default length resets the form.
          key={`${focusMin}/${breakMin}`}
          initialFocusMin={focusMin}
          initialBreakMin={breakMin}
        />
        <ExactAlarmNotice />
        <RecentSessionsSection />
      </PageScrollView>
    </Page>
  );
};

export default FocusScreen;

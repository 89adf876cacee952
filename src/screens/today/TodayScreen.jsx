import Page from '../../components/layout/Page';
import PageScrollView from '../../components/layout/PageScrollView';
import ActiveTimerRow from '../focus/components/ActiveTimerRow';
import BackupHint from './components/BackupHint';
import DosesSection from './components/DosesSection';
import EnergyCard from './components/EnergyCard';
import HabitsSection from './components/HabitsSection';
import MoodSection from './components/MoodSection';
import QuarantineNotice from './components/QuarantineNotice';
import RoutinesSection from './components/RoutinesSection';
import SetupHintsSection from './components/SetupHintsSection';
import TasksSection from './components/TasksSection';
import TodayHeader from './components/TodayHeader';
import WelcomeBackCard from './components/WelcomeBackCard';

// Each section subscribes to its own data and renders nothing while its area is unused.
const TodayScreen = () => (
  <Page>
    <PageScrollView>
      <TodayHeader />
      <QuarantineNotice />
      <WelcomeBackCard />
      <ActiveTimerRow />
      <EnergyCard />
      <TasksSection />
      <DosesSection />
      <RoutinesSection />
      <HabitsSection />
      <SetupHintsSection />
      <MoodSection />
      <BackupHint />
    </PageScrollView>
  </Page>
);

export default TodayScreen;

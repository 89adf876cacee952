import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { ROUTES } from '../constants/routes';
import { useSetting } from '../hooks/useSetting';
import BrainDumpScreen from '../screens/brainDump/BrainDumpScreen';
import FocusHistoryScreen from '../screens/focus/FocusHistoryScreen';
import TimerScreen from '../screens/focus/TimerScreen';
import HabitDetailScreen from '../screens/habits/HabitDetailScreen';
import HabitEditorScreen from '../screens/habits/HabitEditorScreen';
import HabitsScreen from '../screens/habits/HabitsScreen';
import JournalEditorScreen from '../screens/journal/JournalEditorScreen';
import JournalScreen from '../screens/journal/JournalScreen';
import DoseHistoryScreen from '../screens/medications/DoseHistoryScreen';
import MedicationEditorScreen from '../screens/medications/MedicationEditorScreen';
import MedicationsScreen from '../screens/medications/MedicationsScreen';
import MoodEditorScreen from '../screens/mood/MoodEditorScreen';
import MoodScreen from '../screens/mood/MoodScreen';
import NotificationRequestScreen from '../screens/onboarding/NotificationRequestScreen';
import WelcomeScreen from '../screens/onboarding/WelcomeScreen';
import QuietHoursScreen from '../screens/reminders/QuietHoursScreen';
import RemindersScreen from '../screens/reminders/RemindersScreen';
import RoutineEditorScreen from '../screens/routines/RoutineEditorScreen';
import RoutineRunScreen from '../screens/routines/RoutineRunScreen';
import RoutinesScreen from '../screens/routines/RoutinesScreen';
import SearchScreen from '../screens/search/SearchScreen';
import AboutScreen from '../screens/settings/AboutScreen';
import RestoreScreen from '../screens/settings/RestoreScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import SleepEditorScreen from '../screens/sleep/SleepEditorScreen';
import SleepScreen from '../screens/sleep/SleepScreen';
import AppointmentSummaryScreen from '../screens/summary/AppointmentSummaryScreen';
import TaskEditorScreen from '../screens/tasks/TaskEditorScreen';
import SheetRoute from './components/SheetRoute';
import MainTabs from './MainTabs';

const Stack = createNativeStackNavigator();

const ONBOARDING_SCREENS = {
  [ROUTES.welcome]: WelcomeScreen,
  [ROUTES.notificationRequest]: NotificationRequestScreen,
};

const MAIN_SCREENS = {
  [ROUTES.tabs]: MainTabs,
  [ROUTES.taskEditor]: TaskEditorScreen,
  [ROUTES.search]: SearchScreen,
  [ROUTES.timer]: TimerScreen,
  [ROUTES.focusHistory]: FocusHistoryScreen,
  [ROUTES.brainDump]: BrainDumpScreen,
  [ROUTES.habits]: HabitsScreen,
  [ROUTES.habitDetail]: HabitDetailScreen,
  [ROUTES.habitEditor]: HabitEditorScreen,
  [ROUTES.routines]: RoutinesScreen,
  [ROUTES.routineRun]: RoutineRunScreen,
  [ROUTES.routineEditor]: RoutineEditorScreen,
  [ROUTES.mood]: MoodScreen,
  [ROUTES.moodEditor]: MoodEditorScreen,
  [ROUTES.medications]: MedicationsScreen,
  [ROUTES.medicationEditor]: MedicationEditorScreen,
  [ROUTES.doseHistory]: DoseHistoryScreen,
  [ROUTES.journal]: JournalScreen,
  [ROUTES.journalEditor]: JournalEditorScreen,
  [ROUTES.sleep]: SleepScreen,
  [ROUTES.sleepEditor]: SleepEditorScreen,
  [ROUTES.appointmentSummary]: AppointmentSummaryScreen,
  [ROUTES.settings]: SettingsScreen,
  [ROUTES.reminders]: RemindersScreen,
  [ROUTES.quietHours]: QuietHoursScreen,
  [ROUTES.restore]: RestoreScreen,
  [ROUTES.about]: AboutScreen,
};

// Without `presentation`, iOS presents a screen above a sheet as a modal, over the lock screen.
const SCREEN_OPTIONS = { headerShown: false, presentation: 'card' };

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
};

const RootStack = () => {
  const screens = useSetting('onboarded') ? MAIN_SCREENS : ONBOARDING_SCREENS;
  const animation = useReducedMotion() ? 'fade' : 'default';

  return (
    <Stack.Navigator screenOptions={{ ...SCREEN_OPTIONS, animation }}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
      <Stack.Screen
        name={ROUTES.sheet}
        component={SheetRoute}
        options={SHEET_OPTIONS}
      />
    </Stack.Navigator>
  );
};

export default RootStack;

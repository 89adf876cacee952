import { faCapsules } from '@fortawesome/free-solid-svg-icons/faCapsules';
import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faFaceSmile } from '@fortawesome/free-solid-svg-icons/faFaceSmile';
import { faFeatherPointed } from '@fortawesome/free-solid-svg-icons/faFeatherPointed';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { View } from 'react-native';
import Page from '../../components/layout/Page';
import PageScrollView from '../../components/layout/PageScrollView';
import TabHeader from '../../components/layout/TabHeader';
import { ROUTES } from '../../constants/routes';
import { useSettingsAction } from '../../hooks/useHeaderActions';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { selectBrainDumpStatusText } from '../../selectors/brainDumpSelectors';
import { selectHabitsStatusText } from '../../selectors/habitSelectors';
import { selectJournalStatusText } from '../../selectors/journalSelectors';
import { selectMedicationsStatusText } from '../../selectors/medicationSelectors';
import { selectMoodStatusText } from '../../selectors/moodSelectors';
import { selectRoutinesStatusText } from '../../selectors/routineSelectors';
import { selectSleepStatusText } from '../../selectors/sleepSelectors';
import AreaTile from './components/AreaTile';

const AREAS = [
  {
    title: 'Habits',
    icon: faSeedling,
    tone: 'accent',
    routeName: ROUTES.habits,
    selectStatusText: selectHabitsStatusText,
  },
  {
    title: 'Routines',
    icon: faMugHot,
    tone: 'amber',
    routeName: ROUTES.routines,
    selectStatusText: selectRoutinesStatusText,
  },
  {
    title: 'Mood',
    icon: faFaceSmile,
    tone: 'violet',
    routeName: ROUTES.mood,
    selectStatusText: selectMoodStatusText,
  },
  {
    title: 'Meds',
    icon: faCapsules,
    tone: 'teal',
    routeName: ROUTES.medications,
    selectStatusText: selectMedicationsStatusText,
  },
  {
    title: 'Brain Dump',
    icon: faCloud,
    tone: 'indigo',
    routeName: ROUTES.brainDump,
    selectStatusText: selectBrainDumpStatusText,
  },
  {
    title: 'Journal',
    icon: faFeatherPointed,
    tone: 'brown',
    routeName: ROUTES.journal,
    selectStatusText: selectJournalStatusText,
  },
  {
    title: 'Sleep',
    icon: faMoon,
    tone: 'indigo',
    routeName: ROUTES.sleep,
    selectStatusText: selectSleepStatusText,
  },
];

const TrackScreen = () => {
  const settingsAction = useSettingsAction();
  const isLargeText = useIsLargeText();
  return (
    <Page>
      <PageScrollView>
        <TabHeader
          title="Track"
          subtitle="Only what helps you"
          iconAction={settingsAction}
        />
        <View className="flex-row flex-wrap gap-3">
          {AREAS.map((area, index) => (
            <AreaTile
              key={area.title}
              width={
                isLargeText || index === AREAS.length - 1 ? 'full' : 'half'
              }
              {...area}
            />
          ))}
        </View>
      </PageScrollView>
    </Page>
  );
};

export default TrackScreen;

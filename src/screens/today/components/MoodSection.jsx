import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useNavigation } from '@react-navigation/native';
import Caption from '../../../components/common/Caption';
import Card from '../../../components/common/Card';
import Control from '../../../components/common/Control';
import Icon from '../../../components/common/Icon';
import Section from '../../../components/common/Section';
import MoodScale from '../../../components/fields/MoodScale';
import { ROUTES } from '../../../constants/routes';
import { useMoodCheckIn } from '../../../hooks/useMoodCheckIn';
import { useSelector } from '../../../hooks/useSelector';
import {
  selectLatestMoodEntry,
  selectMoodStatusText,
} from '../../../selectors/moodSelectors';
import { selectAreSetupHintsVisible } from '../../../selectors/setupHintSelectors';

const MoodSection = () => {
  const navigation = useNavigation();
  const saveCheckIn = useMoodCheckIn();
  const latestEntry = useSelector(selectLatestMoodEntry);
  const latestText = `Latest: ${useSelector(selectMoodStatusText)}`;
  const areHintsVisible = useSelector(selectAreSetupHintsVisible);

  if (!latestEntry && !areHintsVisible) {
    return null;
  }
  return (
    <Section
      title="Mood"
      action={{
        label: 'History',
        accessibleName: 'Mood history',
        onPress: () => navigation.navigate(ROUTES.mood),
      }}
    >
      <Card className="px-3 pt-2">
        <MoodScale onChange={saveCheckIn} />
        {latestEntry ? (
          <Control
            label={latestText}
            onPress={() =>
              navigation.navigate(ROUTES.moodEditor, {
                entryId: latestEntry.id,
              })
            }
            className="min-h-11 flex-row items-center justify-center gap-1.5 pb-1.5"
          >
            <Caption className="shrink text-center">{latestText}</Caption>
            <Icon icon={faChevronRight} color="controlOutline" size={11} />
          </Control>
        ) : (
          <Caption className="pb-4 pt-2.5 text-center">
            How are you feeling? One tap is enough.
          </Caption>
        )}
      </Card>
    </Section>
  );
};

export default MoodSection;

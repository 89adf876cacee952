import { View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Caption from '../../../components/common/Caption';
import Card from '../../../components/common/Card';
import MoodScale from '../../../components/fields/MoodScale';
import TextField from '../../../components/fields/TextField';
import { MOOD_LABELS } from '../../../constants/moodScores';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useToday } from '../../../hooks/useClock';
import { useLocale } from '../../../hooks/useLocale';
import { formatDayAndTime } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/textFormat';
import { useOpenCheckIn } from '../useOpenCheckIn';
import EmotionsField from './EmotionsField';

const SAVED_MESSAGE = 'Saved. Add more if you like.';

const CheckInCard = () => {
  const today = useToday();
  const locale = useLocale();
  const { entry, isRecent, ...checkIn } = useOpenCheckIn();
  const isJustSaved = isRecent && !checkIn.noteField.error;

  useAnnouncement(isJustSaved && SAVED_MESSAGE);

  return (
    <Card className="px-4 pb-2 pt-4">
      <AppText role="heading" aria-level={2} variant="heading" className="mb-2">
        How are you feeling?
      </AppText>
      <MoodScale
        value={isRecent ? entry.score : null}
        onChange={checkIn.changeScore}
      />
      {entry && (
        <View key={entry.id} className="gap-3 pb-2">
          <View className="-mb-2 flex-row items-center gap-3">
            <Caption className="flex-1">
              {isJustSaved
                ? SAVED_MESSAGE
                : joinDetails(
                    MOOD_LABELS[entry.score],
                    formatDayAndTime(entry.at, entry.date, today, locale),
                  )}
            </Caption>
            <Button
              variant="text"
              label="Done"
              onPress={checkIn.closeCheckIn}
            />
          </View>
          <EmotionsField
            score={entry.score}
            value={entry.emotions}
            onChange={checkIn.changeEmotions}
          />
          <TextField
            accessibleName="Note"
            placeholder="Add a note"
            multiline
            className="max-h-40"
            {...checkIn.noteField}
          />
        </View>
      )}
    </Card>
  );
};

export default CheckInCard;

import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Caption from '../../../components/common/Caption';
import Control from '../../../components/common/Control';
import Tag from '../../../components/common/Tag';
import { PROMPT_CATEGORIES } from '../../../constants/journalPrompts';
import { ROUTES } from '../../../constants/routes';
import { findPrompt } from '../../../domain/journalPrompts';
import { useSelector } from '../../../hooks/useSelector';
import { selectDayAndTimeText } from '../../../selectors/timeTextSelectors';
import { getExcerpt, joinLabels } from '../../../utils/textFormat';

const JournalEntryCard = ({ record: entry }) => {
  const navigation = useNavigation();
  const timeText = useSelector(selectDayAndTimeText, entry.createdAt);
  const prompt = findPrompt(entry.promptId);
  const category = PROMPT_CATEGORIES.find(
    ({ value }) => value === prompt?.category,
  );
  const excerpt = getExcerpt(entry.body);

  return (
    <Control
      label={joinLabels(timeText, category?.label, prompt?.text, excerpt)}
      onPress={() =>
        navigation.navigate(ROUTES.journalEditor, { entryId: entry.id })
      }
      className="gap-1 p-4"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Caption>{timeText}</Caption>
        {category && <Tag {...category} />}
      </View>
      {prompt && <AppText variant="bodyMedium">{prompt.text}</AppText>}
      <AppText
        variant={prompt ? 'secondary' : 'body'}
        color={prompt ? 'foregroundMuted' : 'foreground'}
        numberOfLines={3}
      >
        {excerpt}
      </AppText>
    </Control>
  );
};

export default JournalEntryCard;

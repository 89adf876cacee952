import { faShuffle } from '@fortawesome/free-solid-svg-icons/faShuffle';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import IconButton from '../../../components/common/IconButton';
import ChoiceField from '../../../components/fields/ChoiceField';
import { PROMPT_CATEGORIES } from '../../../constants/journalPrompts';
import { pickRandomPrompt } from '../../../domain/journalPrompts';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

const PromptPicker = ({ onSelect }) => {
  const [prompt, setPrompt] = useState(() => pickRandomPrompt('reflection'));

  useAnnouncement(prompt.text);

  const showNextPrompt = category =>
    setPrompt(pickRandomPrompt(category, prompt));

  return (
    <Card tone="brown" className="gap-4 p-4">
      <ChoiceField
        accessibleName="Prompt category"
        options={PROMPT_CATEGORIES}
        value={prompt.category}
        onChange={showNextPrompt}
      />
      <AppText variant="subtitle" className="min-h-14 px-1">
        {prompt.text}
      </AppText>
      <View className="flex-row items-center gap-3">
        <Button
          label="Write about this"
          className="flex-1"
          onPress={() => onSelect(prompt.id)}
        />
        <IconButton
          icon={faShuffle}
          label="Another prompt"
          onPress={() => showNextPrompt(prompt.category)}
        />
      </View>
    </Card>
  );
};

export default PromptPicker;

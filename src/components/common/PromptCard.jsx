import { View } from 'react-native';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';

/** A tinted card that offers one action and a way to dismiss it. Both are `Button` props. */
const PromptCard = ({ tone, title, message, action, dismissAction }) => (
  <Card tone={tone} className="gap-1.5 p-5">
    <AppText role="heading" aria-level={2} variant="subtitle">
      {title}
    </AppText>
    <AppText color="foregroundMuted">{message}</AppText>
    <View className="mt-2 flex-row flex-wrap items-center justify-center gap-x-4">
      <Button className="grow" {...action} />
      <Button variant="text" {...dismissAction} />
    </View>
  </Card>
);

export default PromptCard;

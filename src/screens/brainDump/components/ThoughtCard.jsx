import { View } from 'react-native';
import Caption from '../../../components/common/Caption';
import Tag from '../../../components/common/Tag';
import { useSelector } from '../../../hooks/useSelector';
import { selectAgeText } from '../../../selectors/timeTextSelectors';
import ConvertButtons from './ConvertButtons';
import ExpandableText from './ExpandableText';
import ThoughtActions from './ThoughtActions';

const STATE_TAGS = {
  converted: { label: 'Converted', tone: 'accent' },
  archived: { label: 'Archived', tone: 'indigo' },
};

const ThoughtCard = ({ record: item }) => {
  const ageText = useSelector(selectAgeText, item.createdAt);
  const isInInbox = item.state === 'inbox';
  return (
    <View className="px-4 pb-1 pt-3.5">
      <ExpandableText text={item.text} />
      <View className="flex-row flex-wrap items-center gap-x-2">
        {!isInInbox && <Tag {...STATE_TAGS[item.state]} />}
        <Caption>{ageText}</Caption>
        <ThoughtActions item={item} />
      </View>
      {isInInbox && <ConvertButtons item={item} />}
    </View>
  );
};

export default ThoughtCard;

import { View } from 'react-native';
import Caption from '../../../components/common/Caption';
import { useSelector } from '../../../hooks/useSelector';
import { selectAgeText } from '../../../selectors/timeTextSelectors';
import ExpandableText from './ExpandableText';
import ThoughtActions from './ThoughtActions';

const ThoughtCard = ({ record: item }) => {
  const ageText = useSelector(selectAgeText, item.createdAt);
  return (
    <View className="gap-1 px-4 pb-2.5 pt-3.5">
      <ExpandableText text={item.text} />
      <Caption>{ageText}</Caption>
      <ThoughtActions item={item} />
    </View>
  );
};

export default ThoughtCard;

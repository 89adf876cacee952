import { View } from 'react-native';
import SheetPanel from '../../../components/common/SheetPanel';
import { useCloseRouteIfMissing } from '../../../hooks/useCloseRouteIfMissing';
import { useSelector } from '../../../hooks/useSelector';
import { selectThought } from '../../../selectors/brainDumpSelectors';
import ThoughtCard from '../../brainDump/components/ThoughtCard';

const ThoughtSheet = ({ itemId, onClose }) => {
  const item = useSelector(selectThought, itemId);

  useCloseRouteIfMissing(item);

  return (
    <SheetPanel title="Thought" onClose={onClose}>
      <View className="-mx-3 -mt-4">
        {item && <ThoughtCard record={item} />}
      </View>
    </SheetPanel>
  );
};

export default ThoughtSheet;

import { useEffect } from 'react';
import { View } from 'react-native';
import SheetPanel from '../../../components/common/SheetPanel';
import { useSelector } from '../../../hooks/useSelector';
import { selectThought } from '../../../selectors/brainDumpSelectors';
import ThoughtCard from '../../brainDump/components/ThoughtCard';

const ThoughtSheet = ({ itemId, onClose }) => {
  const item = useSelector(selectThought, itemId);

  useEffect(() => {
    if (!item) {
      onClose();
    }
  }, [item, onClose]);

  return (
    <SheetPanel title="Thought" onClose={onClose}>
      <View className="-mx-3 -mt-4">
        {item && <ThoughtCard record={item} />}
      </View>
    </SheetPanel>
  );
};

export default ThoughtSheet;

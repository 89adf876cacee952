import { View } from 'react-native';
import { useIsActive } from 'react-native-reorderable-list';
import Divider from '../../../components/common/Divider';

/** A row of a reorderable list, tinted while it is dragged. */
const ReorderableRow = ({ children }) => {
  const backgroundClass = useIsActive() ? 'bg-accent-tint' : 'bg-transparent';
  return (
    <>
      <View className={`rounded-field py-0.5 ${backgroundClass}`}>
        {children}
      </View>
      <Divider />
    </>
  );
};

export default ReorderableRow;

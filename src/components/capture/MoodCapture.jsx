import { View } from 'react-native';
import { useMoodCheckIn } from '../../hooks/useMoodCheckIn';
import AppText from '../common/AppText';
import Caption from '../common/Caption';
import MoodScale from '../fields/MoodScale';

const MoodCapture = ({ onSaved }) => {
  const saveCheckIn = useMoodCheckIn();

  const handleChange = score => {
    if (saveCheckIn(score)) {
      onSaved();
    }
  };

  return (
    <>
      <View className="mt-2">
        <AppText variant="heading" className="text-center">
          How are you feeling?
        </AppText>
        <Caption className="text-center">One tap saves it.</Caption>
      </View>
      <MoodScale onChange={handleChange} />
    </>
  );
};

export default MoodCapture;

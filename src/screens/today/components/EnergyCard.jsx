import { setCurrentEnergy } from '../../../actions/settingsActions';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import SegmentedControl from '../../../components/common/SegmentedControl';
import { ENERGY_OPTIONS } from '../../../constants/energyOptions';
import { useAction } from '../../../hooks/useAction';
import { useSelector } from '../../../hooks/useSelector';
import { selectCurrentEnergy } from '../../../selectors/settingsSelectors';

const EnergyCard = () => {
  const energy = useSelector(selectCurrentEnergy);
  const saveEnergy = useAction(setCurrentEnergy);
  return (
    <Card className="gap-3 p-4">
      <AppText variant="bodyMedium">How's your energy right now?</AppText>
      <SegmentedControl
        label="Current energy"
        options={ENERGY_OPTIONS}
        value={energy}
        onChange={saveEnergy}
      />
    </Card>
  );
};

export default EnergyCard;

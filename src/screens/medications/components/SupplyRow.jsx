import { faPrescriptionBottle } from '@fortawesome/free-solid-svg-icons/faPrescriptionBottle';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import Caption from '../../../components/common/Caption';
import Divider from '../../../components/common/Divider';
import Icon from '../../../components/common/Icon';
import { useCalendarDate } from '../../../hooks/useClock';
import { useSelector } from '../../../hooks/useSelector';
import { useSheet } from '../../../hooks/useSheet';
import { selectSupply } from '../../../selectors/supplySelectors';
import { formatSupply } from '../medicationText';
import RefillSheet from './RefillSheet';

/** `medication` must have an inventory. */
const SupplyRow = ({ medication }) => {
  const calendarDate = useCalendarDate();
  const openSheet = useSheet();
  const supply = useSelector(selectSupply, medication);
  const { remainingAmount, isLow } = supply;
  const color = isLow ? 'amber' : 'foregroundMuted';

  return (
    <>
      <Divider />
      <View className="flex-row flex-wrap items-center justify-end gap-x-2 px-4 py-0.5">
        <Icon icon={faPrescriptionBottle} color={color} size={15} />
        <Caption
          variant={isLow ? 'captionBold' : 'caption'}
          color={color}
          className="grow basis-40 py-2"
        >
          {formatSupply(supply, calendarDate)}
        </Caption>
        <Button
          variant="text"
          label="Refill"
          accessibleName={`Refill ${medication.name}`}
          onPress={() =>
            openSheet(RefillSheet, { medication, remainingAmount })
          }
        />
      </View>
    </>
  );
};

export default SupplyRow;

import { faPrescriptionBottle } from '@fortawesome/free-solid-svg-icons/faPrescriptionBottle';
import { View } from 'react-native';
import ListRow from '../../../components/common/ListRow';
import RowGroup from '../../../components/common/RowGroup';
import Stepper from '../../../components/fields/Stepper';
import SwitchRow from '../../../components/fields/SwitchRow';
import TextField from '../../../components/fields/TextField';
import { REFILL_LEAD_DAYS } from '../../../constants/medications';
import { formatCount } from '../../../utils/textFormat';

const SupplyFields = ({ form: { values, getFieldProps } }) => (
  <RowGroup>
    <SwitchRow
      icon={faPrescriptionBottle}
      title="Track supply"
      {...getFieldProps('isSupplyTracked')}
    />
    {values.isSupplyTracked && (
      <View className="flex-row flex-wrap gap-3 px-4 pb-4 pt-2.5">
        <View className="grow basis-28">
          <TextField
            label="Left now"
            placeholder="Pills or ml"
            inputMode="decimal"
            {...getFieldProps('countText')}
          />
        </View>
        <View className="grow basis-28">
          <TextField
            label="Used per dose"
            inputMode="decimal"
            {...getFieldProps('amountPerDoseText')}
          />
        </View>
      </View>
    )}
    {values.isSupplyTracked && values.timeRows.length > 0 && (
      <ListRow
        title="Refill reminder"
        subtitle={`${formatCount(values.reminderLeadDays, 'day')} before it runs out`}
        trailingControl={
          <Stepper
            label="Days of notice"
            min={REFILL_LEAD_DAYS.min}
            max={REFILL_LEAD_DAYS.max}
            {...getFieldProps('reminderLeadDays')}
          />
        }
      />
    )}
  </RowGroup>
);

export default SupplyFields;

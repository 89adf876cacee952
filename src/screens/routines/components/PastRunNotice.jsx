import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ListRow from '../../../components/common/ListRow';
import { formatFullDate } from '../../../utils/dateFormat';

/** Says that the run on screen belongs to `date`, which is no longer today. */
const PastRunNotice = ({ date, onShowToday }) => (
  <Card className="py-1">
    <ListRow
      title="It's a new day"
      subtitle={`These steps count for ${formatFullDate(date)}.`}
      trailingControl={
        <Button
          variant="secondary"
          size="small"
          label="Show today"
          onPress={onShowToday}
        />
      }
    />
  </Card>
);

export default PastRunNotice;

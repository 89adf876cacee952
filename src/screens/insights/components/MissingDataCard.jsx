import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import IconDisc from '../../../components/common/IconDisc';
import ListRow from '../../../components/common/ListRow';

/** A section without data. `action` is `Button` props plus the `routeName` that it opens. */
const MissingDataCard = ({ title, icon, tone, action }) => {
  const navigation = useNavigation();
  const { routeName, ...buttonProps } = action;

  return (
    <Card className="py-1.5">
      <ListRow
        title={title}
        subtitle="Not enough data yet"
        leading={<IconDisc icon={icon} tone={tone} />}
        trailingControl={
          <Button
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate(routeName)}
            {...buttonProps}
          />
        }
      />
    </Card>
  );
};

export default MissingDataCard;

import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Caption from '../../../components/common/Caption';
import Card from '../../../components/common/Card';
import IconDisc from '../../../components/common/IconDisc';

/** A section without data. `action` is `Button` props plus the `routeName` that it opens. */
const MissingDataCard = ({ title, icon, tone, action }) => {
  const navigation = useNavigation();
  const { routeName, ...buttonProps } = action;

  return (
    <Card className="flex-row items-center gap-3 py-3.5 pl-3.5 pr-3">
      <IconDisc icon={icon} tone={tone} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-y-1">
        <View className="max-w-full">
          <AppText variant="bodyMedium">{title}</AppText>
          <Caption>Not enough data yet</Caption>
        </View>
        <Button
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate(routeName)}
          {...buttonProps}
        />
      </View>
    </Card>
  );
};

export default MissingDataCard;

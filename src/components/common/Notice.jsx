import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

const Notice = ({
  icon = faCircleInfo,
  tone = 'foregroundMuted',
  children,
}) => (
  <Card tone={tone} className="flex-row gap-3 p-4">
    <Icon icon={icon} color={tone} size={20} />
    <AppText variant="secondary" color={tone} className="flex-1">
      {children}
    </AppText>
  </Card>
);

export default Notice;

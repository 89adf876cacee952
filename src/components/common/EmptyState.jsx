import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import IconDisc from './IconDisc';

/** `action` is optional `Button` props. */
const EmptyState = ({ icon, tone, title, message, action }) => (
  <Card className="items-center px-5 py-6">
    <IconDisc icon={icon} tone={tone} size="large" />
    <AppText variant="heading" className="mt-3.5 text-center">
      {title}
    </AppText>
    <AppText
      variant="secondary"
      color="foregroundMuted"
      className="mt-1 text-center"
    >
      {message}
    </AppText>
    {action && <Button className="mt-4 self-stretch" {...action} />}
  </Card>
);

export default EmptyState;

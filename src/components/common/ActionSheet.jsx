import { View } from 'react-native';
import Button from './Button';
import SheetPanel from './SheetPanel';

/**
 * Asks the user to confirm or to choose. `actions` is a list of `Button` props.
 * The sheet closes before the chosen action's `onPress` runs.
 */
const ActionSheet = ({
  title,
  message,
  actions,
  cancelLabel = 'Cancel',
  onClose,
}) => (
  <SheetPanel title={title} message={message} onClose={onClose}>
    <View className="gap-2">
      {actions.map(({ onPress, ...buttonProps }) => (
        <Button
          key={buttonProps.label}
          {...buttonProps}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
      <Button variant="text" label={cancelLabel} onPress={onClose} />
    </View>
  </SheetPanel>
);

export default ActionSheet;

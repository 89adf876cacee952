import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useSheet } from '../../hooks/useSheet';
import ActionSheet from '../common/ActionSheet';

/** Asks before the screen closes while `hasUnsavedChanges` is true. */
export function useDiscardConfirmation(hasUnsavedChanges) {
  const navigation = useNavigation();
  const openSheet = useSheet();

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    openSheet(ActionSheet, {
      title: 'Discard your changes?',
      message: "What you changed hasn't been saved.",
      cancelLabel: 'Keep editing',
      actions: [
        {
          label: 'Discard',
          variant: 'muted',
          onPress: () => navigation.dispatch(data.action),
        },
      ],
    }),
  );
}

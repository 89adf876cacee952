import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useSheet } from '../../hooks/useSheet';
import ActionSheet from '../common/ActionSheet';
import DetailLayout from './DetailLayout';
import PageScrollView from './PageScrollView';

/**
 * The screen around a `useEditorForm` result: Save, and a question before
 * changes are discarded. `ScrollContainer` wraps `children`.
 */
const EditorLayout = ({
  form,
  ScrollContainer = PageScrollView,
  children,
  ...layoutProps
}) => {
  const navigation = useNavigation();
  const closeRoute = useCloseRoute();
  const openSheet = useSheet();
  const { toast } = useRuntime().stores;

  usePreventRemove(form.hasUnsavedChanges && !form.isClosed, ({ data }) =>
    openSheet(ActionSheet, {
      title: 'Discard your changes?',
      message: "What you changed here hasn't been saved.",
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

  useEffect(() => {
    if (form.isClosed) {
      closeRoute();
    }
  }, [form.isClosed, closeRoute]);

  const handleSave = () => {
    // The invalid field may be scrolled out of view.
    const onInvalid = () => toast.showToast('Check the marked field to save');
    if (form.submitForm({ onInvalid })) {
      form.closeForm();
    }
  };

  return (
    <DetailLayout
      primaryAction={{ label: 'Save', onPress: handleSave }}
      {...layoutProps}
    >
      <ScrollContainer>{children}</ScrollContainer>
    </DetailLayout>
  );
};

export default EditorLayout;

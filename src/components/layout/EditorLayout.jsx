import { useEffect } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import DetailLayout from './DetailLayout';
import PageScrollView from './PageScrollView';
import { useDiscardConfirmation } from './useDiscardConfirmation';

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
  const closeRoute = useCloseRoute();
  const { toast } = useRuntime().stores;

  useDiscardConfirmation(form.hasUnsavedChanges && !form.isClosed);

  useEffect(() => {
    if (form.isClosed) {
      closeRoute();
    }
  }, [form.isClosed, closeRoute]);

  const handleSave = () => {
    // The invalid field may be scrolled out of view.
    const onInvalid = () => toast.showToast('Check the marked field to save');
    form.closeFormOnSuccess(form.submitForm({ onInvalid }));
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

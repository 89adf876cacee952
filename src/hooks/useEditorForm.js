import { useState } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useAction } from './useAction';
import { useSelector } from './useSelector';

function selectDraft({ drafts }, draftId) {
  return draftId && drafts.getDraft(draftId);
}

function hasChanges(values, initialValues) {
  return JSON.stringify(values) !== JSON.stringify(initialValues);
}

/**
 * Holds a form's values, validates them with `schema` and saves them with `action`.
 *
 * `getInitialValues(stores)` runs once. It creates the id of a new record, so a
 * repeated submit writes the same record. With `draftId`, unsaved values survive
 * leaving the form and a process kill.
 */
export function useEditorForm({
  schema,
  getInitialValues,
  action,
  successMessage,
  draftId,
}) {
  const { stores } = useRuntime();
  const [initialValues, setInitialValues] = useState(() =>
    getInitialValues(stores),
  );
  const draft = useSelector(selectDraft, draftId);
  // `changes` outlives the draft, so that a saved form keeps its text while it closes.
  const [changes, setChanges] = useState(draft);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const [isClosed, setIsClosed] = useState(false);
  const saveValues = useAction(
    (runtime, validValues) =>
      draftId
        ? stores.drafts.removeDraft(draftId, () => action(runtime, validValues))
        : action(runtime, validValues),
    successMessage,
  );

  const values = { ...initialValues, ...changes, ...draft };
  const fieldErrors = areErrorsVisible
    ? schema.safeParse(values).error?.flatten().fieldErrors
    : undefined;

  function updateValues(newChanges) {
    setChanges(current => ({ ...current, ...newChanges }));
    if (draftId) {
      const nextDraft = { ...stores.drafts.getDraft(draftId), ...newChanges };
      const isChanged = hasChanges(
        { ...initialValues, ...nextDraft },
        initialValues,
      );
      stores.drafts.updateDraft(draftId, isChanged ? nextDraft : null);
    }
  }

  function getFieldProps(name) {
    return {
      value: values[name],
      onChange: value => updateValues({ [name]: value }),
      error: fieldErrors?.[name]?.[0],
    };
  }

  /** Returns the action's result, or null when the values are invalid or the write failed. */
  function submitForm({ onInvalid } = {}) {
    const validation = schema.safeParse(values);
    setAreErrorsVisible(!validation.success);
    if (!validation.success) {
      onInvalid?.();
      return null;
    }
    return saveValues(validation.data);
  }

  /** Starts over with new initial values, for a form that stays open after a save. */
  function resetForm() {
    setInitialValues(getInitialValues(stores));
    setChanges(undefined);
  }

  /** Makes `EditorLayout` leave the screen without asking. */
  function closeForm() {
    setIsClosed(true);
  }

  /** Calls `closeForm` unless `result`, from `useAction` or `submitForm`, is null. */
  function closeFormOnSuccess(result) {
    if (result) {
      closeForm();
    }
  }

  return {
    values,
    initialValues,
    updateValues,
    getFieldProps,
    submitForm,
    resetForm,
    closeForm,
    closeFormOnSuccess,
    isClosed,
    hasUnsavedChanges: !draftId && hasChanges(values, initialValues),
  };
}

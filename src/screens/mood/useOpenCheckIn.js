import { useState } from 'react';
import { logMood, saveMoodEntry } from '../../actions/moodActions';
import { useDiscardConfirmation } from '../../components/layout/useDiscardConfirmation';
import { isWithinCorrectionWindow } from '../../domain/moodEntries';
import { longTextSchema } from '../../domain/schemas/fieldSchemas';
import { useAction } from '../../hooks/useAction';
import { useNowMs } from '../../hooks/useClock';
import { useSelector } from '../../hooks/useSelector';

const UNSAVED_NOTE_MESSAGE =
  "This note isn't saved yet. Tap Done to try again.";

function selectMoodEntry({ moodEntries }, entryId) {
  return moodEntries.findLoadedById(entryId);
}

function getValidationMessage(note) {
  return longTextSchema.safeParse(note).error?.issues[0].message;
}

/**
 * Holds the check-in that the user is adding details to. Each change is written at
 * once. A note that cannot be written stays in `unsavedNote` until it is, or is discarded.
 */
export function useOpenCheckIn() {
  const [entryId, setEntryId] = useState(null);
  const [unsavedNote, setUnsavedNote] = useState(null);
  const entry = useSelector(selectMoodEntry, entryId);
  const nowMs = useNowMs();
  const saveScore = useAction(logMood);
  const saveEntry = useAction(saveMoodEntry);
  const isRecent = Boolean(entry) && isWithinCorrectionWindow(entry, nowMs);
  const hasUnsavedNote = Boolean(entry) && unsavedNote !== null;

  useDiscardConfirmation(hasUnsavedNote);

  function saveNote(note) {
    const isSaved =
      !getValidationMessage(note) && saveEntry({ ...entry, note });
    setUnsavedNote(isSaved ? null : note);
    return isSaved;
  }

  /** Returns false, and keeps the check-in open, when its note still cannot be saved. */
  function closeCheckIn() {
    if (hasUnsavedNote && !saveNote(unsavedNote)) {
      return false;
    }
    setEntryId(null);
    setUnsavedNote(null);
    return true;
  }

  function changeScore(score) {
    if (isRecent) {
      saveEntry({ ...entry, score });
    } else if (closeCheckIn()) {
      setEntryId(saveScore(score)?.id);
    }
  }

  return {
    entry,
    isRecent,
    changeScore,
    changeEmotions: emotions => saveEntry({ ...entry, emotions }),
    noteField: {
      value: unsavedNote ?? entry?.note,
      onChange: saveNote,
      error:
        hasUnsavedNote &&
        (getValidationMessage(unsavedNote) ?? UNSAVED_NOTE_MESSAGE),
    },
    closeCheckIn,
  };
}

import { BACKUP_SIZE_LIMIT_TEXT } from './restoreText';

export const EXPORT_PROGRESS_LABEL = 'Gathering your data';

const TEXT_BY_STATUS = {
  idle: {
    title: 'Export all data',
    message:
      'Everything you have saved goes into one file. Keep it somewhere other than this phone, and you can restore it at any time.',
  },
  running: {
    title: 'Export all data',
    message: 'In a moment you can choose where the file goes.',
  },
  shared: {
    title: 'Is your file saved?',
    message:
      "Amble can't see where the file went. Once you have saved or sent it, it counts as your latest export.",
  },
  failed: {
    title: "Let's try that again",
    message:
      "The file couldn't be made. Check that this phone has some free space, then try again.",
  },
};

const OVERSIZED_MESSAGE = `The file holds all your data, but it is over ${BACKUP_SIZE_LIMIT_TEXT}, the most that Amble can restore.`;

/** Returns `{ title, message }` for a `useBackupExport` result. */
export function getExportText({ status, isOversized }) {
  const text = TEXT_BY_STATUS[status];
  return isOversized ? { ...text, message: OVERSIZED_MESSAGE } : text;
}

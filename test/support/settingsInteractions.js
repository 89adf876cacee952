import { enterText, pressButton } from './interactions';

/** Opens Restore from Today and chooses a file that holds `text`. */
export async function chooseBackupFile({ services }, text, fileOverrides) {
  services.fileSystem.setPickedFile(text, fileOverrides);
  await pressButton('Settings');
  await pressButton('Restore from a file');
  await pressButton('Choose a file');
}

/** Opens the export sheet from Today and starts the export. */
export async function startExport() {
  await pressButton('Settings');
  await pressButton(/^Export all data/);
  await pressButton('Export');
}

/** Opens the delete sheet from Today, types `confirmationText` and presses its button. */
export async function submitDeleteAll(confirmationText) {
  await pressButton('Settings');
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', confirmationText);
  await pressButton('Delete everything');
}

import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { runBestEffort } from './runBestEffort';

const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;
// expo-print writes each PDF here, under a random name.
const PRINT_DIRECTORY = `${CachesDirectoryPath}/Print`;

const PRINT_OPTIONS = {
  // iOS only, in points. Android takes margins from the HTML's @page rule.
  margins: { top: 36, right: 36, bottom: 36, left: 36 },
  // Android only. The default follows the system font scale.
  textZoom: 100,
};

async function removeFile(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

async function listDirectory(path) {
  return (await exists(path)) ? readDir(path) : [];
}

/** Returns the directories into which the iOS picker copies a picked file. */
async function listPickerDirectories() {
  const entries = await listDirectory(TemporaryDirectoryPath);
  return entries
    .filter(entry => entry.name.endsWith('-Inbox'))
    .map(entry => entry.path);
}

/** Calls `createFile(path)` for a cache path ending in `fileName`, then shares that file. */
async function shareFile({ fileName, mimeType, createFile }) {
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  const url = `file://${EXPORT_DIRECTORY}/${encodeURIComponent(fileName)}`;
  let isReadPending = false;

  await mkdir(EXPORT_DIRECTORY);
  await removeFile(path);
  try {
    await createFile(path);
    if (Platform.OS === 'ios') {
      await Share.share({ url });
    } else {
      // React Native's Share drops `url` on Android. The receiving app reads the
      // file after shareAsync resolves, so removeExportedFiles removes it later.
      await shareAsync(url, { mimeType });
      isReadPending = true;
    }
  } finally {
    if (!isReadPending) {
      await runBestEffort('Removing the exported file', () => removeFile(path));
    }
  }
}

export function createFileSystem() {
  // A picked copy keeps its original's mtime, so its age does not show whether it is in use.
  let openPickCount = 0;

  return {
    shareJson: ({ fileName, text }) =>
      shareFile({
        fileName,
        mimeType: 'application/json',
        createFile: path => writeFile(path, text, 'utf8'),
      }),

    sharePdf: ({ fileName, html }) =>
      shareFile({
        fileName,
        mimeType: 'application/pdf',
        async createFile(path) {
          const { uri } = await printToFileAsync({ html, ...PRINT_OPTIONS });
          await moveFile(uri, path);
        },
      }),

    /** Resolves null when the user cancels. Call `release` once on any other result. */
    async pickFile() {
      openPickCount += 1;
      // pickFileAsync reports every failure as a cancellation and never rejects.
      const { canceled, result: file } = await File.pickFileAsync({
        mimeTypes: ['*/*'],
      });
      if (canceled) {
        openPickCount -= 1;
        return null;
      }
      return {
        sizeBytes: file.size,
        readText: () => file.text(),
        async release() {
          openPickCount -= 1;
          // iOS returns a copy. Android returns the user's original.
          if (Platform.OS === 'ios') {
            await runBestEffort('Removing the picked copy', () =>
              file.delete(),
            );
          }
        },
      };
    },

    /** Removes exports, PDFs and picked copies modified at least `minAgeMs` ago. */
    async removeExportedFiles({ minAgeMs }) {
      const directories = [EXPORT_DIRECTORY, PRINT_DIRECTORY];
      if (Platform.OS === 'ios' && openPickCount === 0) {
        directories.push(...(await listPickerDirectories()));
      }
      const entries = (
        await Promise.all(directories.map(listDirectory))
      ).flat();
      // The age is negative for a file written before the clock was set back.
      const expiredEntries = entries.filter(
        entry => Math.abs(Date.now() - entry.mtime) >= minAgeMs,
      );
      await Promise.all(expiredEntries.map(entry => removeFile(entry.path)));
    },
  };
}

import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { runBestEffort } from './runBestEffort';

// Exceeds one memory page (4 or 16 KB) on every supported device.
const FILLER_LENGTH = 64 * 1024;

/** Returns synchronous string storage. `set` throws when the write fails. */
export function createStorage() {
  // The default strategy discards every key when one byte is corrupt.
  const mmkv = createMMKV({
    id: 'amble',
    recoveryStrategy: 'recover-on-error',
  });

  if (Platform.OS === 'ios') {
    runBestEffort('Excluding MMKV from iCloud backup', () =>
      mkdir(`${DocumentDirectoryPath}/mmkv`, {
        NSURLIsExcludedFromBackupKey: true,
      }),
    );
  }

  return {
    get: key => mmkv.getString(key),
    set: (key, text) => mmkv.set(key, text),
    remove(key) {
      // MMKV returns false both for a missing key and for a failed write.
      if (!mmkv.remove(key) && mmkv.contains(key)) {
        throw new Error(`MMKV failed to remove key "${key}"`);
      }
    },
    getAllKeys: () => mmkv.getAllKeys(),
    clearAll() {
      // MMKV truncates its file to one page without zeroing that page, so a
      // filler value overwrites the remaining plaintext.
      mmkv.clearAll();
      mmkv.set('filler', '0'.repeat(FILLER_LENGTH));
      mmkv.clearAll();
    },
  };
}

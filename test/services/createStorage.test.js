import { mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { createStorage } from '../../src/services/createStorage';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
}));

const PAGE_LENGTH = 16 * 1024;

/** Models MMKV's append-only file, whose first page survives `clearAll`. */
function createMmkvMock() {
  const values = new Map();
  let fileText = '';
  let writeOffset = 0;
  return {
    getString: key => values.get(key),
    contains: key => values.has(key),
    remove: key => values.delete(key),
    getAllKeys: () => [...values.keys()],
    set(key, text) {
      const entry = key + text;
      values.set(key, text);
      fileText =
        fileText.slice(0, writeOffset) +
        entry +
        fileText.slice(writeOffset + entry.length);
      writeOffset += entry.length;
    },
    clearAll() {
      values.clear();
      fileText = fileText.slice(0, PAGE_LENGTH);
      writeOffset = 0;
    },
    getFileText: () => fileText,
  };
}

let mmkv;

beforeEach(() => {
  jest.resetAllMocks();
  mmkv = createMmkvMock();
  createMMKV.mockReturnValue(mmkv);
});

afterEach(() => jest.restoreAllMocks());

test('opens MMKV with recovery from corruption', () => {
  createStorage();

  expect(createMMKV).toHaveBeenCalledWith({
    id: 'amble',
    recoveryStrategy: 'recover-on-error',
  });
});

test('excludes the MMKV directory from iCloud backup on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  createStorage();

  expect(mkdir).toHaveBeenCalledWith('/documents/mmkv', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('creates no directory on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  createStorage();

  expect(mkdir).not.toHaveBeenCalled();
});

test('get returns the text passed to set', () => {
  const storage = createStorage();

  storage.set('tasks', '[]');

  expect(storage.get('tasks')).toBe('[]');
});

test('set throws when the write fails', () => {
  jest.spyOn(mmkv, 'set').mockImplementation(() => {
    throw new Error('Failed to set value');
  });

  expect(() => createStorage().set('tasks', '[]')).toThrow(
    'Failed to set value',
  );
});

test('remove deletes only the given key', () => {
  const storage = createStorage();
  storage.set('tasks', '[]');
  storage.set('habits', '[]');

  storage.remove('tasks');

  expect(storage.getAllKeys()).toEqual(['habits']);
});

test('remove accepts a missing key', () => {
  expect(() => createStorage().remove('tasks')).not.toThrow();
});

test('remove throws when the key remains', () => {
  const storage = createStorage();
  storage.set('tasks', '[]');
  jest.spyOn(mmkv, 'remove').mockReturnValue(false);

  expect(() => storage.remove('tasks')).toThrow(
    'MMKV failed to remove key "tasks"',
  );
});

test('clearAll leaves no key', () => {
  const storage = createStorage();
  storage.set('tasks', '[]');

  storage.clearAll();

  expect(storage.getAllKeys()).toEqual([]);
});

test('clearAll leaves no plaintext in the file', () => {
  const storage = createStorage();
  storage.set('journal', 'private entry '.repeat(2000));

  storage.clearAll();

  expect(mmkv.getFileText()).not.toContain('private');
});

import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { createFileSystem } from '../../src/services/createFileSystem';
import { mockDisk } from './reactNativeFsMock';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./reactNativeFsMock').reactNativeFsMock,
);
jest.mock('expo-file-system', () => ({ File: { pickFileAsync: jest.fn() } }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const HOUR_MS = 3_600_000;
const PICKED_COPY_PATH = '/temporary/app.amble.planner-Inbox/backup.json';

let fileSystem;
let nativeFile;

beforeEach(() => {
  mockDisk.clear();
  jest.replaceProperty(Platform, 'OS', 'ios');
  fileSystem = createFileSystem();
  nativeFile = {
    size: 15,
    text: jest.fn(async () => '{"app":"amble"}'),
    delete: jest.fn(),
  };
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: nativeFile });
});

afterEach(() => jest.restoreAllMocks());

describe('pickFile', () => {
  test('accepts any MIME type', async () => {
    await fileSystem.pickFile();

    expect(File.pickFileAsync).toHaveBeenLastCalledWith({ mimeTypes: ['*/*'] });
  });

  test('resolves null when the user cancels', async () => {
    File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });

    expect(await fileSystem.pickFile()).toBeNull();
  });

  test('reports sizeBytes without reading the file', async () => {
    const pickedFile = await fileSystem.pickFile();

    expect(pickedFile.sizeBytes).toBe(15);
    expect(nativeFile.text).not.toHaveBeenCalled();
  });

  test('readText resolves the contents', async () => {
    const pickedFile = await fileSystem.pickFile();

    expect(await pickedFile.readText()).toBe('{"app":"amble"}');
  });

  test('release deletes the copy on iOS', async () => {
    const pickedFile = await fileSystem.pickFile();

    await pickedFile.release();

    expect(nativeFile.delete).toHaveBeenCalledTimes(1);
  });

  test("release keeps the user's original on Android", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const pickedFile = await fileSystem.pickFile();

    await pickedFile.release();

    expect(nativeFile.delete).not.toHaveBeenCalled();
  });
});

describe('removeExportedFiles', () => {
  test('keeps only files younger than minAgeMs', async () => {
    mockDisk.addFile('/cache/exports/old.json', { ageMs: HOUR_MS });
    mockDisk.addFile('/cache/exports/new.json', { ageMs: 60_000 });

    await fileSystem.removeExportedFiles({ minAgeMs: HOUR_MS });

    expect(mockDisk.listFiles()).toEqual(['/cache/exports/new.json']);
  });

  test.each([
    '/cache/exports/report.pdf',
    '/cache/Print/random.pdf',
    PICKED_COPY_PATH,
  ])('removes %s when minAgeMs is 0', async path => {
    mockDisk.addFile(path);

    await fileSystem.removeExportedFiles({ minAgeMs: 0 });

    expect(mockDisk.listFiles()).toEqual([]);
  });

  test('removes a file whose mtime is in the future', async () => {
    mockDisk.addFile('/cache/exports/backup.json', { ageMs: -HOUR_MS });

    await fileSystem.removeExportedFiles({ minAgeMs: 0 });

    expect(mockDisk.listFiles()).toEqual([]);
  });

  test.each(['/cache/WebView/index', '/temporary/WebKit/index'])(
    'keeps the unrelated file %s',
    async path => {
      mockDisk.addFile(path);

      await fileSystem.removeExportedFiles({ minAgeMs: 0 });

      expect(mockDisk.listFiles()).toEqual([path]);
    },
  );

  test('keeps a picked copy that has not been released', async () => {
    mockDisk.addFile(PICKED_COPY_PATH, { ageMs: 24 * HOUR_MS });
    await fileSystem.pickFile();

    await fileSystem.removeExportedFiles({ minAgeMs: HOUR_MS });

    expect(mockDisk.listFiles()).toEqual([PICKED_COPY_PATH]);
  });

  test('removes an earlier picked copy after a cancelled pick', async () => {
    mockDisk.addFile(PICKED_COPY_PATH);
    File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });
    await fileSystem.pickFile();

    await fileSystem.removeExportedFiles({ minAgeMs: 0 });

    expect(mockDisk.listFiles()).toEqual([]);
  });
});

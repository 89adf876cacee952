import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { createFileSystem } from '../../src/services/createFileSystem';
import { mockDisk } from './reactNativeFsMock';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./reactNativeFsMock').reactNativeFsMock,
);
jest.mock('expo-file-system', () => ({ File: { pickFileAsync: jest.fn() } }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BACKUP = { fileName: 'backup.json', text: '{"app":"amble"}' };
const REPORT = { fileName: 'Amble report.pdf', html: '<h1>Report</h1>' };
const fileSystem = createFileSystem();

beforeEach(() => {
  jest.resetAllMocks();
  mockDisk.clear();
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  printToFileAsync.mockImplementation(async ({ html }) => {
    mockDisk.addFile('/cache/Print/random.pdf', { text: `PDF of ${html}` });
    return { uri: 'file:///cache/Print/random.pdf' };
  });
});

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('shareJson passes the URL of the written file to the share sheet', async () => {
    let sharedText;
    Share.share.mockImplementation(async ({ url }) => {
      sharedText = mockDisk.getText(url.replace('file://', ''));
    });

    await fileSystem.shareJson(BACKUP);

    expect(sharedText).toBe('{"app":"amble"}');
  });

  test('sharePdf shares the PDF under fileName', async () => {
    await fileSystem.sharePdf(REPORT);

    expect(Share.share).toHaveBeenCalledWith({
      url: 'file:///cache/exports/Amble%20report.pdf',
    });
  });

  test.each([
    ['shareJson', BACKUP],
    ['sharePdf', REPORT],
  ])('%s leaves no file', async (methodName, options) => {
    await fileSystem[methodName](options);

    expect(mockDisk.listFiles()).toEqual([]);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test.each([
    [
      'shareJson',
      BACKUP,
      'file:///cache/exports/backup.json',
      'application/json',
    ],
    [
      'sharePdf',
      REPORT,
      'file:///cache/exports/Amble%20report.pdf',
      'application/pdf',
    ],
  ])(
    '%s shares through expo-sharing',
    async (methodName, options, url, mimeType) => {
      await fileSystem[methodName](options);

      expect(shareAsync).toHaveBeenCalledWith(url, { mimeType });
    },
  );

  test('shareJson keeps the file for the receiving app', async () => {
    await fileSystem.shareJson(BACKUP);

    expect(mockDisk.getText('/cache/exports/backup.json')).toBe(
      '{"app":"amble"}',
    );
  });

  test('sharePdf replaces an earlier file with the same name', async () => {
    mockDisk.addFile('/cache/exports/Amble report.pdf', { text: 'earlier' });

    await fileSystem.sharePdf(REPORT);

    expect(mockDisk.getText('/cache/exports/Amble report.pdf')).toBe(
      'PDF of <h1>Report</h1>',
    );
  });
});

test.each(['ios', 'android'])(
  'a failed share rejects and leaves no file on %s',
  async platform => {
    jest.replaceProperty(Platform, 'OS', platform);
    Share.share.mockRejectedValue(new Error('Share failed'));
    shareAsync.mockRejectedValue(new Error('Share failed'));

    await expect(fileSystem.shareJson(BACKUP)).rejects.toThrow('Share failed');
    expect(mockDisk.listFiles()).toEqual([]);
  },
);

import { posix } from 'node:path';

// An in-memory @dr.pogodin/react-native-fs that rejects where the native module does.
const files = new Map();
const directories = new Set();

function assertExists(path) {
  if (!files.has(path) && !directories.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
}

function addDirectory(path) {
  for (let current = path; current !== '/'; current = posix.dirname(current)) {
    directories.add(current);
  }
}

export const mockDisk = {
  addFile(path, { text = '', ageMs = 0 } = {}) {
    addDirectory(posix.dirname(path));
    files.set(path, { text, mtime: new Date(Date.now() - ageMs) });
  },
  getText: path => files.get(path).text,
  listFiles: () => [...files.keys()],
  clear() {
    files.clear();
    directories.clear();
  },
};

export const reactNativeFsMock = {
  CachesDirectoryPath: '/cache',
  TemporaryDirectoryPath: '/temporary',
  exists: async path => files.has(path) || directories.has(path),
  mkdir: async path => addDirectory(path),
  async writeFile(path, text) {
    assertExists(posix.dirname(path));
    mockDisk.addFile(path, { text });
  },
  async moveFile(sourceUri, destinationPath) {
    const sourcePath = sourceUri.replace('file://', '');
    assertExists(posix.dirname(destinationPath));
    if (files.has(destinationPath)) {
      throw new Error(`EEXIST: ${destinationPath}`);
    }
    files.set(destinationPath, files.get(sourcePath));
    files.delete(sourcePath);
  },
  async unlink(path) {
    assertExists(path);
    files.delete(path);
  },
  async readDir(directory) {
    assertExists(directory);
    return [...directories, ...files.keys()]
      .filter(path => posix.dirname(path) === directory)
      .map(path => ({
        path,
        name: posix.basename(path),
        mtime: files.get(path)?.mtime,
      }));
  },
};

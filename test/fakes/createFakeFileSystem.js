/** As on Android, a shared file stays in the cache until `removeExportedFiles` removes it. */
export function createFakeFileSystem() {
  const sharedFiles = [];
  const modifiedMsByFileName = new Map();
  let pickedFile = null;
  let openPickCount = 0;

  async function shareFile(file) {
    sharedFiles.push(file);
    modifiedMsByFileName.set(file.fileName, Date.now());
  }

  async function releasePickedFile() {
    openPickCount -= 1;
  }

  return {
    shareJson: shareFile,
    sharePdf: shareFile,
    async pickFile() {
      if (!pickedFile) {
        return null;
      }
      openPickCount += 1;
      return { ...pickedFile, release: releasePickedFile };
    },
    async removeExportedFiles({ minAgeMs }) {
      modifiedMsByFileName.forEach((modifiedMs, fileName) => {
        if (Math.abs(Date.now() - modifiedMs) >= minAgeMs) {
          modifiedMsByFileName.delete(fileName);
        }
      });
    },

    /** Makes the picker return a file that holds `text`. Until then the user cancels it. */
    setPickedFile(text, overrides) {
      pickedFile = {
        sizeBytes: new TextEncoder().encode(text).length,
        readText: async () => text,
        ...overrides,
      };
    },
    getSharedFiles: () => sharedFiles,
    getCachedFileNames: () => [...modifiedMsByFileName.keys()],
    getOpenPickCount: () => openPickCount,
  };
}

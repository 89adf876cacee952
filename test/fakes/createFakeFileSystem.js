export function createFakeFileSystem() {
  const sharedFiles = [];
  return {
    shareJson: async file => sharedFiles.push(file),
    sharePdf: async file => sharedFiles.push(file),
    pickFile: async () => null,
    removeExportedFiles: async () => {},
    getSharedFiles: () => sharedFiles,
  };
}

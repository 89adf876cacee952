export { createFakeFileSystem as createPreviewFileSystem } from '../../test/fakes/createFakeFileSystem';

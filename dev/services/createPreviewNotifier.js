export { createFakeNotifier as createPreviewNotifier } from '../../test/fakes/createFakeNotifier';

import { createFakeDeviceLocale } from '../../test/fakes/createFakeDeviceLocale';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { createPreviewAuthenticator } from './createPreviewAuthenticator';
import { createPreviewFileSystem } from './createPreviewFileSystem';
import { createPreviewNotifier } from './createPreviewNotifier';
import { createPreviewStorage } from './createPreviewStorage';
import PreviewTimePicker from './PreviewTimePicker';

/** Returns browser stand-ins for the device services. `options` is the page's query. */
export function createPreviewServices(options) {
  return createFakeServices({
    storage: createPreviewStorage(options),
    notifier: createPreviewNotifier(options),
    authenticator: createPreviewAuthenticator(options),
    fileSystem: createPreviewFileSystem(),
    deviceLocale: createFakeDeviceLocale({
      fontScale: Number(options.fontScale ?? 1),
    }),
    TimePicker: PreviewTimePicker,
  });
}

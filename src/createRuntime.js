import { createNotificationScheduler } from './actions/notifications/createNotificationScheduler';
import { COLLECTION_DEFINITIONS } from './stores/collectionDefinitions';
import { createStores } from './stores/createStores';

/** Builds the state that screens and background notification events share. */
export function createRuntime(services) {
  const runtime = {
    services,
    ...createStores(services, COLLECTION_DEFINITIONS),
  };
  return {
    ...runtime,
    notificationScheduler: createNotificationScheduler(runtime),
  };
}

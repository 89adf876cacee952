/** Version of the stored data and of the backup file. */
export const SCHEMA_VERSION = 1;

// Top-level keys.
export const SCHEMA_VERSION_KEY = 'schemaVersion';
export const ACTIVE_GENERATION_KEY = 'activeGeneration';

// Keys below the active generation's prefix. Collections use `<name>/<partitionKey>`.
export const SETTINGS_KEY = 'settings';
export const TRANSACTION_LOG_KEY = 'transactionLog';
export const PRESS_LOG_KEY = 'pressedNotificationIds';
export const DEFERRED_PRESSES_KEY = 'deferredPresses';
export const QUARANTINE_DIRECTORY = 'quarantine';

import { Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const ANDROID_11_API_LEVEL = 30;
const SENTINEL_SERVICE = 'app.amble.planner.lock';

// The sentinel's key is invalidated or missing, so no prompt can decrypt it.
const UNREADABLE_SENTINEL_CODES = [
  ERROR_CODE.AUTH_INVALIDATED,
  ERROR_CODE.INTERNAL_ERROR,
  ERROR_CODE.STORAGE_ACCESS_ERROR,
];

const RESULT_BY_ERROR_CODE = {
  [ERROR_CODE.AUTH_CANCELED]: 'cancelled',
  [ERROR_CODE.BIOMETRIC_LOCKOUT]: 'lockout',
  [ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT]: 'lockout',
};

/**
 * Prompts the user and resolves true on success. Resolves false when the
 * sentinel is missing or unreadable, and rejects when the prompt fails.
 */
async function readSentinel(options) {
  try {
    return Boolean(await getGenericPassword(options));
  } catch (error) {
    if (UNREADABLE_SENTINEL_CODES.includes(error.code)) {
      return false;
    }
    throw error;
  }
}

async function replaceSentinel(options) {
  // Android reuses an invalidated key unless the entry is reset first.
  await resetGenericPassword({ service: SENTINEL_SERVICE });
  await setGenericPassword('amble', 'sentinel', {
    ...options,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    // Unless it is named, Android can select a cipher that needs no authentication.
    storage: STORAGE_TYPE.AES_GCM,
  });
}

/**
 * The keychain has no call that only authenticates, so this stores a sentinel
 * item protected by biometrics or the passcode, and reads it back.
 */
export function createAuthenticator() {
  return {
    async getAvailability() {
      if (
        Platform.OS === 'android' &&
        Platform.Version < ANDROID_11_API_LEVEL
      ) {
        return 'unsupportedOs';
      }
      // 'noDeviceSecurity' turns the app lock off, so a failed query must not report it.
      const hasPasscode = await isPasscodeAuthAvailable().catch(() => true);
      return hasPasscode ? 'available' : 'noDeviceSecurity';
    },

    async authenticate(promptTitle) {
      const options = {
        service: SENTINEL_SERVICE,
        accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
        authenticationPrompt: { title: promptTitle },
      };
      try {
        if (await readSentinel(options)) {
          return 'success';
        }
        await replaceSentinel(options);
        return (await readSentinel(options)) ? 'success' : 'failed';
      } catch (error) {
        return RESULT_BY_ERROR_CODE[error.code] ?? 'failed';
      }
    },
  };
}

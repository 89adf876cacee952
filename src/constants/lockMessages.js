/** By authentication result. Success and cancellation need no message. */
export const AUTHENTICATION_MESSAGES = {
  lockout:
    'Your phone has paused fingerprint and face unlock. Unlock the phone with its passcode, then try again.',
  failed: "Your phone couldn't confirm it's you. Try again.",
};

/** By authenticator availability. */
export const LOCK_UNAVAILABLE_MESSAGES = {
  noDeviceSecurity: "Set a passcode in your phone's settings to use app lock.",
  unsupportedOs: 'App lock needs Android 11 or later.',
};

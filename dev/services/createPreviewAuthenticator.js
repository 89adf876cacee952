import { createElement, showPreviewDialog } from './showPreviewDialog';

/** `?security=none` simulates a phone without a passcode. */
export function createPreviewAuthenticator({ security }) {
  return {
    getAvailability: async () =>
      security === 'none' ? 'noDeviceSecurity' : 'available',

    async authenticate(promptTitle) {
      const textContent = 'A phone asks for biometrics or its passcode here.';
      const answer = await showPreviewDialog({
        title: promptTitle,
        children: [createElement('p', { textContent })],
        buttonLabels: ['Cancel', 'Authenticate'],
      });
      return answer === 'Authenticate' ? 'success' : 'cancelled';
    },
  };
}

export function createFakeAuthenticator({ availability = 'available' } = {}) {
  return {
    getAvailability: async () => availability,
    authenticate: async () => 'success',
  };
}

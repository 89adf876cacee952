/** Answers every prompt with the value given to `setResult`: 'success' by default. */
export function createFakeAuthenticator({
  availability = 'available',
  result = 'success',
} = {}) {
  const promptTitles = [];

  return {
    getAvailability: async () => availability,
    async authenticate(promptTitle) {
      promptTitles.push(promptTitle);
      return availability === 'available' ? result : 'failed';
    },

    setAvailability(nextAvailability) {
      availability = nextAvailability;
    },
    /** A promise keeps the prompt open until it resolves. */
    setResult(nextResult) {
      result = nextResult;
    },
    getPromptTitles: () => promptTitles,
  };
}

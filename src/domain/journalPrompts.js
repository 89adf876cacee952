import { JOURNAL_PROMPTS } from '../constants/journalPrompts';

export function findPrompt(promptId) {
  return JOURNAL_PROMPTS.find(prompt => prompt.id === promptId);
}

/** Returns a random prompt of `category` other than `excludedPrompt`. */
export function pickRandomPrompt(category, excludedPrompt) {
  const candidates = JOURNAL_PROMPTS.filter(
    prompt => prompt.category === category && prompt !== excludedPrompt,
  );
  return candidates[Math.floor(Math.random() * candidates.length)];
}

import { JOURNAL_PROMPTS } from '../../src/constants/journalPrompts';
import { findPrompt, pickRandomPrompt } from '../../src/domain/journalPrompts';

test.each(['reflection', 'gratitude', 'tough'])(
  'the category %s has 10 distinct prompts',
  category => {
    const prompts = JOURNAL_PROMPTS.filter(
      prompt => prompt.category === category,
    );

    expect(new Set(prompts.map(prompt => prompt.text)).size).toBe(10);
  },
);

test('pickRandomPrompt skips excludedPrompt', () => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(0);

  expect(pickRandomPrompt('tough', findPrompt('tough-1')).id).toBe('tough-2');
});

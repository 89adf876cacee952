import {
  getMatchSnippet,
  matchesAllTerms,
  parseSearchTerms,
} from '../../src/domain/textSearch';

test.each([
  ['cafe', 'Meet at the CAFÉ'],
  ['CAFÉ', 'meet at the cafe'],
  ['lodz', 'Train to Łódź'],
  ['strasse', 'Hauptstraße 5'],
  ["don't", 'Don’t forget'],
  ['dentist call', 'Call the dentist'],
  ['(a+b)*', 'Solve (a+b)* first'],
  ['מים', 'לשתות מים'],
])('the query "%s" matches "%s"', (query, text) => {
  expect(matchesAllTerms(text, parseSearchTerms(query))).toBe(true);
});

test('a text that lacks one term does not match', () => {
  expect(matchesAllTerms('Call the dentist', ['call', 'bank'])).toBe(false);
});

test('getMatchSnippet starts shortly before a late match', () => {
  const text =
    'It was a long and rather slow morning until I went to the café and read';

  expect(getMatchSnippet(text, 'cafe')).toBe(
    '…morning until I went to the café and read',
  );
});

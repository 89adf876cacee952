const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const SNIPPET_LEAD_LENGTH = 30;

// Characters that users type interchangeably and that Unicode does not decompose.
const EQUIVALENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const EQUIVALENT_PATTERN = new RegExp(
  `[${Object.keys(EQUIVALENTS).join('')}]`,
  'g',
);

/** Returns `text` in lower case and without accents. */
function normalizeText(text) {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(text)) {
    return lowerCaseText;
  }
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(EQUIVALENT_PATTERN, character => EQUIVALENTS[character]);
}

export function parseSearchTerms(query) {
  return normalizeText(query).split(/\s+/).filter(Boolean);
}

export function matchesAllTerms(text, terms) {
  const normalizedText = normalizeText(text);
  return terms.every(term => normalizedText.includes(term));
}

/** Returns `text` from a few words before the first word that contains `term`. */
export function getMatchSnippet(text, term) {
  const words = text.trim().split(/\s+/);
  let startIndex = words.findIndex(word => normalizeText(word).includes(term));
  let leadLength = 0;
  while (
    startIndex > 0 &&
    leadLength + words[startIndex - 1].length < SNIPPET_LEAD_LENGTH
  ) {
    startIndex -= 1;
    leadLength += words[startIndex].length + 1;
  }
  return startIndex > 0 ? `…${words.slice(startIndex).join(' ')}` : text;
}

import { partition, uniq } from 'es-toolkit/array';
import Fuse from 'fuse.js';

const WORD_SEPARATOR_PATTERN = /[\s!"#$%&()*+,\-./:;<=>?@[\\\]^_{|}~“”–—…→]+/;
const APOSTROPHE_PATTERN = /['’]/g;

// A Fuse score is the number of typing errors divided by the term's length.
const CLOSE_MATCH_SCORE = 0.2;
const LOOSE_MATCH_SCORE = 0.34;

export interface TextIndex {
  /** Returns the texts that contain a word matching `term`, which comes from `splitWords`. */
  findTexts(term: string): string[];
}

export function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .replace(APOSTROPHE_PATTERN, '')
    .split(WORD_SEPARATOR_PATTERN)
    .filter(Boolean);
}

function hasDigit(word: string): boolean {
  return /\d/.test(word);
}

/** Matches against the distinct words of `texts`, whose number grows far more slowly than the history. */
export function createTextIndex(texts: string[]): TextIndex {
  const textsByWord = new Map<string, string[]>();
  for (const text of texts) {
    for (const word of splitWords(text)) {
      const wordTexts = textsByWord.get(word) ?? [];
      wordTexts.push(text);
      textsByWord.set(word, wordTexts);
    }
  }

  // Job 1043 is not a misspelling of job 1044, so words with digits match exactly.
  const [codes, words] = partition([...textsByWord.keys()], hasDigit);
  const fuse = new Fuse(words, {
    ignoreDiacritics: true,
    ignoreLocation: true,
    includeScore: true,
    threshold: LOOSE_MATCH_SCORE,
  });

  /** Returns the close matches or, when there are none, the best loose ones. */
  function findSimilarWords(term: string): string[] {
    const results = fuse.search(term);
    const maxScore = Math.max(CLOSE_MATCH_SCORE, results.at(0)?.score ?? 0);
    return results
      .filter(({ score = 0 }) => score <= maxScore)
      .map(({ item }) => item);
  }

  return {
    findTexts(term) {
      const matches = [
        ...codes.filter(code => code.includes(term)),
        ...(hasDigit(term) ? [] : findSimilarWords(term)),
      ];
      return uniq(matches.flatMap(word => textsByWord.get(word) ?? []));
    },
  };
}

import { foldForSearch, searchTerms } from '@pinweek/contract';

interface Run {
  text: string;
  isMatch: boolean;
}

/** A character with whatever combines with it: accents, Hangul vowels and finals, kana voicing. */
const LETTER = /[^][\p{M}\u1160-\u11ff\uff9e\uff9f]*/gu;

/** Folding is slow on a phone, and a language has few letters. */
const foldedLetters = new Map<string, string>();

function foldLetter(letter: string): string {
  const folded = foldedLetters.get(letter) ?? foldForSearch(letter);
  foldedLetters.set(letter, folded);
  return folded;
}

/** Folding changes lengths ("ß" becomes "ss"), so each folded character remembers its letter. */
function markLetters(text: string, terms: string[]): Run[] {
  const letters = (text.match(LETTER) ?? []).map((letter) => ({ text: letter, isMatch: false }));
  const sources: Run[] = [];
  let folded = '';
  for (const letter of letters) {
    folded += foldLetter(letter.text);
    while (sources.length < folded.length) sources.push(letter);
  }

  for (const term of terms) {
    for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + term.length)) {
      for (const letter of sources.slice(at, at + term.length)) letter.isMatch = true;
    }
  }
  return letters;
}

/** Starts at a word if one begins within `lead` letters before the first match. */
function fromNearFirstMatch(letters: Run[], lead: number): Run[] {
  const firstMatch = letters.findIndex(({ isMatch }) => isMatch);
  if (firstMatch <= lead) return letters;

  const earliest = firstMatch - lead;
  const space = letters.slice(earliest, firstMatch).findIndex(({ text }) => text === ' ');
  return [{ text: '…', isMatch: false }, ...letters.slice(earliest + space + 1)];
}

function joinRuns(letters: Run[]): Run[] {
  const runs: Run[] = [];
  for (const letter of letters) {
    const last = runs.at(-1);
    if (last?.isMatch === letter.isMatch) last.text += letter.text;
    else runs.push({ ...letter });
  }
  return runs;
}

/** Splits a text, as it was written, into the runs that a search matched and the runs between. */
export function highlight(text: string, query: string, lead = Infinity): Run[] {
  const letters = markLetters(text, searchTerms(query));
  return joinRuns(fromNearFirstMatch(letters, lead));
}

import {
  LINKING_WORDS,
  OPTIONAL_WORDS,
  PHRASES,
  RAIL_LINES,
  SPELLINGS,
  TWO_MEANINGS,
} from './spellings';

/** UTF-8 that was read as Latin-1 or Windows-1252, as in "ParaÃ±aque" and "PARAÃ‘AQUE". */
export function repairEncoding(text: string): string {
  return text
    .replace(/[Ãã]‘/g, 'Ñ')
    .replace(/[Ãã]([\x80-\xbf])/g, (_, tail: string) =>
      String.fromCharCode(tail.charCodeAt(0) + 0x40),
    );
}

/** The words as typed, less case, accents and punctuation. */
export function plainWords(text: string): string[] {
  const plain = repairEncoding(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’‘`]/gu, '')
    // "Market2x" is how a doubled word is texted.
    .replace(/\b([a-z]{3,}) ?2x\b/g, '$1 $1')
    // "Q.C." and "J. P. Rizal" are typed as often without the stops.
    .replace(/\b[a-z](?:\. ?[a-z]\b)+/g, (initials) => initials.replace(/[. ]/g, ''));
  return plain.match(/\d+(?:st|nd|rd|th)\b|\p{N}+|\p{L}+/gu) ?? [];
}

function likelierMeaning(word: string, at: number, all: readonly string[]): string {
  const meanings = TWO_MEANINGS.get(word);
  if (!meanings) return word;
  const follows =
    at > 0 && (at === all.length - 1 || word === 'st' || RAIL_LINES.has(all[at - 1] ?? ''));
  return meanings[follows ? 1 : 0];
}

/** Plain words in their standard spelling, without the words that only link others. */
export function standardWords(plain: readonly string[]): string[] {
  const spelled = plain.flatMap((word) => SPELLINGS.get(word) ?? word).join(' ');
  const words = PHRASES.reduce((text, [phrase, meaning]) => text.replace(phrase, meaning), spelled)
    .split(' ')
    .filter(Boolean);
  const meaningful = words.filter((word) => !LINKING_WORDS.has(word));
  return meaningful.length > 0 ? meaningful : words;
}

/** A name as the index keeps it. */
export const fold = (name: string): string[] =>
  standardWords(plainWords(name)).map(likelierMeaning);

/** Equal for two spellings of one name: "Sta. Ana" and "Santa Ana", "Pag-asa" and "Pagasa". */
export const nameKey = (name: string): string =>
  fold(name)
    .filter((word) => !OPTIONAL_WORDS.has(word))
    .join('');

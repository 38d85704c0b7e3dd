import {
  assignIncrementingIds,
  collapseDuplicatesTransformer,
  parseRawPattern,
  RegExpMatcher,
  resolveConfusablesTransformer,
  resolveLeetSpeakTransformer,
  toAsciiLowerCaseTransformer,
} from 'obscenity';
import { objectionableTerms } from './objectionable-terms';

const blacklistedTerms = assignIncrementingIds(
  objectionableTerms.map((term) => parseRawPattern(`|${term}|`)),
);

const collapseStretchedLetters = () =>
  collapseDuplicatesTransformer({
    defaultThreshold: 2,
    customThresholds: new Map(Array.from('iuhk ', (letter) => [letter, 1])),
  });

// One reading takes "!" and "$" as letters and one as punctuation, so "sh!t" and "shit!" both match.
const matchers = [[], [resolveLeetSpeakTransformer()]].map(
  (leet) =>
    new RegExpMatcher({
      blacklistedTerms,
      blacklistMatcherTransformers: [
        resolveConfusablesTransformer(),
        ...leet,
        toAsciiLowerCaseTransformer(),
        collapseStretchedLetters(),
      ],
    }),
);

const SPELLED_OUT = /(?<![\p{L}'])\p{L}(?:[ .-]\p{L}(?!\p{L})){3,}/gu;
/** Such a word is not English, and the matcher would drop its accents or split it at them. */
const ACCENTED_WORD = /[\p{L}\p{M}]*[\p{M}ßæðøþđħıłŋœəɛɔʻʿʾ][\p{L}\p{M}]*/giu;

function prepare(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replaceAll('’', "'")
    .replace(/[\s_]+/g, ' ')
    .replace(SPELLED_OUT, (letters) => letters.replace(/[ .-]/g, ''))
    .replace(ACCENTED_WORD, '.');
}

/**
 * Whether a title, name or bio holds an English obscenity, slur or sexual offer. It would rather
 * miss one than refuse someone's name: reports catch the rest.
 */
export function isObjectionable(text: string): boolean {
  const prepared = prepare(text);
  return matchers.some((matcher) => matcher.hasMatch(prepared));
}

import { existsSync, readFileSync } from 'node:fs';

import { getElementAt } from '@/domain/getElementAt';

import { compileLexicon } from './content/lexicon/compileLexicon';
import { parseCorpusRoots } from './content/lexicon/parseCorpusRoots';
import { formatWordPosition } from './content/lexicon/resolveWords';
import { readQuranWords } from './content/sources/quranWords';

const MIN_ROOT_AGREEMENT = 0.99;

const corpusPath = process.argv[2];
if (!corpusPath || !existsSync(corpusPath)) {
  console.error('Usage: tsx scripts/evaluate-lexicon.ts <quranic-corpus-morphology-0.4.txt>');
  process.exit(2);
}

const corpusRoots = parseCorpusRoots(readFileSync(corpusPath, 'utf8'));
const verses = readQuranWords();
const { roots, lemmas, lemmaIndexesByVerse } = compileLexicon(verses);

const words = verses.flatMap((verse, verseIndex) =>
  getElementAt(lemmaIndexesByVerse, verseIndex).map((lemmaIndex, wordIndex) => {
    const position = formatWordPosition(verse, wordIndex);
    const { transliteration, root } = getElementAt(lemmas, lemmaIndex);
    return { position, transliteration, root, corpusRoot: corpusRoots.get(position) ?? null };
  }),
);
// Words that are rootless on both sides would inflate the agreement.
const comparedWords = words.filter(word => word.root !== null || word.corpusRoot !== null);
const disagreements = comparedWords.filter(word => word.root !== word.corpusRoot);
const rootAgreement = 1 - disagreements.length / comparedWords.length;

for (const { position, transliteration, root, corpusRoot } of disagreements) {
  console.log(`${position}\t${transliteration}\tlexicon: ${root}\tcorpus: ${corpusRoot}`);
}
console.log(
  JSON.stringify({
    wordCount: words.length,
    rootCount: roots.length,
    lemmaCount: lemmas.length,
    comparedWordCount: comparedWords.length,
    disagreementCount: disagreements.length,
    rootAgreement: Number(rootAgreement.toFixed(4)),
  }),
);
if (rootAgreement < MIN_ROOT_AGREEMENT) process.exitCode = 1;

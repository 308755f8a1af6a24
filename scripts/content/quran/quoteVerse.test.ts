import { listVerses } from '@/content/quran';

import { quoteVerse } from './quoteVerse';

it.each([
  [{ surah: 20, ayah: 25 }, 'Qāla rabbi shraḥ lī ṣadrī'],
  [{ surah: 20, ayah: 25, wordTo: 2 }, 'Qāla rabbi'],
  [{ surah: 20, ayah: 25, wordFrom: 3 }, 'Ishraḥ lī ṣadrī'],
  [{ surah: 1, ayah: 7, wordFrom: 2, wordTo: 3 }, 'Alladhīna an‘amta'],
  [{ surah: 11, ayah: 42, wordFrom: 9, wordTo: 9 }, 'Ibnahu'],
])('quotes %j as "%s"', (reference, expectedText) => {
  const { transliteration } = quoteVerse(listVerses(reference.surah), reference, 'record 1');

  expect(transliteration).toBe(expectedText);
});

it('skips pause signs in the Arabic', () => {
  const reference = { surah: 2, ayah: 2, wordFrom: 4, wordTo: 6 };

  const { arabic } = quoteVerse(listVerses(2), reference, 'record 1');

  expect(arabic.replace(/\p{M}/gu, '')).toBe('ريب فيه هدى');
});

import { createKeyboardKey, createSkeletonKey } from './arabicKeys';

it.each([
  ['الصلاة', 'ٱلصَّلَوٰةَ'],
  ['التوراة', 'ٱلتَّوْرَىٰةَ'],
  ['موسى', 'مُوسَىٰ'],
  ['الرحمن', 'ٱلرَّحْمَـٰنِ'],
  ['امنوا', 'ءَامَنُوا۟'],
  ['شيئا', 'شَيْـًٔا'],
  ['العلماء', 'ٱلْعُلَمَـٰٓؤُا۟'],
  ['داوود', 'دَاوُۥدَ'],
  ['الليل', 'ٱلَّيْلِ'],
  ['إياك', 'اِیَّاکَ'],
])('gives %s the keyboard key of %s', (typedWord, writtenWord) => {
  expect(createKeyboardKey(typedWord)).toBe(createKeyboardKey(writtenWord));
});

it('keeps a long vowel in the keyboard key', () => {
  expect(['قَالَ', 'قُلْ'].map(createKeyboardKey)).toEqual(['قال', 'قل']);
});

it.each([
  ['رحمة', 'رَحْمَتَ'],
  ['الظالين', 'ٱلضَّآلِّينَ'],
  ['السموات', 'ٱلسَّمَـٰوَٰتِ'],
])('gives %s the skeleton key of %s', (typedWord, writtenWord) => {
  expect(createSkeletonKey(typedWord)).toBe(createSkeletonKey(writtenWord));
});

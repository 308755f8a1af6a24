import { romanizeWord } from './romanizeWord';

describe('romanizeWord', () => {
  it.each([
    ['omits the connecting alif', 'ٱهْدِنَا', 'hdinā'],
    ['writes the article as l before a sun letter', 'ٱلرَّحْمَـٰنِ', 'lraḥmāni'],
    ['doubles a consonant with a shadda', 'وَكَذَّبُوا۟', 'wakadhdhabū'],
    ['ignores a shadda on the first letter', 'رَّبِّهِمْ', 'rabbihim'],
    ['omits a silent letter', 'أُو۟لَـٰٓئِكَ', '’ulā’ika'],
    ['reads a waw under a superscript alif as ā', 'ٱلصَّلَوٰةَ', 'lṣalāta'],
    ['keeps a hamza on a tatweel', 'بِـَٔايَـٰتِنَآ', 'bi’āyātinā'],
    ['shortens the vowel of a pronoun suffix', 'بِهِۦ', 'bihi'],
    ['omits the alif after the ending -an', 'هُدًى', 'hudan'],
  ])('%s', (_title, arabic, expected) => {
    expect(romanizeWord(arabic)).toBe(expected);
  });
});

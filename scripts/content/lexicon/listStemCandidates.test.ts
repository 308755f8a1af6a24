import { listStemCandidates } from './listStemCandidates';

describe('listStemCandidates', () => {
  it.each([
    ['wabilṣabri', 'ṣabr', 'nominal'],
    ['rabbihim', 'rabb', 'nominal'],
    ['faṣabarū', 'ṣabar', 'verbal'],
    ['khalaqnākum', 'khalaq', 'verbal'],
    ['taṣbirūna', 'yaṣbir', 'verbal'],
    ['waminhum', 'min', 'uninflected'],
  ])('reduces %s to %s', (word, stem, stemClass) => {
    expect(listStemCandidates(word)).toContainEqual({ stem, stemClass });
  });

  it('lists the longest stem first', () => {
    expect(listStemCandidates('wa‘ada')[0]?.stem).toBe('wa‘ada');
  });

  it('does not strip the article from a verb stem', () => {
    expect(listStemCandidates('ldhahaba')).not.toContainEqual({
      stem: 'dhahab',
      stemClass: 'verbal',
    });
  });
});

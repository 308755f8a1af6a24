import { parseCorpusRoots } from './parseCorpusRoots';

describe('parseCorpusRoots', () => {
  it('converts a Buckwalter root to Arabic letters', () => {
    const roots = parseCorpusRoots('(7:8:9:2)\tform\tV\tSTEM|ROOT:Ax*|3MS\r\n');

    expect(roots.get('7:8:9')).toBe('ءخذ');
  });

  it('omits a word without a root', () => {
    expect(parseCorpusRoots('(7:8:9:1)\tform\tP\tSTEM|POS:P\n').size).toBe(0);
  });

  it('keeps the first root of a compound word', () => {
    const roots = parseCorpusRoots(
      '(7:8:9:1)\tform\tN\tSTEM|ROOT:bny\n(7:8:9:2)\tform\tN\tSTEM|ROOT:Amm\n',
    );

    expect(roots.get('7:8:9')).toBe('بني');
  });
});

import { assertUniqueSentences } from './assertions';

function createRecords(...texts) {
  return texts.map((value, index) => ({ location: `record ${index + 1}`, value }));
}

describe('assertUniqueSentences', () => {
  it('names a repeated sentence and both records', () => {
    const records = createRecords(
      'Er rief: „Geh!“ Das steht hier zweimal.',
      'Das steht hier zweimal.',
    );

    expect(() => assertUniqueSentences(records)).toThrow(
      'record 2: sentence "Das steht hier zweimal." is already used in record 1',
    );
  });

  it('accepts a repeated fragment of three words', () => {
    const records = createRecords('So heißt es.', 'So heißt es.');

    expect(() => assertUniqueSentences(records)).not.toThrow();
  });

  it('accepts a repetition inside one record', () => {
    const records = createRecords('Das steht hier zweimal. Das steht hier zweimal.');

    expect(() => assertUniqueSentences(records)).not.toThrow();
  });
});

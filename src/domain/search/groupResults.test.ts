import { groupResults } from './groupResults';
import { listIntegers } from './listIntegers';
import { getResultKey } from './runSearch';

function listVerses(surah, verseCount) {
  return listIntegers(1, verseCount).map(ayah => ({ surah, ayah }));
}

function createResults(matchType, surah, verseCount) {
  return listVerses(surah, verseCount).map(reference => ({ matchType, reference }));
}

function createGroups(sources) {
  return groupResults({
    localResults: [],
    situationVerses: [],
    meaningVerses: [],
    isMeaningPending: false,
    translation: 'bubenheim',
    ...sources,
  });
}

function listRows(sources) {
  return createGroups(sources).flatMap(({ name, results }) => [name, ...results.map(getResultKey)]);
}

it('returns no group without results', () => {
  expect(createGroups({})).toEqual([]);
});

it('orders references, the situation, text matches and results by meaning', () => {
  const rows = listRows({
    localResults: [...createResults('reference', 1, 1), ...createResults('keyword', 3, 1)],
    situationVerses: listVerses(2, 1),
    meaningVerses: listVerses(4, 1),
  });

  expect(rows).toEqual(['direct', '1:1', 'situation', '2:1', 'text', '3:1', 'meaning', '4:1']);
});

it('lists a root as a direct match', () => {
  const localResults = [{ matchType: 'root', root: { letters: 'صبر' } }];

  expect(listRows({ localResults })).toEqual(['direct', 'صبر']);
});

it('lists a verse only in the first group that has it', () => {
  const rows = listRows({
    situationVerses: listVerses(2, 1),
    localResults: createResults('keyword', 2, 2),
    meaningVerses: listVerses(2, 3),
  });

  expect(rows).toEqual(['situation', '2:1', 'text', '2:2', 'meaning', '2:3']);
});

it('takes a result by meaning from the selected translation, without highlights', () => {
  const [group] = createGroups({ meaningVerses: listVerses(2, 1), translation: 'abuRida' });

  expect(group.results).toEqual([
    { matchType: 'meaning', reference: { surah: 2, ayah: 1 }, source: 'abuRida', wordIndexes: [] },
  ]);
});

it.each([
  ['keeps room while the request is pending', 50, 0, true, [40]],
  ['fills that room with results by meaning', 50, 50, false, [40, 10]],
  ['returns that room when no result by meaning arrives', 50, 0, false, [50]],
  ['fills up few local results to the cap', 3, 50, false, [3, 47]],
])('%s', (_title, localCount, meaningCount, isMeaningPending, expectedSizes) => {
  const groups = createGroups({
    localResults: createResults('keyword', 2, localCount),
    meaningVerses: listVerses(3, meaningCount),
    isMeaningPending,
  });

  expect(groups.map(group => group.results.length)).toEqual(expectedSizes);
});

import { getElementAt } from '../getElementAt';
import { foldText } from '../text/foldText';
import {
  type CityIndex,
  getCity,
  NAME_START,
  REGION_COLUMN,
  SEARCH_TEXT_COLUMN,
} from './cityIndex';
import type { City } from './types';

const MAX_QUERY_LENGTH = 80;
const MAX_WORD_COUNT = 6;
const MAX_RESULT_COUNT = 50;
const RANKS = { completeWords: 0, prefix: 1, firstWord: 2, laterWord: 3 };

function getRank(searchText: string, words: string[]): number {
  const namePrefix = `${NAME_START}${words.join(' ')}`;
  if (searchText.includes(`${namePrefix} `)) return RANKS.completeWords;
  if (searchText.includes(namePrefix)) return RANKS.prefix;
  return searchText.includes(`${NAME_START}${words[0]}`) ? RANKS.firstWord : RANKS.laterWord;
}

/** Each word must begin a word of the name or the region, and at least one a word of the name. */
function findMatchingCities(index: CityIndex, words: string[]): City[] {
  const wordPrefixes = words.map(word => ` ${word}`);
  // Folded words consist of letters and digits, so they need no escaping.
  const anyWordPattern = new RegExp(wordPrefixes.join('|'));

  const matches: { id: number; rank: number }[] = [];
  index.rows.forEach((row, id) => {
    const searchText = row[SEARCH_TEXT_COLUMN];
    if (!anyWordPattern.test(searchText)) return;

    const fullText = searchText + getElementAt(index.regions, row[REGION_COLUMN]).searchText;
    if (wordPrefixes.every(prefix => fullText.includes(prefix))) {
      matches.push({ id, rank: getRank(searchText, words) });
    }
  });

  return matches
    .sort((first, second) => first.rank - second.rank || first.id - second.id)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ id }) => getCity(index, id));
}

/** Names that begin like the query come first, and within each rank the largest city does. */
export function searchCityIndex(index: CityIndex, query: string): City[] {
  const words = foldText(query.slice(0, MAX_QUERY_LENGTH)).split(' ').filter(Boolean);
  // The list has many towns without their suffix, so "Wangen im Allgäu" is retried as "Wangen".
  for (let wordCount = Math.min(words.length, MAX_WORD_COUNT); wordCount > 0; wordCount--) {
    const cities = findMatchingCities(index, words.slice(0, wordCount));
    if (cities.length > 0) return cities;
  }
  return [];
}

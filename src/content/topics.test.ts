import { listBundledTopics } from './topics';

const topics = listBundledTopics();

it('bundles the 20 launch topics', () => {
  expect(topics).toHaveLength(20);
});

it('bundles no weekly topic', () => {
  expect(topics.filter(topic => topic.publishedWeek >= '2027-W01')).toEqual([]);
});

it('covers every category', () => {
  expect(new Set(topics.map(topic => topic.category))).toEqual(
    new Set(['language', 'root', 'connection']),
  );
});

it('has at least 8 free topics', () => {
  expect(topics.filter(topic => !topic.premium).length).toBeGreaterThanOrEqual(8);
});

it('has 5 to 8 cards in every topic', () => {
  expect(topics.filter(({ cards }) => cards.length < 5 || cards.length > 8)).toEqual([]);
});

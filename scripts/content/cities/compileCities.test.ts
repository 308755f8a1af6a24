import { compileCities } from './compileCities';

const index = compileCities();

it('stays below 1.5 MB of JSON', () => {
  expect(Buffer.byteLength(JSON.stringify(index))).toBeLessThan(1_500_000);
});

it('gives no two cities the same name and region', () => {
  const labels = index.rows.map(
    ([name, , , , regionIndex]) => `${name}, ${index.regions[regionIndex].regionName}`,
  );

  expect(new Set(labels).size).toBe(labels.length);
});

it('uses only time zones that Intl accepts', () => {
  const timeZones = new Set(index.regions.map(region => region.timeZone));

  expect(() =>
    timeZones.forEach(timeZone => new Intl.DateTimeFormat('de', { timeZone })),
  ).not.toThrow();
});

it.each([
  ['DE', ['Berlin', 'Hamburg', 'München', 'Köln', 'Frankfurt am Main']],
  ['AT', ['Wien', 'Graz', 'Linz', 'Salzburg', 'Innsbruck']],
  ['CH', ['Zürich', 'Genf', 'Basel', 'Lausanne', 'Bern']],
])('starts %s with its largest cities, and no district among them', (countryCode, expected) => {
  const rows = index.rows.filter(
    ([, , , , regionIndex]) => index.regions[regionIndex].countryCode === countryCode,
  );

  expect(rows.slice(0, 5).map(([name]) => name)).toEqual(expected);
});

import { isOnlyVisibleLayer } from './settings';

it.each([
  [{ showsArabic: true, showsGerman: false }, true],
  [{ showsArabic: true, showsGerman: true }, false],
  [{ showsArabic: false, showsGerman: true }, false],
])('tells whether Arabic is the only visible layer of %j', (layers, expected) => {
  const settings = { showsTransliteration: false, ...layers };

  expect(isOnlyVisibleLayer(settings, 'showsArabic')).toBe(expected);
});

import { findCityNear, searchCities } from './cities';

function listLabels(query) {
  return searchCities(query).map(city => `${city.name} · ${city.regionName}`);
}

describe('searchCities', () => {
  it.each(['München', 'Muenchen', 'munchen', 'Munich', ' MÜNCH', 'Münih'])(
    'lists München first for %j',
    query => {
      expect(listLabels(query)[0]).toBe('München · Bayern');
    },
  );

  it.each([
    ['Cologne', 'Köln · Nordrhein-Westfalen'],
    ['Giessen', 'Gießen · Hessen'],
    ['Frankfurt a. M.', 'Frankfurt am Main · Hessen'],
    ['Frankfurt/Oder', 'Frankfurt (Oder) · Brandenburg'],
    ['Neustadt Weinstrasse', 'Neustadt an der Weinstraße · Rheinland-Pfalz'],
    ['Essen Niedersachsen', 'Essen · Niedersachsen'],
    ['Halle an der Saale', 'Halle (Saale) · Sachsen-Anhalt'],
    ['Wangen im Allgäu', 'Wangen · Baden-Württemberg'],
    ['Köln-Nippes', 'Nippes · Köln, Nordrhein-Westfalen'],
    ['Oerlikon', 'Oerlikon · Zürich, Schweiz'],
    ['Wien', 'Wien · Wien, Österreich'],
    ['Genf', 'Genf · Genf, Schweiz'],
    ['Sankt Gallen', 'St. Gallen · St. Gallen, Schweiz'],
    ['St. Augustin', 'Sankt Augustin · Nordrhein-Westfalen'],
    ['Makkah', 'Mekka · Saudi-Arabien'],
    ['İSTANBUL', 'Istanbul · Türkei'],
    ['Diyarbakir', 'Diyarbakır · Türkei'],
    ['Kairo', 'Kairo · Ägypten'],
    ['Lodz', 'Łódź · Polen'],
  ])('answers %j with %s', (query, expected) => {
    expect(listLabels(query)[0]).toBe(expected);
  });

  it.each([
    ['Frankfurt', ['Frankfurt am Main · Hessen', 'Frankfurt (Oder) · Brandenburg']],
    ['Halle', ['Halle (Saale) · Sachsen-Anhalt', 'Halle · Nordrhein-Westfalen']],
    ['Tripolis', ['Tripolis · Libyen', 'Tripoli · Libanon']],
    ['Oelsnitz', ['Oelsnitz · bei Plauen, Sachsen', 'Oelsnitz · bei Lugau, Sachsen']],
  ])('tells the namesakes of %s apart, the largest first', (query, expected) => {
    expect(listLabels(query).slice(0, 2)).toEqual(expected);
  });

  it('lists a complete name before a larger city that only begins with it', () => {
    const names = searchCities('Bruck').map(city => city.name);

    expect(names.indexOf('Bruck')).toBeLessThan(names.indexOf('Bruckmühl'));
  });

  it('returns the coordinates, country and time zone', () => {
    expect(searchCities('Istanbul')[0]).toMatchObject({
      lat: 41.014,
      lng: 28.95,
      countryCode: 'TR',
      timeZone: 'Europe/Istanbul',
    });
  });

  it('returns at most 50 cities', () => {
    expect(searchCities('b')).toHaveLength(50);
  });

  it.each(['', '  ', '(', '.*', '\\', '|', '🕌', 'xyzxyz', 'x'.repeat(10_000)])(
    'returns nothing for meaningless query %#',
    query => {
      expect(searchCities(query)).toEqual([]);
    },
  );
});

describe('findCityNear', () => {
  it.each([
    [50.11, 8.68, { name: 'Frankfurt am Main', countryCode: 'DE' }],
    [52.55, 13.2, { name: 'Spandau', parentCityName: 'Berlin' }],
    [21.35, 39.98, { name: 'Mekka', countryCode: 'SA' }],
  ])('finds the city nearest to %d, %d', (lat, lng, expected) => {
    expect(findCityNear({ lat, lng })).toMatchObject(expected);
  });

  it('returns null more than 100 km from every listed city', () => {
    expect(findCityNear({ lat: 69.65, lng: 18.96 })).toBeNull();
  });
});

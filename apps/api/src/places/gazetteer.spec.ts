import { straightLineM } from '@frp/core';
import fc from 'fast-check';
import { Gazetteer } from './gazetteer';

const MAKATI = { lat: 14.5547, lng: 121.0244 };
const CEBU = { lat: 10.31, lng: 123.893 };
const DAVAO = { lat: 7.075, lng: 125.61 };

const gazetteer = Gazetteer.bundled();
const search = (typed, near = MAKATI) => gazetteer.search(typed, near).items;
const row = ({ name, area }) => `${name}, ${area}`;
const rows = (typed, count, near = MAKATI) => search(typed, near).slice(0, count).map(row);

describe('the names that people type', () => {
  test.each([
    ['Parañaque', 'paranaque', 'PARAÑAQUE', 'Pque', "P'que", 'ParaÃ±aque', 'paranque'],
    ['Las Piñas', 'las pinas', 'Laspinas', 'LP', 'LPC'],
    ['Quezon City', 'QC', 'Q.C.', 'Kyusi'],
    ['Metro Manila', 'MM', 'NCR'],
    ['Manila', 'Mla', 'Maynila', 'City of Manila'],
    ['Makati', 'Mkt', 'Mkti', 'Makati City', 'City of Makati', 'makti', 'maakti'],
    ['Mandaluyong', 'Manda', 'mandaluy', 'mandalyuong'],
    ['Muntinlupa', 'Munti'],
    ['Valenzuela', 'Val'],
    ['Biñan', 'Binan'],
    ['Los Baños', 'Los Banos', 'Elbi'],
    ['Cagayan de Oro', 'CDO'],
    ['General Santos', 'Gensan', 'Gen. Santos'],
    ['Lapu-Lapu', 'Lapulapu', 'lapu lapu city'],
    ['Legazpi', 'Legazpi', 'Legaspi City'],
    ['Bonifacio Global City', 'BGC', 'The Fort', 'Global City', 'Fort Boni'],
    ['Pembo', 'Pembo Makati', 'Brgy. Pembo Taguig'],
    ['West Rembo', 'West Rembo Makati'],
    ['Santa Mesa', 'Sta Mesa'],
    ['Santo Niño', 'Sto Nino'],
    ['Divisoria', 'Divi'],
    ['Novaliches', 'Nova'],
    ['Project 8', 'Proj 8', 'Proj. 8 QC'],
    ['SM Mall of Asia', 'MOA', 'SM MOA', 'Mall of Asia', 'asia mall'],
    ['SM Megamall', 'Mega', 'Megamall', 'mega mall', 'megamal', 'megamall sm'],
    ['Market! Market!', 'Market Market', 'Market2x'],
    ['Robinsons Galleria', 'Rob Galleria', 'Galle'],
    ['Greenbelt', 'green belt', 'greenb', 'grenbel'],
    ['Alabang Town Center', 'ATC'],
    ['UP Town Center', 'UPTC'],
    ['Araneta City', 'Araneta Center'],
    ['NAIA Terminal 3', 'NAIA 3', 'NAIA T3', 'Terminal 3', 'T3', 'naia3'],
    ['Parañaque Integrated Terminal Exchange', 'PITX'],
    ['UP Diliman', 'UPD', 'Peyups'],
    ['University of Santo Tomas', 'UST', 'Uste', 'Univ of Sto Tomas'],
    ['De La Salle University', 'DLSU', 'La Salle Taft'],
    ['Ateneo de Manila University', 'ADMU', 'Ateneo Katipunan'],
    ['Rizal Park', 'Luneta'],
    ['Quezon Memorial Circle', 'QC Circle', 'QMC'],
    ['Quiapo Church', 'simbahan ng Quiapo'],
    ['Pasig City Hall', 'munisipyo Pasig'],
    ['Paco Market', 'palengke ng Paco'],
    ['Katipunan Avenue', 'Katip'],
    ['Gil Puyat Avenue', 'Buendia'],
    ['Pablo Ocampo Street', 'Vito Cruz'],
    ['Chino Roces Avenue', 'Pasong Tamo'],
    ['España Boulevard', 'Espana', 'Espana Blvd'],
    ['Quezon Avenue', 'Q Ave'],
    ['C-5 Road', 'C5', 'C-5'],
    ['MRT-3 Cubao Station', 'MRT Cubao', 'Cubao MRT', 'Cubao stn', 'Cubao Sta.'],
  ])('%s comes first, properly spelled', (name, ...typings) => {
    const firsts = typings.map((typed) => [typed, search(typed)[0]?.name]);
    expect(firsts).toEqual(typings.map((typed) => [typed, name]));
  });

  test('search works without a position', () => {
    expect(gazetteer.search('las pinas').items[0].name).toBe('Las Piñas');
  });

  test('a guess at a typo is left out beside an exact match', () => {
    expect(rows('Luneta', 10).join()).not.toContain('Cuneta');
    expect(rows('Cuneta Astrodom', 1)).toEqual(['Cuneta Astrodome, Pasay']);
  });
});

describe('namesakes', () => {
  test('Santa Ana, Manila is first from Makati, and each other has a row with its province', () => {
    const found = rows('sta ana', 10);
    expect(found[0]).toBe('Santa Ana, Manila');
    expect(found).toEqual(expect.arrayContaining(['Santa Ana, Pampanga', 'Santa Ana, Cagayan']));
    expect(new Set(found).size).toBe(found.length);
  });

  test.each(['San Antonio', 'San Isidro', 'Poblacion', 'SM', 'Jabee', 'McDo', 'ospital'])(
    '%s lists its bearers nearest first',
    (typed) => {
      const metres = search(typed)
        .slice(0, 4)
        .map((place) => straightLineM(MAKATI, place));
      expect(metres).toHaveLength(4);
      expect(metres).toEqual(metres.toSorted((a, b) => a - b));
    },
  );

  test('where the customer is decides between them', () => {
    expect(rows('Ateneo', 1, DAVAO)[0]).toMatch(/^Ateneo de Davao/);
    expect(rows('Guadalupe', 1, CEBU)).toEqual(['Guadalupe, Cebu City']);
  });

  test('a town or province named in the query overrules nearness', () => {
    expect(rows('sta ana cagayan', 1)).toEqual(['Santa Ana, Cagayan']);
    expect(rows('SM Manila', 1)[0]).toMatch(/^SM City Manila/);
  });

  test('an exact name far away comes before a partial one close by', () => {
    expect(rows('Baguio', 2)).toEqual(['Baguio, Benguet', 'Little Baguio, San Juan']);
  });

  test.each([
    ['Quezon', ['Quezon City, Metro Manila', 'Quezon Avenue, Quezon City', 'Quezon, Province']],
    ['Dasma', ['Dasmariñas Village, Makati', 'Dasmariñas, Cavite']],
    ['Kalookan', ['North Caloocan, Caloocan', 'South Caloocan, Caloocan']],
    ['Cubao station', [expect.stringMatching(/^MRT-3/), expect.stringMatching(/^LRT-2/)]],
    ['St Lukes', [expect.stringContaining('Global City'), expect.stringContaining('Quezon City')]],
    ['NAIA', [1, 2, 3, 4].map((n) => expect.stringContaining(`Terminal ${n}`))],
    ['airport', [1, 2, 3, 4].map((n) => expect.stringContaining(`Terminal ${n}`))],
  ])('%s offers each thing that it may mean', (typed, meanings) => {
    expect(rows(typed, 5)).toEqual(expect.arrayContaining(meanings));
  });
});

describe('what is too vague to price', () => {
  test.each([
    'Makati',
    'EDSA',
    'Commonwealth',
    'C5',
    'Novaliches',
    'Baguio',
    'Alabang Town Center',
  ])('%s opens the pin step', (typed) => expect(search(typed)[0].needsPin).toBe(true));

  test.each(['Megamall', 'Greenbelt', 'BGC', 'MRT Cubao', 'Abreeza'])(
    '%s is priced directly',
    (typed) => expect(search(typed)[0].needsPin).toBe(false),
  );

  test('an unknown shop in a known district gives the district, a pin step and the words', () => {
    const { items, note } = gazetteer.search('Mang Ambo vulcanizing Kapitolyo', MAKATI);
    expect(items[0]).toMatchObject({ name: 'Kapitolyo', needsPin: true });
    expect(note).toBe('Mang Ambo vulcanizing Kapitolyo');
  });
});

test('any text gives at most ten places, and leaves no trace on the next search', () => {
  const before = search('sta ana');
  const fragment = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('san', 'st', 'cor', 'near', 'city', 'a', '3'),
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 14 }), (parts) => {
      expect(search(parts.join(' ')).length).toBeLessThanOrEqual(10);
      expect(search('sta ana')).toEqual(before);
    }),
    { seed: 63, numRuns: 300 },
  );
});

describe('words for a position', () => {
  test.each([
    [14.585, 121.0567, 'SM Megamall, Ortigas Center, Mandaluyong'],
    [14.6175, 121.0545, expect.stringMatching(/^Near .*, Cubao, Quezon City$/)],
    [14.66, 121.114, 'Parang, Marikina (14.66000, 121.11400)'],
    [16.41, 120.59, 'Baguio, Benguet (16.41000, 120.59000)'],
    [48.8, 2.3, 'Pinned location (48.80000, 2.30000)'],
  ])('%d, %d', (lat, lng, label) => {
    expect(gazetteer.describe({ lat, lng })).toEqual(label);
  });

  test('a pin is never said to be at a place whose position is unconfirmed', () => {
    expect(gazetteer.describe(search('ATC')[0])).toMatch(/^Near Alabang Town Center/);
  });
});

describe('names on the map', () => {
  const metro = [120.9, 14.35, 121.15, 14.8] as const;
  const names = (zoom) => gazetteer.labelsWithin(metro, zoom).map(({ name }) => name);

  test('towns come before landmarks, and landmarks appear only closer in', () => {
    expect(names(9)).toContain('Makati');
    expect(names(9)).not.toContain('SM Megamall');
    expect(names(13).indexOf('SM Megamall')).toBeGreaterThan(names(13).indexOf('Makati'));
  });

  test('only what is in view is named, up to a limit', () => {
    expect(names(18)).not.toContain('Cebu City');
    expect(names(18)).toHaveLength(200);
  });
});

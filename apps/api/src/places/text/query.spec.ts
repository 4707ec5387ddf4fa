import fc from 'fast-check';
import { MAX_TERMS, parseQuery, termsOf } from './query';

const SEED = { seed: 63, numRuns: 300 };

test.each([
  ['Blk 5 Lot 12 Pembo', 'Pembo', 'Blk 5 Lot 12'],
  ['B5 L12, Ph 2, BF Homes', 'BF Homes', 'B5 L12 Ph 2'],
  ['b5l12 Lagro', 'Lagro', 'b5l12'],
  ['Prk 3 Toril', 'Toril', 'Prk 3'],
  ['Tektite Unit 4B', 'Tektite', 'Unit 4B'],
  ['#12 Maginhawa', 'Maginhawa', '#12'],
  ['5th floor RCBC Plaza', 'RCBC Plaza', '5th floor'],
  ['G/F Glorietta', 'Glorietta', 'G/F'],
  ['6750 Ayala Ave', 'Ayala Ave', '6750'],
  ['tapat ng Megamall', 'Megamall', 'tapat ng Megamall'],
  ['sa likod ng Quiapo Church', 'Quiapo Church', 'sa likod ng Quiapo Church'],
  ['blue gate malapit sa UST', 'UST', 'blue gate malapit sa UST'],
  ['Blk 2 near PITX', 'PITX', 'Blk 2 near PITX'],
  ['atbang sa Carbon', 'Carbon', 'atbang sa Carbon'],
])('%s searches for %s and keeps the rest for the driver', (typed, place, note) => {
  expect(parseQuery(typed)).toMatchObject({ place, note });
});

test.each([
  '168 Mall',
  '5th Avenue',
  '32 Street',
  'NAIA T3',
  'Project 8',
  'Lotus Road',
  'Phaseout',
  'near',
])('%s is all name', (typed) => {
  expect(parseQuery(typed)).toEqual({ place: typed });
});

test.each([
  'Taft cor. Pedro Gil',
  'Taft corner Pedro Gil',
  'kanto ng Taft at Pedro Gil',
  'Taft & Pedro Gil',
])('%s is a junction', (typed) => {
  expect(parseQuery(typed).streets).toEqual(['Taft', 'Pedro Gil']);
});

test('a word that only starts with "cor" is no junction', () => {
  expect(parseQuery('Barangay Cordova').streets).toBeUndefined();
});

test('the end of a pasted address is dropped, but never the whole query', () => {
  const words = (typed) => termsOf(typed).map(({ meanings }) => meanings[0]);
  expect(words('Glorietta, Makati, 1226 Metro Manila, Philippines')).toEqual([
    'glorietta',
    'makati',
  ]);
  expect(words('Metro Manila')).toEqual(['metro', 'manila']);
});

test('a dwelling put before or after a name leaves the name whole', () => {
  const dwelling = fc
    .tuple(
      fc.constantFrom('Blk ', 'Lot ', 'B', 'L', 'Ph ', 'Prk. ', 'Unit ', '#'),
      fc.integer({ min: 1, max: 999 }),
    )
    .map(([part, number]) => `${part}${number}`);
  const place = fc.constantFrom('BF Homes', 'Sta. Ana', 'Project 8', 'Las Piñas');
  fc.assert(
    fc.property(
      fc.array(dwelling, { minLength: 1, maxLength: 3 }),
      place,
      fc.boolean(),
      (parts, name, first) => {
        const note = parts.join(' ');
        const typed = first ? `${note}, ${name}` : `${name} ${note}`;
        expect(parseQuery(typed)).toMatchObject({ place: name, note });
      },
    ),
    SEED,
  );
});

test('any text gives a bounded list of terms, of which one at least must match', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary-ascii', maxLength: 200, size: 'max' }), (typed) => {
      const terms = termsOf(parseQuery(typed).place);
      expect(terms.length).toBeLessThanOrEqual(MAX_TERMS);
      expect(terms.some(({ need }) => need === 'must')).toBe(terms.length > 0);
    }),
    SEED,
  );
});

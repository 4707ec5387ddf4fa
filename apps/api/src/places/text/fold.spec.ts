import fc from 'fast-check';
import { fold, nameKey, repairEncoding } from './fold';

const SEED = { seed: 63, numRuns: 300 };

const name = fc
  .array(
    fc.constantFrom('Parañaque', 'Santo', 'Niño', 'Peña', 'Mapúa', 'Rizal', 'Park', '8', "Luke's"),
    {
      minLength: 1,
      maxLength: 5,
    },
  )
  .map((words) => words.join(' '));

test.each([
  ['Brgy. San Roque', 'Barangay San Roque'],
  ['Baranggay II', 'Bgy 2'],
  ['Barangay V', 'Barangay 5'],
  ['Sta. Ana', 'Santa Ana'],
  ['Cubao Sta.', 'Cubao Station'],
  ['MRT Sta Cubao', 'MRT Station Cubao'],
  ['Sto Nino', 'Santo Niño'],
  ["St. Luke's", 'Saint Lukes'],
  ['Ongpin St.', 'Ongpin Street'],
  ['Gen. Luna Ave Ext', 'General Luna Avenue Extension'],
  ['Pres. Quirino Hi-way', 'President Quirino Highway'],
  ['Mt. Carmel Subd', 'Mount Carmel Subdivision'],
  ['Proj. 8', 'Project 8'],
  ['Q.C.', 'QC'],
  ['J. P. Rizal', 'JP Rizal'],
  ['C5', 'C-5'],
  ['Market2x', 'Market! Market!'],
  ['7-11', '7-Eleven'],
  ['711', 'Seven Eleven'],
  ['Ospital ng Maynila', 'Hosp. Maynila'],
  ['dela Rosa', 'De la Rosa'],
  ['ＭＯＡ', 'moa'],
])('%s folds as %s does', (typed, proper) => {
  expect(fold(typed)).toEqual(fold(proper));
});

test('an initial is not read as a Roman numeral', () => {
  expect(fold('V. Mapa')).toEqual(['v', 'mapa']);
});

test('a name made only of linking words keeps them', () => {
  expect(fold('The')).toEqual(['the']);
});

test('one place has one key, and two places have two', () => {
  expect(nameKey('City of Makati')).toBe(nameKey('Makati City'));
  expect(nameKey('Bagong Pag-asa')).toBe(nameKey('Bagong Pagasa'));
  expect(nameKey('Makati Avenue')).not.toBe(nameKey('Makati'));
});

test('case, composition, spacing and a wrong encoding change nothing', () => {
  fc.assert(
    fc.property(name, (proper) => {
      const misread = Buffer.from(proper, 'utf8').toString('latin1');
      const spaced = ` ${proper.replaceAll(' ', ' ,  ')}. `;
      for (const typed of [proper.toUpperCase(), proper.normalize('NFD'), misread, spaced]) {
        expect(fold(typed)).toEqual(fold(proper));
      }
    }),
    SEED,
  );
});

test('a capital Ñ misread as Windows-1252 is repaired, and sound text is left alone', () => {
  expect(repairEncoding('PARAÃ‘AQUE')).toBe('PARAÑAQUE');
  expect(repairEncoding('São Paulo, Parañaque')).toBe('São Paulo, Parañaque');
});

test('any text folds to words of letters or digits only', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (typed) => {
      for (const word of fold(typed)) expect(word).toMatch(/^[\p{L}\p{N}]+$/u);
    }),
    SEED,
  );
});

test.each(['_', 'constructor', '__proto__'])('%s is no secret spelling of anything', (typed) => {
  expect(fold(typed).join('')).toBe(typed.replaceAll('_', ''));
});

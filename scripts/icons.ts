import { execFileSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import subsetFont from 'subset-font';
import { colours } from '../apps/mobile/theme/colours';

const MOBILE = path.join(__dirname, '../apps/mobile');
const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const asset = (name: string): string => path.join(MOBILE, 'assets', name);

/** A map pin at speed, with a line for each service. It fits Android's round mask. */
const mark = (accent: string): string => `
  <path fill="${colours.onPrimary}" fill-rule="evenodd" d="M58 28a17 17 0 0 1 17 17c0 10-10 21-15.5 27a2 2 0 0 1-3 0C51 66 41 55 41 45a17 17 0 0 1 17-17zm0 10a7 7 0 1 0 0 14 7 7 0 0 0 0-14z"/>
  <path stroke="${accent}" stroke-width="4.5" stroke-linecap="round" d="M27 43h8M25 52h11M33 61h8"/>`;

async function draw(name: string, pixels: number, margin: number, shapes: string): Promise<void> {
  const side = 100 - 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
    viewBox="${margin} ${margin} ${side} ${side}">${shapes}</svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(asset(name));
}

/** Keeps each icon whose name is a whole string anywhere in the app's source. */
async function cutIconFont(): Promise<void> {
  const quoted = execFileSync(
    'git',
    [
      'grep',
      '--untracked',
      '-hoE',
      `['"][a-z][a-z0-9-]*['"]`,
      '--',
      '*.ts',
      '*.tsx',
      ':!*.test.*',
      ':!test',
    ],
    { cwd: MOBILE, encoding: 'utf8' },
  );
  const words = new Set(quoted.split('\n').map((word) => word.slice(1, -1)));
  const all = JSON.parse(
    await readFile(require.resolve(`${VENDOR}/glyphmaps/MaterialIcons.json`), 'utf8'),
  ) as Record<string, number>;
  const used = Object.entries(all).filter(([name]) => words.has(name));
  const font = await readFile(require.resolve(`${VENDOR}/Fonts/MaterialIcons.ttf`));
  const text = String.fromCodePoint(...used.map(([, codePoint]) => codePoint));
  await writeFile(asset('icons.ttf'), await subsetFont(font, text, { targetFormat: 'sfnt' }));
  await writeFile(asset('icons.json'), `${JSON.stringify(Object.fromEntries(used), null, 2)}\n`);
}

const ground = `<rect width="100" height="100" fill="${colours.primary}"/>`;

void Promise.all([
  draw('icon.png', 1024, 10, ground + mark(colours.accent)),
  draw('mark.png', 1024, 0, mark(colours.accent)),
  draw('notification.png', 96, 20, mark(colours.onPrimary)),
  cutIconFont(),
]);

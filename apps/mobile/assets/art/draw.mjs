// Draws the PNG files beside it: node apps/mobile/assets/art/draw.mjs
import { join } from 'node:path';
import sharp from 'sharp';

const INK = '#181B1A';
const AMBER = '#FFC107';
const GLASS = '#BFE3F7';

const wheel = (x, y, r) =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="${INK}"/>
   <circle cx="${x}" cy="${y}" r="${r * 0.5}" fill="#F0F0F0" stroke="none"/>`;

/** Outlined, so that each reads on a grey tile and on a green one. The canvas is 96 by 64. */
const DRAWINGS = {
  motorbike: `
    ${wheel(24, 50, 10)}${wheel(76, 50, 10)}
    <path d="M76 50 68 24" fill="none" stroke-width="3"/>
    <path d="M10 45c0-11 7-17 17-17h14c3 0 4 2 3.5 5l-1 5c-.5 3 1 5 4 5h6c5 0 8-4 8-10l-1-14h8l5 17c-7 2-11 7-11 14H38l-2-5z" fill="${AMBER}"/>
    <path d="M64 46c1-7 6-11 12-11 5 0 9 2 11 7z" fill="#fff"/>
    <path d="M16 28v-3c0-2 2-4 4-4h9c4 0 6 1 13 1 4 0 4 6 0 6z" fill="${INK}"/>
    <path d="M19 37h13" fill="none"/>
    <path d="M61 13H52M60 11l-3-7" fill="none" stroke-width="2.5"/>
    <path d="M59 14c0-3 2-5 5-5h6v10h-6c-3 0-5-2-5-5z" fill="${AMBER}"/>
    <path d="M70 9c5 1 5 9 0 10z" fill="#fff"/>`,
  car: `
    <path d="M4 45v-7c0-4 2-6 6-7l5-1 9-12c2-2 4-3 7-3h23c3 0 5 1 7 3l11 12 13 3c5 1 7 4 7 8v5c0 3-2 5-5 5H9c-3 0-5-3-5-6z" fill="#fff"/>
    <path d="m23 31 6-9c1-1 2-2 4-2h9v11zM47 20h6c2 0 3 1 4 2l8 9H47z" fill="${GLASS}"/>
    <path d="M84 38h8v4h-6zM4 37h6v4H4z" fill="${AMBER}"/>
    <path d="M49 37h5M29 37h5" fill="none"/>
    ${wheel(24, 51, 9)}${wheel(72, 51, 9)}`,
  document: `
    <path d="M28 6h40v34H28z" fill="#fff"/>
    <path d="M36 14h24M36 21h16" fill="none"/>
    <path d="m18 24 30 18 30-18v32c0 2-2 4-4 4H22c-2 0-4-2-4-4z" fill="${AMBER}"/>
    <path d="m18 24 10-7v13zM78 24l-10-7v13z" fill="#E0A100"/>
    <path d="m20 58 21-20M76 58 55 38" fill="none"/>`,
  box: `
    <path d="M20 17 48 5l28 12-28 12z" fill="#F6D7A7"/>
    <path d="m20 17 28 12v32L20 48z" fill="#E9BA76"/>
    <path d="M76 17 48 29v32l28-13z" fill="#D59F53"/>
    <path d="m30 21.3 28-12 8 3.4-28 12V35l-8-3.5z" fill="#fff"/>
    <path d="m61 48 9-4" fill="none"/>`,
  food: `
    <path d="M36 13c-3-3 3-5 0-9M48 11c-3-3 3-5 0-8M60 13c-3-3 3-5 0-9" fill="none"/>
    <path d="M24 34c0-6 4-9 8-9 2-5 7-7 12-6 5-2 10 1 12 6v9z" fill="#fff"/>
    <path d="M46 34c0-8 6-13 13-13s13 5 13 13z" fill="${AMBER}"/>
    <path d="M39 34c0-5 4-8 10-8 3 2 4 5 3 8z" fill="#4CAF50"/>
    <path d="M36 55h24v5H36z" fill="#fff"/>
    <path d="M17 34h62c0 13-10 22-21 22H38c-11 0-21-9-21-22z" fill="#FF5722"/>
    <path d="M27 41c2 4 5 7 10 8" fill="none" stroke="#fff"/>`,
};

for (const [name, shapes] of Object.entries(DRAWINGS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="288" height="192" viewBox="0 0 96 64"
    stroke="${INK}" stroke-width="2" stroke-linejoin="round" stroke-linecap="round">${shapes}</svg>`;
  const width = ['motorbike', 'car'].includes(name) ? 288 : 192;
  await sharp(Buffer.from(svg))
    .resize(width, 192)
    .png({ palette: true })
    .toFile(join(import.meta.dirname, `${name}.png`));
}

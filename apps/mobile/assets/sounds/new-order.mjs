// Writes new-order.wav, three rising bell notes: node new-order.mjs
import { writeFileSync } from 'node:fs';

const RATE = 16_000;
const SECONDS = 1.2;
const NOTES = [
  { hertz: 784, startS: 0 },
  { hertz: 1047, startS: 0.16 },
  { hertz: 1319, startS: 0.32 },
];

function bell({ hertz, startS }, timeS) {
  const age = timeS - startS;
  if (age < 0) return 0;
  const phase = 2 * Math.PI * hertz * age;
  const attack = Math.min(1, age / 0.005);
  return attack * Math.exp(-5.5 * age) * (Math.sin(phase) + 0.3 * Math.sin(2 * phase));
}

const samples = Int16Array.from({ length: RATE * SECONDS }, (_, index) =>
  NOTES.reduce((sum, note) => sum + 17_000 * bell(note, index / RATE), 0),
);

const u16 = (...values) => new Uint8Array(Uint16Array.from(values).buffer);
const u32 = (...values) => new Uint8Array(Uint32Array.from(values).buffer);
const chunk = (name, ...parts) => {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), u32(body.length), body]);
};

const monoPcm16 = chunk('fmt ', u16(1, 1), u32(RATE, RATE * 2), u16(2, 16));
writeFileSync(
  new URL('new-order.wav', import.meta.url),
  chunk('RIFF', Buffer.from('WAVE'), monoPcm16, chunk('data', new Uint8Array(samples.buffer))),
);

// Makes the app's chime in apps/mobile/assets: `npx tsx dev/brand/make-chime.ts`.
import { writeFileSync } from 'node:fs';

const RATE = 16_000;
const SECONDS = 1;

/** Three rising bell notes, high enough for a phone's speaker to carry over engines. */
const notes = [
  { hertz: 1175, from: 0 },
  { hertz: 1568, from: 0.14 },
  { hertz: 1976, from: 0.28 },
];

function bell(hertz: number, age: number) {
  if (age < 0) return 0;
  const turn = 2 * Math.PI * hertz * age;
  return Math.min(1, age / 0.004) * Math.exp(-5 * age) * (Math.sin(turn) + 0.35 * Math.sin(2 * turn));
}

const wave = Array.from({ length: RATE * SECONDS }, (_, index) => {
  const time = index / RATE;
  const fade = Math.min(1, (SECONDS - time) / 0.1);
  return fade * notes.reduce((sum, { hertz, from }) => sum + bell(hertz, time - from), 0);
});
const peak = Math.max(...wave.map(Math.abs));
const samples = Buffer.from(Int16Array.from(wave, (level) => (level / peak) * 31_000).buffer);

const shorts = (...values: number[]) => Buffer.from(Uint16Array.from(values).buffer);
const longs = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);

function chunk(name: string, ...parts: Buffer[]) {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), longs(body.length), body]);
}

/** Uncompressed, one channel, 16 bits. */
const format = chunk('fmt ', shorts(1, 1), longs(RATE, RATE * 2), shorts(2, 16));
writeFileSync(
  'apps/mobile/assets/chime.wav',
  chunk('RIFF', Buffer.from('WAVE'), format, chunk('data', samples)),
);

import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

const RATE = 22_050;
/** A wave that starts or stops at once clicks. */
const FADE_SECONDS = 0.006;

interface Note {
  hertz: number;
  start: number;
  seconds: number;
  volume: number;
  /** How fast it dies away, per second; 0 holds it. */
  decay: number;
}

const SOUNDS: Record<string, Note[]> = {
  classic: [{ hertz: 2350, start: 0, seconds: 0.1, volume: 0.5, decay: 0 }],
  soft: [
    { hertz: 784, start: 0, seconds: 0.18, volume: 0.55, decay: 22 },
    { hertz: 1568, start: 0, seconds: 0.18, volume: 0.12, decay: 40 },
  ],
  chime: [
    { hertz: 1319, start: 0, seconds: 0.3, volume: 0.42, decay: 14 },
    { hertz: 1976, start: 0.085, seconds: 0.33, volume: 0.42, decay: 12 },
    { hertz: 3952, start: 0.085, seconds: 0.2, volume: 0.07, decay: 24 },
  ],
};

function level({ hertz, start, seconds, volume, decay }: Note, time: number): number {
  const age = time - start;
  const fade = Math.max(0, Math.min(1, age / FADE_SECONDS, (seconds - age) / FADE_SECONDS));
  return volume * fade * Math.exp(-decay * age) * Math.sin(2 * Math.PI * hertz * age);
}

/** Mono, 16-bit PCM. */
function wav(notes: Note[]): Buffer {
  const count = Math.ceil(RATE * Math.max(...notes.map((note) => note.start + note.seconds)));
  const file = Buffer.alloc(44 + count * 2);
  file.write('RIFF');
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // size of this chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // channels
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(RATE * 2, 28); // bytes a second
  file.writeUInt16LE(2, 32); // bytes a sample
  file.writeUInt16LE(16, 34); // bits a sample
  file.write('data', 36);
  file.writeUInt32LE(count * 2, 40);
  for (let index = 0; index < count; index++) {
    const sample = notes.reduce((sum, note) => sum + level(note, index / RATE), 0);
    file.writeInt16LE(Math.round(sample * 0x7fff), 44 + index * 2);
  }
  return file;
}

for (const [name, notes] of Object.entries(SOUNDS)) {
  writeFileSync(join(__dirname, '../assets/sounds', `${name}.wav`), wav(notes));
}

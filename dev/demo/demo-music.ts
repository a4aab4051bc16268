const SAMPLE_RATE = 22_050;
const NOTE_SECONDS = 0.3;
const RING_SECONDS = 2;

/** Chords as MIDI note numbers. Each is played as an arpeggio in the order of `ARPEGGIO`. */
const CHORDS = [
  [48, 60, 64, 67, 74],
  [45, 57, 64, 69, 72],
  [41, 57, 60, 65, 76],
  [43, 59, 62, 67, 74],
  [40, 59, 64, 67, 79],
  [41, 60, 65, 69, 77],
  [43, 60, 62, 67, 74],
  [48, 55, 64, 67, 72],
];
const ARPEGGIO = [0, 1, 2, 3, 4, 3, 2, 1];

/** Adds a plucked note: a sine and its octave, with a short attack and an exponential decay. */
function addNote(samples: Float32Array, noteNumber: number, startSeconds: number): void {
  const frequency = 440 * 2 ** ((noteNumber - 69) / 12);
  const startIndex = Math.round(startSeconds * SAMPLE_RATE);
  const noteSamples = samples.subarray(startIndex, startIndex + RING_SECONDS * SAMPLE_RATE);
  noteSamples.forEach((sample, index) => {
    const seconds = index / SAMPLE_RATE;
    const phase = 2 * Math.PI * frequency * seconds;
    const envelope = Math.min(1, seconds * 200) * Math.exp(-3 * seconds);
    noteSamples[index] = sample + 0.2 * envelope * (Math.sin(phase) + 0.3 * Math.sin(2 * phase));
  });
}

/** Encodes `samples` as a WAV file of one channel with 16-bit PCM. */
function encodeWav(samples: Float32Array): Buffer {
  const data = Buffer.from(Int16Array.from(samples, sample => sample * 0x7fff).buffer);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk.
  header.writeUInt16LE(1, 20); // PCM.
  header.writeUInt16LE(1, 22); // Channels.
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(2 * SAMPLE_RATE, 28); // Bytes per second.
  header.writeUInt16LE(2, 32); // Bytes per frame.
  header.writeUInt16LE(16, 34); // Bits per sample.
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

/** Returns a WAV file of about 20 seconds. */
export function renderDemoMusic(): Buffer {
  const noteNumbers = CHORDS.flatMap(chord => ARPEGGIO.flatMap(index => chord[index] ?? []));
  const durationSeconds = noteNumbers.length * NOTE_SECONDS + RING_SECONDS;
  const samples = new Float32Array(Math.round(durationSeconds * SAMPLE_RATE));
  noteNumbers.forEach((noteNumber, index) => addNote(samples, noteNumber, index * NOTE_SECONDS));
  return encodeWav(samples);
}

import { WaveFile } from "wavefile";
import { TICK_FREQUENCIES_HZ, TICK_PANS } from "@/services/device/tick-steps";

const SAMPLE_RATE_HZ = 24_000;
const MAX_SAMPLE_VALUE = 32_767;

/** A tick ends well inside the shortest tick interval of 150 ms. */
const TICK = { durationS: 0.1, attackS: 0.002, peak: 0.8 } as const;

/**
 * A struck wooden bar. The fast-decaying overtones give a sharp onset, which the ear locates better
 * than a pure tone and which carries over the noise of a shop.
 */
const TICK_PARTIALS = [
  { ratio: 1, gain: 0.68, decayS: 0.028 },
  { ratio: 2, gain: 0.14, decayS: 0.016 },
  { ratio: 4, gain: 0.18, decayS: 0.007 },
];

/** Every partial completes a whole number of cycles in `durationS`, so the loop has no click. */
const TONE = { durationS: 2, frequencyHz: 784, peak: 0.4 } as const;

const TONE_PARTIALS = [
  { ratio: 0.5, gain: 0.25 },
  { ratio: 1, gain: 0.67 },
  { ratio: 2, gain: 0.08 },
];

function getSine(frequencyHz: number, timeS: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * timeS);
}

function sampleSignal(durationS: number, getValue: (timeS: number) => number): number[] {
  return Array.from({ length: Math.round(durationS * SAMPLE_RATE_HZ) }, (_, index) =>
    Math.round(getValue(index / SAMPLE_RATE_HZ) * MAX_SAMPLE_VALUE),
  );
}

function getTickValue(frequencyHz: number, timeS: number): number {
  const attack = Math.min(1, timeS / TICK.attackS);
  const release = Math.cos((Math.PI / 2) * (timeS / TICK.durationS));
  let value = 0;
  for (const { ratio, gain, decayS } of TICK_PARTIALS) {
    value += gain * Math.exp(-timeS / decayS) * getSine(frequencyHz * ratio, timeS);
  }
  return TICK.peak * attack * release * value;
}

/** Returns the left and right channel. Constant-power panning keeps all positions equally loud. */
function createTickChannels(pan: number, frequencyHz: number): number[][] {
  const angle = ((pan + 1) * Math.PI) / 4;
  return [Math.cos(angle), Math.sin(angle)].map((gain) =>
    sampleSignal(TICK.durationS, (timeS) => gain * getTickValue(frequencyHz, timeS)),
  );
}

function getToneValue(timeS: number): number {
  let value = 0;
  for (const { ratio, gain } of TONE_PARTIALS)
    value += gain * getSine(TONE.frequencyHz * ratio, timeS);
  return TONE.peak * value;
}

function encodeWav(channels: number[][]): Uint8Array {
  const wav = new WaveFile();
  wav.fromScratch(channels.length, SAMPLE_RATE_HZ, "16", channels);
  return wav.toBuffer();
}

/** Returns the content of every cue's WAV file by file name. */
export function createCueFiles(): Map<string, Uint8Array> {
  const files = new Map([["tone.wav", encodeWav([sampleSignal(TONE.durationS, getToneValue)])]]);
  for (const [panIndex, pan] of TICK_PANS.entries()) {
    for (const [pitchIndex, frequencyHz] of TICK_FREQUENCIES_HZ.entries()) {
      const fileName = `tick-pan${panIndex}-pitch${pitchIndex}.wav`;
      files.set(fileName, encodeWav(createTickChannels(pan, frequencyHz)));
    }
  }
  return files;
}

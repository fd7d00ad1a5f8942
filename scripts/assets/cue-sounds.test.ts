import { readFileSync } from "node:fs";
import path from "node:path";
import { describe, expect, it } from "vitest";
import { WaveFile } from "wavefile";
import { createCueFiles } from "./cue-sounds";

const files = createCueFiles();

function readSamples(fileName) {
  return new WaveFile(files.get(fileName)).getSamples();
}

function getEnergy(samples) {
  return samples.reduce((sum, sample) => sum + sample * sample, 0);
}

function getRightToLeftDb(panIndex) {
  const [left, right] = readSamples(`tick-pan${panIndex}-pitch2.wav`);
  return 10 * Math.log10(getEnergy(right) / getEnergy(left));
}

function countZeroCrossings(samples) {
  return samples.filter((sample, index) => sample > 0 && samples[index - 1] <= 0).length;
}

describe("cue sounds", () => {
  it("match the committed files", () => {
    for (const [fileName, content] of files) {
      const committed = readFileSync(path.join(__dirname, "../../assets/sounds", fileName));
      expect(committed.equals(content), fileName).toBe(true);
    }
  });

  it("balance the centre tick", () => {
    expect(getRightToLeftDb(3)).toBeCloseTo(0);
  });

  it.each([1, 2, 3, 4, 5, 6])("put pan step %i over 5 dB right of the step before", (panIndex) => {
    expect(getRightToLeftDb(panIndex) - getRightToLeftDb(panIndex - 1)).toBeGreaterThan(5);
  });

  it.each([1, 2, 3, 4])("make pitch step %i higher than the step before", (pitchIndex) => {
    const [lower] = readSamples(`tick-pan3-pitch${pitchIndex - 1}.wav`);
    const [higher] = readSamples(`tick-pan3-pitch${pitchIndex}.wav`);
    expect(countZeroCrossings(higher)).toBeGreaterThan(1.15 * countZeroCrossings(lower));
  });

  it("start and end a tick in silence", () => {
    const [left] = readSamples("tick-pan0-pitch4.wav");
    expect(left[0]).toBe(0);
    expect(Math.abs(left.at(-1))).toBeLessThan(5);
  });

  it("continue the tone's waveform across the loop point", () => {
    const samples = readSamples("tone.wav");
    // A sum of sines is antisymmetric around the start of each period.
    expect([samples.at(-2), samples.at(-1), samples[0]]).toEqual([-samples[2], -samples[1], 0]);
  });
});

import path from "node:path";
import { createAudioPlayer } from "expo-audio";
import { beforeEach, expect, it, vi } from "vitest";
import { createFakeClock, flushMicrotasks } from "../../../dev/fakes/fake-clock";
import { createCuePlayer, PRELOAD_DELAY_MS } from "./cue-player";

vi.mock("expo-audio", () => ({ createAudioPlayer: vi.fn() }));

let nativePlayers, heardFiles, isSessionBlocked, clock, cuePlayer;

/** Like the native players, it is silent at the end of its file until it is rewound. */
function createNativePlayer(initialSource, options) {
  let source = initialSource;
  let isAtEnd = false;
  let statusListener;
  const player = {
    options,
    playing: false,
    addListener: (_eventName, listener) => (statusListener = listener),
    async seekTo() {
      await Promise.resolve();
      isAtEnd = false;
    },
    replace(nextSource) {
      source = nextSource;
      isAtEnd = false;
    },
    play() {
      if (isSessionBlocked) throw new Error("Session activation failed.");
      if (!isAtEnd) heardFiles.push(path.basename(source));
      isAtEnd = !player.loop;
      player.playing = !isAtEnd;
      statusListener?.({ playing: player.playing });
    },
    pause: () => (player.playing = false),
  };
  nativePlayers.push(player);
  return player;
}

function getTonePlayer() {
  return nativePlayers.find((player) => player.loop);
}

async function playTick(pan, pitch) {
  cuePlayer.playTick({ pan, pitch });
  await flushMicrotasks();
}

beforeEach(() => {
  nativePlayers = [];
  heardFiles = [];
  isSessionBlocked = false;
  clock = createFakeClock();
  createAudioPlayer.mockImplementation(createNativePlayer);
  cuePlayer = createCuePlayer({ clock });
});

it("loads its players after start-up, before any cue", async () => {
  expect(nativePlayers).toHaveLength(0);
  await clock.advance(PRELOAD_DELAY_MS);
  expect(nativePlayers).toHaveLength(8);
});

it("keeps the audio session active on every player", async () => {
  await clock.advance(PRELOAD_DELAY_MS);
  for (const { options } of nativePlayers) expect(options.keepAudioSessionActive).toBe(true);
});

it("plays the file of every pan and pitch step on eight players", async () => {
  const expectedFiles = [];
  for (const [panIndex, pan] of [-1, -0.5, -0.2, 0, 0.2, 0.5, 1].entries()) {
    for (const [pitchIndex, pitch] of [0, 0.25, 0.5, 0.75, 1].entries()) {
      await playTick(pan, pitch);
      expectedFiles.push(`tick-pan${panIndex}-pitch${pitchIndex}.wav`);
    }
  }
  await clock.advance(PRELOAD_DELAY_MS);
  expect(heardFiles).toEqual(expectedFiles);
  expect(nativePlayers).toHaveLength(8);
});

it("rewinds a tick to repeat it", async () => {
  await playTick(0, 1);
  await playTick(0, 1);
  expect(heardFiles).toEqual(["tick-pan3-pitch4.wav", "tick-pan3-pitch4.wav"]);
});

it("changes the volume of the looping tone", () => {
  cuePlayer.startTone(0.8);
  cuePlayer.startTone(0.2);
  expect(getTonePlayer()).toMatchObject({ playing: true, volume: 0.2 });
});

it("stops the tone", () => {
  cuePlayer.startTone(0.8);
  cuePlayer.stopTone();
  expect(getTonePlayer().playing).toBe(false);
});

it("keeps a stopped tone off when the library resumes it in the foreground", () => {
  cuePlayer.startTone(0.8);
  cuePlayer.stopTone();
  getTonePlayer().play();
  expect(getTonePlayer()).toMatchObject({ playing: false, volume: 0 });
});

it("logs cues that fail during a call, and plays again after it", async () => {
  const warn = vi.spyOn(console, "warn").mockImplementation(() => {});
  isSessionBlocked = true;
  cuePlayer.startTone(0.8);
  await playTick(0, 1);
  isSessionBlocked = false;
  await playTick(0, 1);
  expect(warn).toHaveBeenCalledTimes(2);
  expect(heardFiles).toEqual(["tick-pan3-pitch4.wav"]);
});

import { createAudioPlayer, type AudioPlayer } from "expo-audio";
import type { Clock } from "@/time/clock";
import type { CuePlayer, TickCue } from "../services";
import { TICK_SOURCES, TONE_SOURCE } from "./cue-sources";
import { createErrorLogger } from "./error-logger";
import { getTickSteps, TICK_PANS } from "./tick-steps";

/** Creating a player blocks the JavaScript thread on Android, so it waits for the first screen. */
export const PRELOAD_DELAY_MS = 500;

/** Otherwise iOS deactivates the audio session after each tick, which fades speech. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

const logPlaybackError = createErrorLogger("Cue playback");

interface TickChannel {
  player: AudioPlayer;
  source: number;
}

function getTickSource(cue: TickCue): number {
  const { panIndex, pitchIndex } = getTickSteps(cue);
  return TICK_SOURCES[panIndex][pitchIndex];
}

/**
 * Android shares a few dozen audio tracks between all apps, so there is one player per pan step,
 * not one per file. It starts with the pitch of a code at the camera's height, the usual case.
 */
function createTickChannel(pan: number): TickChannel {
  const source = getTickSource({ pan, pitch: 1 - Math.abs(pan) });
  return { player: createAudioPlayer(source, PLAYER_OPTIONS), source };
}

export function createCuePlayer({ clock }: { clock: Clock }): CuePlayer {
  let players: { tickChannels: TickChannel[]; tonePlayer: AudioPlayer } | null = null;
  let isToneOn = false;

  function createTonePlayer(): AudioPlayer {
    const player = createAudioPlayer(TONE_SOURCE, PLAYER_OPTIONS);
    player.loop = true;
    // expo-audio resumes what it paused for the background or a call, even after `pause()`.
    player.addListener("playbackStatusUpdate", ({ playing }) => {
      if (playing && !isToneOn) player.pause();
    });
    return player;
  }

  function loadPlayers() {
    players ??= { tickChannels: TICK_PANS.map(createTickChannel), tonePlayer: createTonePlayer() };
    return players;
  }

  async function playTick(cue: TickCue): Promise<void> {
    const channel = loadPlayers().tickChannels[getTickSteps(cue).panIndex];
    const source = getTickSource(cue);
    if (source === channel.source) {
      // A finished player stays at its end. The zeros are iOS's seek tolerances.
      await channel.player.seekTo(0, 0, 0);
    } else {
      channel.player.replace(source);
      channel.source = source;
    }
    channel.player.play();
  }

  clock.setTimer(loadPlayers, PRELOAD_DELAY_MS);

  return {
    playTick: (cue) => void playTick(cue).catch(logPlaybackError),
    startTone(volume) {
      isToneOn = true;
      try {
        const { tonePlayer } = loadPlayers();
        tonePlayer.volume = volume;
        tonePlayer.play();
      } catch (error) {
        // iOS throws while a call holds the audio session.
        logPlaybackError(error);
      }
    },
    stopTone() {
      isToneOn = false;
      if (!players) return;
      // Keeps an automatic resume silent until the status listener pauses it.
      players.tonePlayer.volume = 0;
      players.tonePlayer.pause();
    },
  };
}

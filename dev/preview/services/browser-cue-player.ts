import { getTickSteps, TICK_FREQUENCIES_HZ, TICK_PANS } from "@/services/device/tick-steps";
import type { CuePlayer } from "@/services/services";
import { previewClock } from "../preview-clock";
import { appendToLog, conditionsStore, outputStore } from "../preview-store";

const TICK_DURATION_S = 0.05;
const TICK_GAIN = 0.4;
const TONE_FREQUENCY_HZ = 784;
const TONE_GAIN = 0.15;

/** Synthesises the cues with Web Audio, in the phone's pan and pitch steps, and records them. */
export function createBrowserCuePlayer(): CuePlayer {
  let sharedContext: AudioContext | null = null;
  let tone: OscillatorNode | null = null;

  /** Null while muted, and before the first click or key press, which browsers require for audio. */
  function getAudioContext(): AudioContext | null {
    if (!conditionsStore.getState().isSoundOn || !navigator.userActivation.hasBeenActive) {
      return null;
    }
    sharedContext ??= new AudioContext();
    return sharedContext;
  }

  function setTone(toneVolume: number | null): void {
    outputStore.setState({ toneVolume });
    tone?.stop();
    tone = null;
    const context = getAudioContext();
    if (toneVolume === null || !context) return;
    tone = new OscillatorNode(context, { frequency: TONE_FREQUENCY_HZ });
    tone
      .connect(new GainNode(context, { gain: toneVolume * TONE_GAIN }))
      .connect(context.destination);
    tone.start();
  }

  conditionsStore.subscribe(({ isSoundOn }, previous) => {
    if (isSoundOn !== previous.isSoundOn) setTone(outputStore.getState().toneVolume);
  });

  return {
    playTick(cue) {
      outputStore.setState(({ ticks }) => ({
        ticks: appendToLog(ticks, { ...cue, elapsedMs: previewClock.getElapsedMs() }),
      }));
      const context = getAudioContext();
      if (!context) return;
      const { panIndex, pitchIndex } = getTickSteps(cue);
      const endTime = context.currentTime + TICK_DURATION_S;
      const frequency = TICK_FREQUENCIES_HZ[pitchIndex];
      const oscillator = new OscillatorNode(context, { frequency });
      const envelope = new GainNode(context);
      envelope.gain.setValueAtTime(TICK_GAIN, context.currentTime);
      envelope.gain.linearRampToValueAtTime(0, endTime);
      oscillator
        .connect(envelope)
        .connect(new StereoPannerNode(context, { pan: TICK_PANS[panIndex] }))
        .connect(context.destination);
      oscillator.start();
      oscillator.stop(endTime);
    },
    startTone: setTone,
    stopTone: () => setTone(null),
  };
}

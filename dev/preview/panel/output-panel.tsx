import { useStore } from "zustand";
import type { Output, TranscriptEntry } from "../output";
import { conditionsStore, outputStore, setConditions } from "../preview-store";
import { CheckboxField, FieldGroup } from "./fields";

const CHANNEL_NAMES: Record<TranscriptEntry["channel"], string> = {
  speech: "Speech",
  screenReader: "Screen reader",
  focus: "Focus",
  system: "System",
};

const SHOWN_HAPTIC_COUNT = 3;

function describeLastTick(ticks: Output["ticks"]): string {
  const [lastTick, previousTick] = ticks.slice(-2).reverse();
  if (!lastTick || !previousTick) return "None yet";
  const intervalMs = Math.round(lastTick.elapsedMs - previousTick.elapsedMs);
  return `pan ${lastTick.pan.toFixed(2)}, pitch ${lastTick.pitch.toFixed(2)}, ${intervalMs} ms`;
}

function Reading({ label, value }: { label: string; value: string }) {
  return (
    <div className="field">
      <span>{label}</span>
      <span className="reading">{value}</span>
    </div>
  );
}

function CueReadings() {
  const { ticks, haptics, toneVolume, isTorchOn, isKeptAwake } = useStore(outputStore);
  const isSoundOn = useStore(conditionsStore, (conditions) => conditions.isSoundOn);
  const lastTick = ticks.at(-1);
  const impacts = haptics.slice(-SHOWN_HAPTIC_COUNT).map(({ impact }) => impact);
  return (
    <FieldGroup title="Cues">
      <CheckboxField
        label="Play sound and speech"
        value={isSoundOn}
        onChange={(value) => setConditions({ isSoundOn: value })}
      />
      <div className="cue-meter" aria-hidden>
        {lastTick && (
          <span
            key={lastTick.elapsedMs}
            className="cue-dot"
            style={{ left: `${50 + lastTick.pan * 45}%`, top: `${85 - lastTick.pitch * 70}%` }}
          />
        )}
      </div>
      <Reading label="Last tick" value={describeLastTick(ticks)} />
      <Reading label="Steady tone" value={toneVolume === null ? "Off" : `Volume ${toneVolume}`} />
      <div className="haptic-row" key={haptics.at(-1)?.elapsedMs}>
        <Reading label="Last haptics" value={impacts.join(", ") || "None yet"} />
      </div>
      <Reading label="Torch" value={isTorchOn ? "On" : "Off"} />
      <Reading label="Screen kept awake" value={isKeptAwake ? "Yes" : "No"} />
    </FieldGroup>
  );
}

function Transcript() {
  const transcript = useStore(outputStore, (output) => output.transcript);
  return (
    <section>
      <h2>Spoken, newest first</h2>
      <ol className="panel-card transcript" aria-label="Transcript">
        {transcript.length === 0 && <li>Nothing yet</li>}
        {[...transcript].reverse().map(({ id, channel, text, language }) => (
          <li key={id}>
            <small>{[CHANNEL_NAMES[channel], language].filter(Boolean).join(" · ")}</small>
            <span lang={language}>{text}</span>
          </li>
        ))}
      </ol>
    </section>
  );
}

export function OutputPanel() {
  return (
    <aside className="panel output-panel" aria-label="Preview output">
      <Transcript />
      <CueReadings />
    </aside>
  );
}

import { useState } from "react";
import { useStore } from "zustand";
import type { Conditions } from "../conditions";
import { getKeys } from "../get-keys";
import { conditionsStore, setConditions } from "../preview-store";
import { bindCondition } from "./bind-condition";
import { CheckboxField, FieldGroup, SelectField, SliderField } from "./fields";
import { SCENARIO_BASE_CONDITIONS, SCENARIOS } from "./scenarios";
import { ShelfControls } from "./shelf-controls";

const RESPONSE_OPTIONS: Record<NonNullable<Conditions["errorKind"]> | "product", string> = {
  product: "The product",
  network: "Offline",
  timeout: "Timeout",
  not_found: "Not found (404)",
  server_error: "Server error (500)",
  web_page: "Captive portal page",
  malformed: "Truncated body",
  no_product: "No product data",
  missing_name: "Product without a name",
  wrong_product: "Another product",
  too_large: "Too large",
  too_many_requests: "Too many redirects",
  unsafe_url: "Unsafe redirect",
};

const LOCALE_OPTIONS: Record<string, string> = {
  "en-GB": "English",
  "fr-FR": "French",
  "de-AT": "German (Austria)",
  "it-IT": "Italian",
  "es-ES": "Spanish",
  "nl-BE": "Dutch (Belgium)",
  "pt-BR": "Portuguese (Brazil)",
  "sv-SE": "Swedish (not supported)",
};

function ScenarioControls() {
  const [instructions, setInstructions] = useState(SCENARIOS.find.instructions);
  return (
    <section>
      <h2>Scenarios</h2>
      <div className="scenario-buttons">
        {getKeys(SCENARIOS).map((key) => (
          <button
            key={key}
            type="button"
            onClick={() => {
              setConditions({ ...SCENARIO_BASE_CONDITIONS, ...SCENARIOS[key].conditions });
              setInstructions(SCENARIOS[key].instructions);
            }}
          >
            {SCENARIOS[key].title}
          </button>
        ))}
      </div>
      <p className="scenario-instructions" aria-live="polite">
        {instructions}
      </p>
    </section>
  );
}

function CameraControls({ conditions }: { conditions: Conditions }) {
  return (
    <FieldGroup title="Camera">
      <SelectField
        label="Permission"
        options={{ undetermined: "Not asked", granted: "Granted", denied: "Denied" }}
        {...bindCondition(conditions, "permission")}
      />
      <SelectField
        label="When asked"
        options={{ granted: "Allow", denied: "Don't allow" }}
        {...bindCondition(conditions, "permissionAnswer")}
      />
      <SelectField
        label="Device"
        options={{
          working: "Working",
          starting: "Still starting",
          unavailable: "Unavailable",
          crash: "Crash the app once",
        }}
        {...bindCondition(conditions, "cameraStatus")}
      />
      <SelectField
        label="Detector"
        options={{ real: "Real, on the pixels", scripted: "Scripted" }}
        {...bindCondition(conditions, "detector")}
      />
      {conditions.detector === "scripted" && (
        <CheckboxField label="Payloads are read" {...bindCondition(conditions, "isDecoded")} />
      )}
    </FieldGroup>
  );
}

function DataControls({ conditions }: { conditions: Conditions }) {
  return (
    <FieldGroup title="Network and storage">
      <SelectField
        label="Response"
        options={RESPONSE_OPTIONS}
        value={conditions.errorKind ?? "product"}
        onChange={(kind) => setConditions({ errorKind: kind === "product" ? null : kind })}
      />
      <SliderField
        label="Delay"
        min={0}
        max={12_000}
        step={100}
        valueText={`${(conditions.delayMs / 1000).toFixed(1)} s`}
        {...bindCondition(conditions, "delayMs")}
      />
      <CheckboxField label="New pesto recipe" {...bindCondition(conditions, "isRecipeChanged")} />
      <SelectField
        label="Storage"
        options={{
          none: "Working",
          write: "Writes fail",
          read: "Reads fail",
          pending: "No answer",
        }}
        {...bindCondition(conditions, "storageFailure")}
      />
    </FieldGroup>
  );
}

function SystemControls({ conditions }: { conditions: Conditions }) {
  return (
    <FieldGroup title="System">
      <SelectField
        label="Locale"
        options={LOCALE_OPTIONS}
        value={conditions.localeTags[0]}
        onChange={(localeTag) => setConditions({ localeTags: [localeTag] })}
      />
      <SelectField
        label="Appearance"
        options={{ light: "Light", dark: "Dark" }}
        {...bindCondition(conditions, "colorScheme")}
      />
      <SliderField
        label="Font scale"
        min={0.82}
        max={3.57}
        step={0.01}
        valueText={`× ${conditions.fontScale.toFixed(2)}`}
        {...bindCondition(conditions, "fontScale")}
      />
      <CheckboxField label="Bold text" {...bindCondition(conditions, "isBoldTextEnabled")} />
      <CheckboxField
        label="Reduce motion"
        {...bindCondition(conditions, "isReduceMotionEnabled")}
      />
      <CheckboxField
        label="Screen reader"
        {...bindCondition(conditions, "isScreenReaderEnabled")}
      />
      <CheckboxField label="App in the foreground" {...bindCondition(conditions, "isForeground")} />
    </FieldGroup>
  );
}

function resetPreview() {
  localStorage.clear();
  sessionStorage.clear();
  location.assign("/");
}

export function ControlPanel() {
  const conditions = useStore(conditionsStore);
  return (
    <aside className="panel control-panel" aria-label="Preview controls">
      <header>
        <h1>PackVoice preview</h1>
        <button type="button" onClick={resetPreview}>
          Reset to first launch
        </button>
      </header>
      <ScenarioControls />
      <ShelfControls conditions={conditions} />
      <CameraControls conditions={conditions} />
      <DataControls conditions={conditions} />
      <SystemControls conditions={conditions} />
    </aside>
  );
}

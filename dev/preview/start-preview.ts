import { registerApp } from "@/bootstrap/register-app";
import { loadSystemFont } from "./load-system-font";
import { advanceTime } from "./preview-clock";
import { PreviewFrame } from "./preview-frame";
import { conditionsStore, outputStore, setConditions } from "./preview-store";
import { scaleThemeFonts } from "./scale-theme-fonts";
import { createPreviewServices } from "./services/preview-services";

export function startPreview(): void {
  loadSystemFont();
  window.packVoicePreview = { setConditions, advanceTime, getOutput: outputStore.getState };
  registerApp(createPreviewServices(), PreviewFrame);
  scaleThemeFonts(conditionsStore.getState().fontScale);
  conditionsStore.subscribe(({ fontScale }, previous) => {
    if (fontScale !== previous.fontScale) scaleThemeFonts(fontScale);
  });
}

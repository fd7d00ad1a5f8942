import { SAMPLE_LABELS } from "../../dev/samples/sample-catalog";

/** Holds a sample label at reading distance until its product has loaded and been announced. */
export function showLabel(app, labelKey: keyof typeof SAMPLE_LABELS) {
  return app.showCodes([{ label: SAMPLE_LABELS[labelKey], distanceM: 0.4 }], 5000);
}

/** Scans a sample product, opens Details and returns to Scan. */
export async function saveProduct(app, labelKey: keyof typeof SAMPLE_LABELS) {
  await showLabel(app, labelKey);
  await app.press(/^Open /);
  await app.press("Back");
}

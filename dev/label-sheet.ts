import { createLabelSvg } from "@/label-format/label-svg";
import { SAMPLE_LABELS } from "./samples/sample-catalog";
import { createSampleLabel } from "./samples/sample-label";
import type { SampleLabel, SampleProduct } from "./samples/sample-product";

/** Three columns of 62 mm fit both A4 and US Letter inside 10 mm margins. */
const STYLE = `
  @page { margin: 10mm }
  body { width: 186mm; margin: 0 auto; font: 10pt system-ui, sans-serif }
  h1 { margin: 0; font-size: 14pt }
  .ruler { box-sizing: border-box; width: 100mm; height: 3mm; border: 0.3mm solid; border-top: 0 }
  main { display: grid; grid-template-columns: repeat(3, 62mm); margin-top: 4mm }
  figure {
    display: grid; grid-template-rows: 61mm 12mm; place-items: center; margin: 0;
    outline: 0.2mm dashed #bbb; text-align: center; break-inside: avoid;
  }`;

function createFigure([key, sample]: [string, SampleLabel | SampleProduct]): string {
  const name = "translations" in sample ? sample.translations[0].name : key;
  const description = `${sample.markerCategory ?? "plain QR"}, ${sample.widthMm} mm`;
  const svg = createLabelSvg(createSampleLabel(sample));
  return `<figure>${svg}<figcaption><b>${name}</b><br>${description}</figcaption></figure>`;
}

/** Returns an HTML document that prints every sample label at its true size. */
export function createLabelSheet(): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<title>PackVoice sample labels</title>
<style>${STYLE}</style>
<h1>PackVoice sample labels</h1>
<p>Print at 100 %, without fitting to the page. This line must measure 100 mm.</p>
<div class="ruler"></div>
<main>${Object.entries(SAMPLE_LABELS).map(createFigure).join("\n")}</main>
</html>
`;
}

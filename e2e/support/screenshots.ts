import type { Page } from "@playwright/test";
import sharp from "sharp";

/** Consecutive screenshots overlap, so that a line cut by one edge is whole in the next. */
const SCROLL_STEP_FRACTION = 0.88;
/** A virtualised list renders new rows after this delay. */
const LIST_UPDATE_TIME_MS = 60;

const SHEET = { columnCount: 6, rowCount: 2, cellWidth: 320, gap: 12, captionHeight: 36 };
const SHEET_COLOR = "#b8bcc0";

/** Returns a PNG for each screenful of the frontmost scrolling content, from its top. */
export async function captureScreenfuls(page: Page): Promise<Buffer[]> {
  const scrollContainer = await page.evaluateHandle(() => {
    const root = [...document.querySelectorAll(".phone-app, [aria-modal]")].at(-1);
    return [...(root?.querySelectorAll("div") ?? [])].find(
      (element) =>
        element.scrollHeight > element.clientHeight + 1 &&
        ["auto", "scroll"].includes(getComputedStyle(element).overflowY),
    );
  });
  await scrollContainer.evaluate((element) => element?.scroll({ top: 0 }));

  const screenfuls: Buffer[] = [];
  let hasScrolled = true;
  while (hasScrolled) {
    await page.waitForTimeout(LIST_UPDATE_TIME_MS);
    screenfuls.push(await page.screenshot({ animations: "disabled" }));
    hasScrolled = await scrollContainer.evaluate((element, stepFraction) => {
      if (!element) return false;
      const previousTop = element.scrollTop;
      element.scrollTop += element.clientHeight * stepFraction;
      return element.scrollTop > previousTop + 1;
    }, SCROLL_STEP_FRACTION);
  }
  return screenfuls;
}

export interface CaptionedImage {
  /** Without XML markup characters. */
  caption: string;
  png: Buffer;
}

async function createCell({ caption, png }: CaptionedImage): Promise<Buffer> {
  const { cellWidth, captionHeight } = SHEET;
  const captionSvg = `<svg xmlns="http://www.w3.org/2000/svg" width="${cellWidth}" height="${captionHeight}"><text y="${captionHeight - 8}" font-family="sans-serif" font-size="15">${caption}</text></svg>`;
  return sharp(png)
    .resize({ width: cellWidth })
    .extend({ top: captionHeight, background: SHEET_COLOR })
    .composite([{ input: Buffer.from(captionSvg), left: 0, top: 0 }])
    .toBuffer();
}

/** Returns PNGs that show `images`, which have one size, in a grid with their captions. */
export async function createContactSheets(images: readonly CaptionedImage[]): Promise<Buffer[]> {
  const imagesPerSheet = SHEET.columnCount * SHEET.rowCount;
  const sheets: Buffer[] = [];
  for (let start = 0; start < images.length; start += imagesPerSheet) {
    const cells = await Promise.all(images.slice(start, start + imagesPerSheet).map(createCell));
    const join = { across: SHEET.columnCount, shim: SHEET.gap, background: SHEET_COLOR };
    // sharp joins two images or more.
    sheets.push(cells.length === 1 ? cells[0] : await sharp(cells, { join }).png().toBuffer());
  }
  return sheets;
}

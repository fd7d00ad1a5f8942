import { chocolate, crispbread, juice, pasta, pesto, soup, tea, yoghurt } from "./groceries";
import { batteries, detergent, paracetamol, shampoo } from "./non-food";
import { oats } from "./oats";
import { SAMPLE_HOST, type SampleLabel } from "./sample-product";

export const SAMPLE_PRODUCTS = {
  oats,
  chocolate,
  pesto,
  yoghurt,
  pasta,
  soup,
  crispbread,
  juice,
  tea,
  detergent,
  shampoo,
  paracetamol,
  batteries,
};

export type SampleProductKey = keyof typeof SAMPLE_PRODUCTS;

/** The products' labels, and three codes that have no product of their own. */
export const SAMPLE_LABELS = {
  ...SAMPLE_PRODUCTS,
  /** An ordinary QR, which is not an accessible code. */
  website: { payload: "https://www.example.com/offers", markerCategory: null, widthMm: 25 },
  /** An accessible code that the host answers with 404. */
  unlisted: { payload: `https://${SAMPLE_HOST}/aqr/unlisted`, markerCategory: "food", widthMm: 25 },
  /** Another host's code that claims the `codeId` of `oats`. */
  sticker: {
    payload: "https://stickers.example.net/aqr/oats",
    markerCategory: "food",
    widthMm: 25,
  },
} satisfies Record<string, SampleLabel>;

export type SampleLabelKey = keyof typeof SAMPLE_LABELS;

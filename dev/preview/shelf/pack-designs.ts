import type { SampleLabelKey } from "../../samples/sample-catalog";

export type PackShape = "box" | "carton" | "bottle" | "jar" | "tub";
type Emblem = keyof typeof EMBLEM_PATHS;

export interface PackDesign {
  shape: PackShape;
  widthMm: number;
  heightMm: number;
  bodyColor: string;
  /** For the cap, the lower band and the emblem. */
  accentColor: string;
  textColor: string;
  emblem: Emblem;
  title: string;
}

/** SVG path data within a circle of radius 10. */
export const EMBLEM_PATHS = {
  grain:
    "M-.4 10V-3h.8V10zM0-10q3 3.5 0 7q-3-3.5 0-7M0 0q0-5 5.5-5.5Q5 0 0 0M0 0q0-5-5.5-5.5Q-5 0 0 0M0 5.5Q0 .5 5.5 0Q5 5.5 0 5.5M0 5.5Q0 .5-5.5 0Q-5 5.5 0 5.5",
  leaf: "M-7 7Q-9-8 8-8Q9 8-5 6L3-3L-6 8z",
  drop: "M0-9Q7 0 6.5 3.5A6.5 6.2 0 0 1-6.5 3.5Q-7 0 0-9z",
  fruit: "M0-4.5a7 7 0 1 0 .01 0zM0-5q0-5 6-4.5q-1 4.5-6 4.5z",
  squares: "M-7-7h6v6h-6zM1-7h6v6h-6zM-7 1h6v6h-6zM1 1h6v6h-6z",
  cross: "M-2.5-8h5v5.5H8v5H2.5V8h-5V2.5H-8v-5h5.5z",
  bolt: "M2-9L-6 2h5l-1 7L6-2H1z",
} as const;

type DesignRow = [PackShape, number, number, string, string, string, Emblem, string];

function createDesign(row: DesignRow): PackDesign {
  const [shape, widthMm, heightMm, bodyColor, accentColor, textColor, emblem, title] = row;
  return { shape, widthMm, heightMm, bodyColor, accentColor, textColor, emblem, title };
}

// prettier-ignore
export const PACK_DESIGNS: Record<SampleLabelKey, PackDesign> = {
  oats: createDesign(["box", 150, 225, "#f0dfb4", "#b4531f", "#4a2a12", "grain", "Porridge oats"]),
  chocolate: createDesign(["box", 104, 190, "#4d2a1e", "#c9903a", "#fbeed7", "squares", "Hazelnut"]),
  pesto: createDesign(["jar", 92, 168, "#b7cc7a", "#35602b", "#1f3a18", "leaf", "Pesto"]),
  yoghurt: createDesign(["tub", 124, 160, "#eef4f7", "#2f74b0", "#173e63", "drop", "Yoghurt"]),
  pasta: createDesign(["box", 128, 205, "#1f4788", "#e3a92f", "#ffffff", "grain", "Penne"]),
  soup: createDesign(["carton", 100, 195, "#f6e7d2", "#c4372a", "#6d1a12", "fruit", "Soup"]),
  crispbread: createDesign(["box", 156, 170, "#2c6470", "#d8ae62", "#ffffff", "grain", "Knäckebröd"]),
  juice: createDesign(["carton", 100, 245, "#fff1cf", "#e67e17", "#27552a", "fruit", "Orange"]),
  tea: createDesign(["box", 136, 165, "#3b3566", "#a497d6", "#ffffff", "leaf", "Earl Grey"]),
  detergent: createDesign(["bottle", 134, 268, "#7fd0d6", "#15618a", "#0b3750", "drop", "Laundry"]),
  shampoo: createDesign(["bottle", 86, 230, "#f1c9c6", "#8f4560", "#54203a", "leaf", "Shampoo"]),
  paracetamol: createDesign(["box", 112, 150, "#f7f8f6", "#1b8563", "#12382c", "cross", "Paracetamol"]),
  batteries: createDesign(["box", 98, 158, "#25282e", "#e6b91e", "#ffffff", "bolt", "AA × 8"]),
  website: createDesign(["box", 130, 190, "#c93262", "#f3bd4f", "#ffffff", "bolt", "Win a trip"]),
  unlisted: createDesign(["box", 140, 215, "#e9b63b", "#8a4a17", "#3f2208", "squares", "Crackers"]),
  sticker: createDesign(["box", 150, 225, "#d9d4c5", "#6d6a5e", "#2e2c25", "grain", "Oats?"]),
};

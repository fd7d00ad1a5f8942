import { useStore } from "zustand";
import type { SampleLabelKey } from "../../samples/sample-catalog";
import { conditionsStore, setConditions } from "../preview-store";
import { FieldGroup, SelectField, SliderField } from "./fields";

const PACK_OPTIONS: Record<SampleLabelKey | "none", string> = {
  none: "None",
  oats: "Oats (7 languages)",
  chocolate: "Chocolate (allergens)",
  pesto: "Pesto (recipe change)",
  yoghurt: "Yoghurt (use-by passed)",
  pasta: "Pasta (plain GS1 QR)",
  soup: "Soup (unreadable section)",
  crispbread: "Crispbread (Swedish only)",
  juice: "Juice (no allergen data)",
  tea: "Tea (English only)",
  detergent: "Laundry liquid",
  shampoo: "Shampoo",
  paracetamol: "Paracetamol",
  batteries: "Batteries",
  website: "Ordinary website QR",
  unlisted: "Unknown to its host",
  sticker: "Oats from another host",
};

const PACK_FIELD_LABELS = ["Pack", "On its right", "On its left"];

/** Beyond 1, so that the pack can leave the picture. */
const OFFSET_RANGE = { min: -1.5, max: 1.5, step: 0.05 };

function formatOffset(offset: number, negativeName: string, positiveName: string): string {
  if (offset === 0) return "centre";
  return `${Math.abs(offset).toFixed(2)} ${offset < 0 ? negativeName : positiveName}`;
}

export function ShelfControls() {
  const { packs, distanceM, horizontalOffset, verticalOffset, illumination } =
    useStore(conditionsStore);

  function replacePack(index: number, key: SampleLabelKey | "none") {
    const replacement = key === "none" ? [] : [key];
    setConditions({ packs: [...packs.slice(0, index), ...replacement, ...packs.slice(index + 1)] });
  }

  return (
    <FieldGroup title="Shelf">
      {PACK_FIELD_LABELS.slice(0, packs.length + 1).map((label, index) => (
        <SelectField
          key={label}
          label={label}
          options={PACK_OPTIONS}
          value={packs.at(index) ?? "none"}
          onChange={(key) => replacePack(index, key)}
        />
      ))}
      <SliderField
        label="Distance"
        min={0.12}
        max={3}
        step={0.01}
        value={distanceM}
        valueText={`${distanceM.toFixed(2)} m`}
        onChange={(value) => setConditions({ distanceM: value })}
      />
      <SliderField
        label="Left or right"
        {...OFFSET_RANGE}
        value={horizontalOffset}
        valueText={formatOffset(horizontalOffset, "left", "right")}
        onChange={(value) => setConditions({ horizontalOffset: value })}
      />
      <SliderField
        label="Up or down"
        {...OFFSET_RANGE}
        value={verticalOffset}
        valueText={formatOffset(verticalOffset, "up", "down")}
        onChange={(value) => setConditions({ verticalOffset: value })}
      />
      <SliderField
        label="Light"
        min={0}
        max={1}
        step={0.01}
        value={illumination}
        valueText={`${Math.round(illumination * 100)} %`}
        onChange={(value) => setConditions({ illumination: value })}
      />
    </FieldGroup>
  );
}

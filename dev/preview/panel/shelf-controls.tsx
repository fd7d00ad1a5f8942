import type { SampleLabelKey } from "../../samples/sample-catalog";
import type { Conditions } from "../conditions";
import { setConditions } from "../preview-store";
import { bindCondition } from "./bind-condition";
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

export function ShelfControls({ conditions }: { conditions: Conditions }) {
  const { packs, distanceM, horizontalOffset, verticalOffset, illumination } = conditions;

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
        valueText={`${distanceM.toFixed(2)} m`}
        {...bindCondition(conditions, "distanceM")}
      />
      <SliderField
        label="Left or right"
        {...OFFSET_RANGE}
        valueText={formatOffset(horizontalOffset, "left", "right")}
        {...bindCondition(conditions, "horizontalOffset")}
      />
      <SliderField
        label="Up or down"
        {...OFFSET_RANGE}
        valueText={formatOffset(verticalOffset, "up", "down")}
        {...bindCondition(conditions, "verticalOffset")}
      />
      <SliderField
        label="Light"
        min={0}
        max={1}
        step={0.01}
        valueText={`${Math.round(illumination * 100)} %`}
        {...bindCondition(conditions, "illumination")}
      />
    </FieldGroup>
  );
}

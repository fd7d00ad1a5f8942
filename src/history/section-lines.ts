import type { Section } from "@/product/product-info";

/** Returns the non-empty paragraphs of `text`, trimmed. */
export function splitParagraphs(text: string): string[] {
  return text
    .split("\n")
    .map((paragraph) => paragraph.trim())
    .filter((paragraph) => paragraph !== "");
}

export function getSectionLines(section: Section): string[] {
  switch (section.kind) {
    case "text":
      return splitParagraphs(section.body);
    case "list":
      return section.body.flatMap(splitParagraphs);
    case "table":
      return section.body.map(({ label, value }) => `${label}: ${value}`);
  }
}

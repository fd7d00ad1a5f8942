/**
 * Runs in the page. Describes each visible text that is cut off, leaves its control or breaks inside
 * a word, and each control smaller than `minTargetPx`.
 */
export function findLayoutFaults(minTargetPx: number): string[] {
  const CONTROL_SELECTOR =
    "button, a, input, select, textarea, [role=button], [role=link], [role=switch], [role=checkbox], [role=radio], [role=slider]";
  const TOLERANCE_PX = 1;
  /** A run of letters between spaces, hyphens and soft hyphens, with any closing punctuation. */
  const WORD_PATTERN = /(?<=^|[\s\u00ad(„“-])\p{L}+(?=[.,:;?)”“]*(?:$|[\s\u00ad-]))/gu;

  const root = [...document.querySelectorAll(".phone-app, [aria-modal]")].at(-1);
  if (!root) return ["The page has no app"];

  function getRange(node: Node, start: number, end: number): Range {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return range;
  }

  /** One box a word, since a space may hang past the end of a line. Glyphs do not fill their height. */
  function getInkBoxes(node: Text, parent: Element): DOMRect[] {
    const margin = Number.parseFloat(getComputedStyle(parent).fontSize) * 0.15;
    return [...node.data.matchAll(/\S+/g)].map(({ index, 0: word }) => {
      const { x, y, width, height } = getRange(
        node,
        index,
        index + word.length,
      ).getBoundingClientRect();
      return new DOMRect(x, y + margin, width, height - 2 * margin);
    });
  }

  function findOverflow(ink: DOMRect, parent: Element): string | null {
    let canScrollIntoView = false;
    for (let box: Element | null = parent; box; box = box.parentElement) {
      const { display, overflowY } = getComputedStyle(box);
      if (display === "contents" || display === "inline") continue;
      const { left, right, top, bottom } = box.getBoundingClientRect();
      if (ink.left < left - TOLERANCE_PX || ink.right > right + TOLERANCE_PX) {
        return "overflows horizontally";
      }
      canScrollIntoView ||= overflowY === "auto" || overflowY === "scroll";
      const isOutside = ink.top < top - TOLERANCE_PX || ink.bottom > bottom + TOLERANCE_PX;
      if (isOutside && !canScrollIntoView) return "overflows vertically";
      if (box === root) break;
    }
    return null;
  }

  function findBrokenWords(node: Text): string[] {
    function getLineTop(index: number): number | undefined {
      // The first letter after a soft hyphen also has the hyphen's rectangle, on the line above.
      return [...getRange(node, index, index + 1).getClientRects()].at(-1)?.top;
    }
    return [...node.data.matchAll(WORD_PATTERN)]
      .filter(({ index, 0: word }) => getLineTop(index) !== getLineTop(index + word.length - 1))
      .map(([word]) => `"${word}" breaks without a hyphen in "${node.data}"`);
  }

  function findTextFaults(parent: Element): string[] {
    // The text node of a textarea is its default value, which has no layout.
    if (parent instanceof HTMLTextAreaElement) return [];
    return [...parent.childNodes].flatMap((node) => {
      if (!(node instanceof Text) || node.data.trim() === "") return [];
      const overflow = getInkBoxes(node, parent)
        .map((ink) => findOverflow(ink, parent))
        .find(Boolean);
      return findBrokenWords(node).concat(overflow ? `"${node.data}" ${overflow}` : []);
    });
  }

  function findTargetFaults(element: Element): string[] {
    if (!element.matches(CONTROL_SELECTOR)) return [];
    const { width, height } = element.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) >= minTargetPx) return [];
    return [`Target "${element.ariaLabel ?? element.textContent}" is ${width} × ${height}`];
  }

  return [...root.querySelectorAll("*")]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .flatMap((element) => findTextFaults(element).concat(findTargetFaults(element)));
}

import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import { findLayoutFaults } from "./support/layout-faults";

const CASES = [
  {
    html: '<p style="width: 30px">Ingredients</p>',
    expectedFaults: ['"Ingredients" overflows horizontally'],
  },
  {
    html: '<p style="height: 8px; overflow: hidden">Storage</p>',
    expectedFaults: ['"Storage" overflows vertically'],
  },
  {
    html: '<p style="width: 30px; overflow-wrap: anywhere">Warnings</p>',
    expectedFaults: ['"Warnings" breaks without a hyphen in "Warnings"'],
  },
  {
    html: '<button style="width: 80px; height: 44px">Open</button>',
    expectedFaults: ['Target "Open" is 80 × 44'],
  },
  { html: '<p style="height: 8px; overflow: auto">Scrolls</p>', expectedFaults: [] },
  { html: '<p style="width: 60px">Ein&shy;stel&shy;lun&shy;gen</p>', expectedFaults: [] },
];

for (const { html, expectedFaults } of CASES) {
  test(`the layout check finds ${expectedFaults.length} faults in ${html}`, async ({ preview }) => {
    await preview.page.goto("about:blank");
    await preview.page.setContent(`<main class="phone-app">${html}</main>`);
    expect(await preview.page.evaluate(findLayoutFaults, 56)).toEqual(expectedFaults);
  });
}

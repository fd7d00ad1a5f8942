import { expect } from "@playwright/test";
import { APP_STATES } from "./state-catalog";
import { openState } from "./support/app-state";
import { findAxeViolations } from "./support/axe-violations";
import { test } from "./support/fixtures";
import { findLayoutFaults } from "./support/layout-faults";
import { VARIANTS } from "./support/variants";

const MIN_TARGET_PT = 56;

// The other two variants differ from `light` only in colours, which the theme tests check.
for (const variantName of ["light", "german-large"] as const) {
  const variant = VARIANTS[variantName];

  test.describe(variantName, () => {
    for (const state of APP_STATES) {
      test(`${state.name} fits, has large targets and passes axe-core`, async ({ preview }) => {
        const { page } = await openState(preview, state, variant);
        expect.soft(await page.evaluate(findLayoutFaults, MIN_TARGET_PT)).toEqual([]);
        expect(await findAxeViolations(page)).toEqual([]);
      });
    }
  });
}

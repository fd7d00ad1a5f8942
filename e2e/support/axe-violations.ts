import axe from "axe-core";
import type { AppDriver } from "./app-driver";

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/** axe-core yields between rules with timers, which need the paused clock to move. */
const AXE_TIMER_STEP_MS = 5;

/** Runs axe-core's default rules and its 7:1 contrast rule, and describes each violation. */
export async function findAxeViolations({ page, advanceTime }: AppDriver): Promise<string[]> {
  await page.evaluate(axe.source);
  const progress = { isFinished: false };
  const violations = page.evaluate(async () => {
    const results = await window.axe.run({
      rules: { "color-contrast-enhanced": { enabled: true } },
      resultTypes: ["violations"],
    });
    return results.violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
  });

  async function runTimers(): Promise<void> {
    while (!progress.isFinished) await advanceTime(AXE_TIMER_STEP_MS);
  }

  await Promise.all([violations.finally(() => (progress.isFinished = true)), runTimers()]);
  return violations;
}

import type { Conditions } from "../conditions";
import { setConditions } from "../preview-store";

/** Returns the `value` and `onChange` props of the field for one condition. */
export function bindCondition<Key extends keyof Conditions>(conditions: Conditions, key: Key) {
  return {
    value: conditions[key],
    onChange: (value: Conditions[Key]) => setConditions({ [key]: value }),
  };
}

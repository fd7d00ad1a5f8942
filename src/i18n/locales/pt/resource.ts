import { common } from "./common";
import { details } from "./details";
import { history } from "./history";
import { onboarding } from "./onboarding";
import { practice } from "./practice";
import { product } from "./product";
import { recovery } from "./recovery";
import { scan } from "./scan";
import { settings } from "./settings";

export const pt = {
  common,
  details,
  history,
  onboarding,
  practice,
  product,
  recovery,
  scan,
  settings,
};

import "../../scripts/hermes/platform-date-format";

export { formatSamples } from "./format-samples";

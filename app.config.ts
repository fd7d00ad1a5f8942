import "tsx/cjs";
import { parseAppVariant } from "./config/app-identity";
import { createAppConfig } from "./config/create-app-config";

export default createAppConfig(parseAppVariant(process.env.APP_VARIANT));

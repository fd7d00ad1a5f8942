// Expo compiles only this file; the hook compiles the TypeScript modules that it imports.
import "tsx/cjs";
import { parseAppVariant } from "./config/app-identity";
import { createAppConfig } from "./config/create-app-config";

export default createAppConfig(parseAppVariant(process.env.APP_VARIANT));

// Expo compiles only this file; the hook compiles the TypeScript modules that it imports.
import "tsx/cjs";
import { createAppIdentity, parseAppVariant } from "./config/app-identity";

export default createAppIdentity(parseAppVariant(process.env.APP_VARIANT));

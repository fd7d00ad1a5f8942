import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

/** Raises AsyncStorage's limit on Android from 6 MB. The database grows only as it is filled. */
export function withAsyncStorageSize(config: ExpoConfig, sizeMb: number): ExpoConfig {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(sizeMb),
    );
    return modConfig;
  });
}

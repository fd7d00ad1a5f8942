import type { ExpoConfig } from "expo/config";
import { CodeGenerator, withAppDelegate } from "expo/config-plugins";

/**
 * On iOS, expo/fetch uses the shared URL cache and has no option to bypass it. Apple does not
 * document that a request's `no-store` keeps the response off the disk, where it would record a scan
 * even with history turned off.
 */
export function withDisabledUrlCache(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: "    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)",
      tag: "disabled-url-cache",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });
}

import { describe, expect, it } from "vitest";
import { parseAppVariant } from "./config/app-identity";
import { createAppConfig } from "./config/create-app-config";

function getIdentity(variant) {
  const { name, scheme, ios, android } = createAppConfig(variant);
  return { name, scheme, ios: ios.bundleIdentifier, android: android.package };
}

describe("parseAppVariant", () => {
  it.each([undefined, "", "production"])("selects production for %j", (value) => {
    expect(parseAppVariant(value)).toBe("production");
  });

  it("ignores letter case and surrounding spaces", () => {
    expect(parseAppVariant(" Development ")).toBe("development");
  });

  it("names an unknown variant in its error", () => {
    expect(() => parseAppVariant("dev")).toThrow('received "dev"');
  });
});

describe("createAppConfig", () => {
  it("keeps the production identity, which the stores and saved data depend on", () => {
    expect(getIdentity("production")).toEqual({
      name: "PackVoice",
      scheme: "packvoice",
      ios: "org.packvoice.app",
      android: "org.packvoice.app",
    });
  });

  it("gives the development variant an identity that installs beside production", () => {
    expect(getIdentity("development")).toEqual({
      name: "PackVoice Dev",
      scheme: "packvoice-dev",
      ios: "org.packvoice.app.dev",
      android: "org.packvoice.app.dev",
    });
  });

  it("lets the development variant reach Metro on the local network", () => {
    const { infoPlist } = createAppConfig("development").ios;
    expect(infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
  });
});

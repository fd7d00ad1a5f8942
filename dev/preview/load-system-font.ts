import { Asset } from "expo-asset";

/** Supplies Android's system font, so that text has a phone's widths on a computer that lacks it. */
export function loadSystemFont(): void {
  const { uri } = Asset.fromModule(
    require("@fontsource-variable/roboto/files/roboto-latin-wght-normal.woff2"),
  );
  const font = new FontFace("Roboto", `url("${uri}")`, { weight: "100 900" });
  document.fonts.add(font);
  void font.load();
}

import path from "node:path";
import { transformAsync } from "@babel/core";
import { build } from "esbuild";

const PROJECT_ROOT = path.resolve(__dirname, "../..");

/** Syntax that Hermes 0.12 lacks and that esbuild cannot lower. */
const BABEL_PLUGINS = [
  "@babel/plugin-transform-classes",
  "@babel/plugin-transform-block-scoping",
  "@babel/plugin-transform-named-capturing-groups-regex",
  "@babel/plugin-transform-unicode-regex",
];

/** Returns a script that calls the module's export with the global `encodedInput`. */
export async function bundleForHermes(modulePath: string, exportName: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: {
      contents: `
        import "./polyfills";
        import { runEntry } from "./run-entry";
        import { ${exportName} } from ${JSON.stringify(modulePath)};
        runEntry(${exportName}, encodedInput);`,
      resolveDir: __dirname,
    },
    absWorkingDir: PROJECT_ROOT,
    bundle: true,
    write: false,
    format: "iife",
    target: "es2020",
    supported: { "async-await": false, "async-generator": false, "for-await": false },
    logLevel: "silent",
  });
  const transformed = await transformAsync(outputFiles[0].text, {
    cwd: PROJECT_ROOT,
    babelrc: false,
    configFile: false,
    compact: false,
    sourceType: "script",
    plugins: BABEL_PLUGINS,
  });
  if (!transformed?.code) throw new Error(`Babel produced no code for modulePath ${modulePath}`);
  return transformed.code;
}

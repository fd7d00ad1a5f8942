import { readFile } from "node:fs/promises";
import { transformAsync } from "@babel/core";
import { build, type Plugin } from "esbuild";
import { PROJECT_ROOT } from "../support/project-root";

/** Syntax that Hermes 0.12 lacks and that esbuild cannot lower. */
const BABEL_PLUGINS = [
  require.resolve("@babel/plugin-transform-classes"),
  require.resolve("@babel/plugin-transform-block-scoping"),
  require.resolve("@babel/plugin-transform-named-capturing-groups-regex"),
  require.resolve("@babel/plugin-transform-unicode-regex"),
];

/** The locale data of the Intl stand-ins, and the hyphenation patterns. */
const DATA_MODULE_PATTERN =
  /(intl-(number|datetime)format.locale-data|hyphen.patterns).[\w-]+\.js$/;

/** Babel and the optimizer take minutes over these literals, so Hermes gets them as source text. */
const evaluateDataModulesPlugin: Plugin = {
  name: "evaluate-data-modules",
  setup({ onLoad }) {
    onLoad({ filter: DATA_MODULE_PATTERN }, async (module) => {
      const source = JSON.stringify(await readFile(module.path, "utf8"));
      // The patterns are CommonJS modules, and the locale data are scripts without exports.
      return { contents: `Function("module", ${source})(typeof module === "object" && module);` };
    });
  },
};

/** Returns a script that calls the module's export with the global `encodedInput`. */
export async function bundleForHermes(modulePath: string, exportName: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: {
      contents: `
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
    define: { "process.env.NODE_ENV": '"production"' },
    plugins: [evaluateDataModulesPlugin],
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

// Fails if an exported bundle holds a module from dev/ or from the tests.
const assert = require("node:assert/strict");
const { readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");

const exportDirectory = process.argv[2];

for (const platform of ["ios", "android"]) {
  const bundleDirectory = path.join(
    exportDirectory,
    "_expo/static/js",
    platform,
  );
  const sourceMapName = readdirSync(bundleDirectory).find((name) =>
    name.endsWith(".map"),
  );
  const { sources } = JSON.parse(
    readFileSync(path.join(bundleDirectory, sourceMapName), "utf8"),
  );
  const devSources = sources.filter((source) =>
    /^\/(dev|e2e|test-utils|benchmarks)\//.test(source),
  );

  assert.ok(
    sources.includes("/app/App.tsx"),
    `platform=${platform}: source map has no /app/App.tsx`,
  );
  assert.deepEqual(
    devSources,
    [],
    `platform=${platform}: bundle holds ${devSources}`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

// Each layer imports only the layers after it.
const LAYERS = ["app", "hooks", "context", "services", "domain"];
const TEST_FILES = ["**/*.test.*", "e2e/**", "test-utils/**"];
const DEVICE_LIBRARIES = [
  "expo-*",
  "!expo-font",
  "!expo-image",
  "!expo-linear-gradient",
  "!expo-status-bar",
  "@react-native-async-storage/*",
  "@react-native-community/*",
  "react-native-incall-manager",
  "react-native-pdf-renderer",
  "react-native-webrtc",
  "!drizzle-orm/expo-sqlite",
];

module.exports = defineConfig([
  {
    ignores: [
      "**/dist",
      "**/.expo",
      "server",
      "test-results",
      "services/api/generated",
      "services/database/migrations",
    ],
  },
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal"],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      // tsc checks imported names, without parsing every dependency again.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["index.ts", `{${LAYERS},components,constants,types}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: ".", from: ["dev", "e2e", "test-utils", "benchmarks"] },
            ...LAYERS.slice(1).map((layer, index) => ({
              target: layer,
              from: LAYERS.slice(0, index + 1),
            })),
            { target: "components", from: "app" },
            { target: "components", from: "hooks", except: ["./ui"] },
            {
              target: "components",
              from: "context",
              except: ["./ActionMenuContext.tsx", "./AdaptersContext.ts"],
            },
          ],
        },
      ],
    },
  },
  {
    files: [`{${LAYERS},components}/**/*.{ts,tsx}`],
    ignores: [...TEST_FILES, "services/device/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: DEVICE_LIBRARIES }],
    },
  },
  {
    files: ["components/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        { patterns: [{ group: ["@/services/*"], allowTypeImports: true }] },
      ],
    },
  },
]);

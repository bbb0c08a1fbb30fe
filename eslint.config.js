// Biome formats and lints. This pass adds Expo's and React's rules, and the project's own.
const { readdirSync } = require("node:fs");
const { join } = require("node:path");
const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

// Imports run down this list.
const LAYERS = [
  "app",
  "components",
  "hooks",
  "stores",
  "services",
  "db",
  "constants",
  "locales",
  "utils",
  "protocol",
];
const OUTSIDE_THE_APP = ["relay", "scripts", "dev", "bench", "e2e", "__tests__"];

const NO_CONTEXT_IN_SESSION = {
  selector:
    "CallExpression[callee.object.property.name='db'][callee.property.name=/^(read|write)$/] > :function Identifier[name='ctx']",
  message: "Use the session here: a call through ctx would wait on this one for ever.",
};

const NO_PHONE = {
  regex: "^(@/services/device/|@?react-native|@?expo)",
  message: "Rules load in plain Node. Take facilities from the Context.",
};

// General code asks the registry, so that a new template needs no change outside its folder.
const TEMPLATES = readdirSync(join(__dirname, "services/templates"), { withFileTypes: true })
  .filter((item) => item.isDirectory() && item.name !== "__tests__")
  .map(({ name }) => name)
  .join("|");
const NO_TEMPLATE_NAMES = [
  `Literal[value=/^(@.services.templates.(${TEMPLATES})\\b.*|${TEMPLATES})$/]`,
  `:matches(Property, MemberExpression) > Identifier[name=/^(${TEMPLATES})$/]`,
].map((selector) => ({ selector, message: "Only services/templates/ names a template." }));

// Sync is used through its API, and depends on nothing that is built on it.
const SYNC_IS_PRIVATE = {
  regex: "^@/services/sync/(?!format$)",
  message: "Import sync from @/services/sync or @/services/sync/format.",
};
const SYNC_FOR_ACTIONS = {
  ...SYNC_IS_PRIVATE,
  regex: "^@/services/sync/(?!(format|actionSteps)$)",
};
const SYNC_STANDS_ALONE = {
  regex: "^@/services/(account/|sharing/|sync$)",
  message: "Account and sharing build on sync, not the reverse.",
};

function forbidImports(
  folder,
  forbidden,
  { patterns = [SYNC_IS_PRIVATE], syntax = NO_TEMPLATE_NAMES } = {},
) {
  const message = "Imports run one way.";
  return {
    files: [`${folder}/**`],
    ignores: ["**/__tests__/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            { group: forbidden.map((name) => `@/${name}/**`), message },
            { group: ["../**"], message: "Use the @/ alias." },
            ...patterns,
          ],
        },
      ],
      // That rule does not see import().
      "no-restricted-syntax": [
        "error",
        NO_CONTEXT_IN_SESSION,
        ...syntax,
        { selector: `ImportExpression[source.value=/^@.(${forbidden.join("|")})/]`, message },
      ],
    },
  };
}

const above = (layer) => [...LAYERS.slice(0, LAYERS.indexOf(layer)), ...OUTSIDE_THE_APP];

module.exports = defineConfig([
  expo,
  { ignores: ["dist", "drizzle", "android", "ios", ".expo", "data", "test-results"] },
  {
    rules: {
      // Biome or the type checker already reports these.
      "react-hooks/exhaustive-deps": "off",
      "react-hooks/rules-of-hooks": "off",
      "no-unused-vars": "off",
      "@typescript-eslint/no-unused-vars": "off",
      "no-undef": "off",
      "import/namespace": "off",
      "import/no-unresolved": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "no-restricted-syntax": ["error", NO_CONTEXT_IN_SESSION],
    },
  },
  ...LAYERS.map((layer) => forbidImports(layer, above(layer))),
  {
    ...forbidImports("services", above("services"), { patterns: [NO_PHONE, SYNC_IS_PRIVATE] }),
    ignores: ["**/__tests__/**", "services/device/**"],
  },
  forbidImports("services/templates", above("services"), {
    patterns: [NO_PHONE, SYNC_IS_PRIVATE],
    syntax: [],
  }),
  forbidImports("services/{account,sharing}", above("services"), {
    patterns: [NO_PHONE, SYNC_FOR_ACTIONS],
  }),
  forbidImports("services/sync", above("services"), { patterns: [NO_PHONE, SYNC_STANDS_ALONE] }),
  forbidImports("relay", [...LAYERS.slice(0, -1), ...OUTSIDE_THE_APP.slice(1)]),
]);

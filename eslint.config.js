const path = require("path");

const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

const SCREEN_CODE = [
  "app",
  "navigation",
  "scenes",
  "containers",
  "components",
  "hooks",
  "theme",
];
const inSrc = (folders) => folders.map((folder) => `./src/${folder}`);

// Imports run one way: scenes, then stores, then the monitor, then rules and db.
const IMPORT_LINES = [
  { target: ["./src", "./index.js"], from: ["./dev", "./test", "./e2e"] },
  {
    target: inSrc([...SCREEN_CODE, "stores", "monitor", "db", "rules", "i18n"]),
    from: ["./src/device", "./modules"],
  },
  { target: inSrc(SCREEN_CODE), from: inSrc(["monitor", "db"]) },
  {
    target: inSrc(["containers", "hooks"]),
    from: inSrc(["app", "navigation", "scenes"]),
  },
  {
    target: "./src/components",
    from: inSrc([
      "app",
      "navigation",
      "scenes",
      "containers",
      "hooks",
      "stores",
    ]),
  },
  { target: "./src/stores", from: inSrc(SCREEN_CODE) },
  { target: "./src/monitor", from: inSrc([...SCREEN_CODE, "stores"]) },
  { target: "./src/db", from: inSrc([...SCREEN_CODE, "stores", "monitor"]) },
  { target: "./src/rules", from: "./src", except: ["./rules"] },
];

const PHONE_LIBRARIES = {
  regex:
    "^(expo-(audio|battery|constants|contacts|device|intent-launcher|localization|location|notifications|sqlite|task-manager)|@rnmapbox|@react-native-async-storage|@react-native-community/netinfo)",
  message: "Only src/device talks to the phone.",
};
const FRAMEWORKS = {
  regex: "^(react|react-native|expo(-.*)?|@react-n.*)$",
  message: "This code must run in plain Node.",
};

// Node has these and Hermes does not, so no test would catch them.
const NOT_IN_HERMES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
].map((member) => ({ ...member, message: "Hermes lacks it." }));
const ITERATOR_HELPERS = {
  selector:
    "CallExpression[callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0][callee.property.name!='next']",
  message: "Hermes lacks iterator helpers. Spread into an array first.",
};

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "android", "ios"] },
  expo,
  {
    settings: {
      "import/resolver": {
        alias: {
          map: [["~", path.join(__dirname, "src")]],
          extensions: [".js", ".android.js", ".json"],
        },
      },
    },
    rules: {
      "import/no-restricted-paths": ["error", { zones: IMPORT_LINES }],
      "import/order": [
        "error",
        {
          groups: [
            "builtin",
            "external",
            "internal",
            ["parent", "sibling", "index"],
          ],
          pathGroups: [{ pattern: "~/**", group: "internal" }],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      curly: ["error", "multi-line"],
      "no-empty": "error",
      "no-restricted-globals": ["error", "__DEV__"],
      "no-restricted-properties": ["error", ...NOT_IN_HERMES],
      "no-restricted-syntax": ["error", ITERATOR_HELPERS],
      "no-shadow": "error",
      "prefer-const": "error",
    },
  },
  {
    files: ["src/**"],
    ignores: ["src/device/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: [PHONE_LIBRARIES] }],
    },
  },
  {
    files: ["src/{rules,db,monitor}/**", "dev/phone/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [PHONE_LIBRARIES, FRAMEWORKS] },
      ],
    },
  },
  {
    files: ["*.config.js", "{dev,e2e,plugins,test}/**"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["test/**", "{src,dev}/**/*.test.js"],
    languageOptions: { globals: globals.jest },
  },
]);

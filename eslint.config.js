const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");
const { readdirSync } = require("node:fs");

const LAYERS = [
  "navigation",
  "screens",
  "components",
  "hooks",
  "capture",
  "device",
  "state",
  "photography",
  "theme",
  "utils",
];
// Each subject, and the others that it may use.
const SUBJECTS = {
  gear: [],
  optics: ["gear"],
  exposure: ["gear", "optics"],
  framing: ["gear", "optics"],
  darkroom: [],
  timer: [],
  sheets: ["gear", "exposure", "darkroom", "timer"],
  negative: [],
};
const DEVICE_PACKAGES = [
  "@react-native-async-storage/*",
  "@shopify/react-native-skia",
  "expo-audio",
  "expo-camera",
  "expo-device",
  "expo-file-system",
  "expo-gl",
  "expo-haptics",
  "expo-image-manipulator",
  "expo-keep-awake",
  "expo-location",
  "expo-media-library",
  "expo-notifications",
  "expo-sensors",
  "expo-sharing",
];

const folder = (layer) => `./src/${layer}`;
const above = (layer) => LAYERS.slice(0, LAYERS.indexOf(layer)).map(folder);
const zones = [
  ...LAYERS.slice(1).map((layer) => ({
    target: folder(layer),
    from: above(layer),
    message: "Imports run down the layers.",
  })),
  ...readdirSync(`${__dirname}/src/screens`).map((entry) => ({
    target: `./src/screens/${entry}`,
    from: "./src/screens",
    except: [`./${entry}`],
    message: "A screen never imports another screen's parts.",
  })),
  ...Object.entries(SUBJECTS).map(([subject, used]) => ({
    target: `./src/photography/${subject}`,
    from: "./src/photography",
    except: [subject, ...used].map((name) => `./${name}`),
    message: "This subject does not build on that one.",
  })),
  { target: "./src/photography", from: ["./src/state", "./src/theme"], message: "Photography uses only utils." },
  { target: "./src/state", from: "./src/photography", message: "The store is told what it holds by AppShell." },
  { target: above("device"), from: "./src/device", message: "Devices are passed in by App.js." },
  { target: ["./src", "./App.js"], from: ["./dev", "./test"], message: "The app ships without dev/ and test/." },
];

const THE_ALIAS = { regex: "^\\.\\./(?!.*\\.json$)", message: "Import from another folder as #folder/file." };
const refusing = (files, ...patterns) => ({
  files: [files],
  rules: { "no-restricted-imports": ["error", { patterns }] },
});

module.exports = defineConfig([
  { ignores: ["android", "build", "**/dist", "ios", "**/.expo"] },
  expo,
  {
    // The one resolver of Expo's that reads package.json's "imports". It checks no types.
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/named": "error",
      "import/default": "error",
      // The web build has no live bindings, so a cycle could leave an import undefined.
      "import/no-cycle": ["error", { ignoreExternal: true, allowUnsafeDynamicCyclicDependency: true }],
      "import/no-restricted-paths": ["error", { zones }],
      // Syntax that React Compiler cannot handle leaves a component with no memoising at all.
      "react-hooks/todo": "error",
      "no-restricted-globals": ["error", { name: "parseFloat", message: "Read typed numbers with readQuantity." }],
      "no-restricted-syntax": [
        "error",
        {
          selector: "JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
          message: "nativewind drops a function style on phones. Use active: classes.",
        },
      ],
    },
  },
  refusing("src/**", THE_ALIAS, { group: DEVICE_PACKAGES, message: "Only src/device imports this." }),
  refusing("src/device/**", THE_ALIAS),
  refusing("src/photography/**", THE_ALIAS, {
    regex: "^@?(react|expo|shopify|zustand)",
    message: "Photography is pure.",
  }),
  {
    files: ["*.config.js", "dev/**", "plugins/**", "scripts/**", "test/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["test/**"], ignores: ["test/browser/**"], languageOptions: { globals: globals.jest } },
]);

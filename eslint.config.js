const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");
const { readdirSync } = require("node:fs");

const LAYERS = [
  "navigation",
  "screens",
  "components",
  "hooks",
  "state",
  "capture",
  "device",
  "maths",
  "catalogues",
  "theme",
  "utils",
];
const DEVICE_PACKAGES = [
  "@react-native-async-storage/*",
  "@shopify/react-native-skia",
  "expo-camera",
  "expo-file-system",
  "expo-gl",
  "expo-haptics",
  "expo-image-manipulator",
  "expo-keep-awake",
  "expo-location",
  "expo-media-library",
  "expo-sensors",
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
  { target: above("device"), from: "./src/device", message: "Devices are passed in by App.js." },
  { target: ["./src", "./App.js"], from: ["./dev", "./test"], message: "The app ships without dev/ and test/." },
];

module.exports = defineConfig([
  { ignores: ["android", "build", "**/dist", "ios", "**/.expo"] },
  expo,
  {
    rules: {
      "import/named": "error",
      "import/default": "error",
      "import/no-restricted-paths": ["error", { zones }],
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
  {
    files: ["src/**"],
    ignores: ["src/device/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ group: DEVICE_PACKAGES, message: "Only src/device imports this." }] },
      ],
    },
  },
  {
    files: ["*.config.js", "dev/**", "plugins/**", "scripts/**", "test/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["test/**"], ignores: ["test/browser/**"], languageOptions: { globals: globals.jest } },
]);

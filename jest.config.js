const UNCOMPILED = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@react-navigation",
  "@shopify/react-native-skia",
  "nativewind",
  "standard-navigation",
];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/acceptance/**/*.test.js"],
  // The tests run what React Compiler makes of the code, as the app does.
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      { caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
    ],
  },
  resolver: "react-native-worklets/jest/resolver",
  setupFilesAfterEnv: ["<rootDir>/test/support/setUpPhone.js"],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join("|")})`, "/node_modules/@react-native/babel-preset/"],
});

module.exports = {
  // The first test of a file pays for compiling the screens that it opens.
  testTimeout: 120000,
  // A worker that has grown to gigabytes takes longer to exit than Jest waits.
  workerIdleMemoryLimit: "600MB",
  globalSetup: "<rootDir>/test/support/compilePhoneStyles.js",
  projects: [
    {
      displayName: "unit",
      testMatch: ["<rootDir>/test/unit/**/*.test.js"],
      setupFiles: ["<rootDir>/test/support/seedProperties.js"],
    },
    phone("ios"),
    phone("android"),
  ],
};

// Otherwise a callback's `lens.id` is read while rendering, and throws where there is no lens.
const COMPILER = { environment: { enableTreatFunctionDepsAsConditional: true } };

module.exports = (api) => ({
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind", "react-compiler": COMPILER }], "nativewind/babel"],
  // Metro handles import() itself; Jest needs it turned into require().
  plugins: api.env("test") ? ["@babel/plugin-transform-dynamic-import"] : [],
});

module.exports = {
  presets: ["babel-preset-expo"],
  // Jest can't run import() as it is.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};

module.exports = {
  presets: ['babel-preset-expo'],
  // Metro handles import() itself, but Jest would need an experimental flag for it.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};

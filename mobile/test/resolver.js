const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

const MSW = /(^|\/node_modules\/)(msw|@mswjs)(\/|$)/;

/** msw hides its Node side from React Native, and worklets must not load their native side. */
module.exports = (request, options) => {
  const forMsw = MSW.test(request) || MSW.test(options.basedir.replaceAll('\\', '/'));
  return resolveWorklets(request, {
    ...options,
    conditions: forMsw ? ['node', 'require', 'default'] : options.conditions,
    defaultResolver: (name, rest) =>
      resolveReactNative(name, { ...rest, defaultResolver: options.defaultResolver }),
  });
};

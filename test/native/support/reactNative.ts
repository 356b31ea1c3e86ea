// With a cold cache, the first load transforms much of React Native inside a test.
jest.setTimeout(120_000);

/** A fresh React Native that reports `os`. Libraries read both arguments as they load. */
export function loadReactNative(os, nativeModules = {}) {
  jest.resetModules();
  const reactNative = require('react-native');
  reactNative.Platform.OS = os;
  Object.assign(reactNative.NativeModules, nativeModules);
  return reactNative;
}

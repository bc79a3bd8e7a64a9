/* eslint-disable @typescript-eslint/no-require-imports -- An import would load at the top level. */

// Nothing loads until the bundle's top level has returned. react-native-web throws and catches
// as it loads, and to trace that from the top level Chromium would parse the whole bundle again.
queueMicrotask(() => {
  require('expo');
  // The browser opens the storage and fetches the screens while the router loads.
  require('@/services/launch.service').beginLaunch();
  setTimeout(() => require('expo-router/entry'));
});

import './src/lib/polyfills';

// The app loads once the bundle's top level has returned. react-native-web throws and catches as
// it loads, and to trace that from the top level Chromium would parse the whole bundle again.
// eslint-disable-next-line @typescript-eslint/no-require-imports
queueMicrotask(() => require('expo-router/entry'));

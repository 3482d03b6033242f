const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** Skia's own Jest setup draws with CanvasKit, and expects to find it as a global. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await loadCanvasKit({});
    this.global.openFont = require('fontkit').openSync;
    // Yoga is an ES module, which a test itself could not load.
    this.global.Yoga = await (await import('yoga-layout/load')).loadYoga();
  }
};

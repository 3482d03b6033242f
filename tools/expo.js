const { execFileSync, spawnSync } = require('node:child_process');
const { copyFileSync } = require('node:fs');

/** The project needs nothing from Expo's servers, and announces itself on no network. */
const OFFLINE = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Even offline the CLI probes for the machine's address, so Linux runs it with no network at all. */
function isolation() {
  const ways = [['--net'], ['--map-root-user', '--net']];
  const flags = ways.find((way) => spawnSync('unshare', [...way, 'true']).status === 0);
  return flags ? ['unshare', ...flags] : [];
}

function expo(args, { serves = false, cwd } = {}) {
  const cli = [process.execPath, require.resolve('expo/bin/cli'), ...args];
  const [command, ...rest] = serves ? cli : [...isolation(), ...cli];
  execFileSync(command, rest, { cwd, stdio: 'inherit', env: { ...process.env, ...OFFLINE } });
}

/** The charts load Skia from the app's own files. */
function publishSkia() {
  copyFileSync(require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), 'public/canvaskit.wasm');
}

module.exports = { expo, publishSkia };

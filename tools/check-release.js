// Checks what can be checked of a release without Apple's or Google's SDK.

const assert = require('node:assert/strict');
const { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join, resolve } = require('node:path');

const { expo } = require('./expo');

function checkBundles(folder) {
  // Hermes's compiler ships for x64 alone on Linux.
  const plain = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  expo(['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', folder, ...plain]);

  for (const platform of ['ios', 'android']) {
    const bundles = join(folder, '_expo/static/js', platform);
    const map = readdirSync(bundles).find((name) => name.endsWith('.map'));
    const { sources } = JSON.parse(readFileSync(join(bundles, map), 'utf8'));
    const own = sources.filter((path) => !path.includes('node_modules'));
    assert.ok(own.includes('/store/device/storage.ts'), `${platform} lacks the app's own code`);
    assert.deepEqual(
      own.filter((path) => /^\/(dev|test)\/|\.web\./.test(path)),
      [],
    );
  }
}

function checkProjects(folder) {
  for (const path of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path, join(folder, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  expo(['prebuild', '--no-install'], { cwd: folder });
  const read = (path) => readFileSync(join(folder, path), 'utf8');

  const manifests = ['main', 'release']
    .map((set) => read(`android/app/src/${set}/AndroidManifest.xml`))
    .join('');
  const permissions = [...manifests.matchAll(/<uses-permission android:name="([^"]+)"[^>]*>/g)];
  const removed = permissions
    .filter(([tag]) => tag.includes('tools:node="remove"'))
    .map(([, name]) => name);
  assert.ok(removed.includes('android.permission.INTERNET'));
  assert.deepEqual(
    permissions.map(([, name]) => name).filter((name) => !removed.includes(name)),
    [],
  );
  assert.match(manifests, /android:allowBackup="false"/);
  assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=2048$/m);
  assert.match(read('android/app/src/main/res/values/strings.xml'), /"app_name">Turndown</);
  assert.match(
    read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'),
    /<adaptive-icon/,
  );
  assert.ok(
    read('android/app/build.gradle').includes(
      `versionName "${JSON.parse(read('package.json')).version}"`,
    ),
  );

  const plist = read('ios/Turndown/Info.plist');
  assert.doesNotMatch(plist, /UsageDescription/, 'iOS would prompt for a permission');
  assert.match(plist, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
}

const bundles = resolve('.expo/release-check');
const projects = mkdtempSync(join(tmpdir(), 'turndown-'));
try {
  checkProjects(projects);
  checkBundles(bundles);
  console.log('The iOS and Android bundles and project files are fit for release.');
} finally {
  for (const folder of [bundles, projects]) rmSync(folder, { recursive: true, force: true });
}

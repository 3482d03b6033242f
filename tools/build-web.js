const { generateSW } = require('workbox-build');

const { expo, publishSkia } = require('./expo');

publishSkia();
expo(['export', '--platform', 'web']);

generateSW({
  globDirectory: 'dist',
  swDest: 'dist/sw.js',
  globPatterns: ['**/*.{html,js,css,wasm,ttf,png,ico,webmanifest}'],
  // The defaults would silently leave out assets under node_modules, the bundle and Skia.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 16 * 2 ** 20,
  navigateFallback: '/index.html',
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  sourcemap: false,
}).then(({ count, warnings }) => {
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`${count} files are kept for offline use.`);
});

const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const root = path.join(__dirname, '../..');

/** Files that a page loads by address. Left alone, their libraries would ask a CDN for them. */
const VENDOR_FILES = [
  '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.js',
  '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.wasm',
  'canvaskit-wasm/bin/full/canvaskit.wasm',
  'pdfjs-dist/build/pdf.min.mjs',
  'pdfjs-dist/build/pdf.worker.min.mjs',
  'pdfjs-dist/standard_fonts',
  'zxing-wasm/dist/reader/zxing_reader.wasm',
];

for (const file of VENDOR_FILES) {
  const served = path.join(__dirname, 'public/vendor', path.basename(file));
  fs.cpSync(path.join(root, 'node_modules', file), served, { recursive: true });
}

const config = getDefaultConfig(__dirname);
config.watchFolders = [root];

module.exports = config;

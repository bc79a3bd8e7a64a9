/* global __dirname */
const { createHash } = require('node:crypto');
const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const DOMAIN_DIR = join(__dirname, '../../../packages/domain/src');
const FILE = join(__dirname, '../.expo/api-version.js');

/** Writes what a bundle gets in place of src/lib/api-version.ts, and returns its path. */
exports.writeApiVersion = () => {
  const hash = createHash('sha256');
  for (const path of readdirSync(DOMAIN_DIR, { recursive: true }).sort())
    if (path.endsWith('.ts')) hash.update(readFileSync(join(DOMAIN_DIR, path)));
  mkdirSync(dirname(FILE), { recursive: true });
  writeFileSync(FILE, `export const API_VERSION = '${hash.digest('hex').slice(0, 12)}';\n`);
  return FILE;
};

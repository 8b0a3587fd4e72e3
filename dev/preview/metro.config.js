const { cpSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const repositoryRoot = path.resolve(__dirname, '../..');

// maplibre-gl loads its worker from a URL, so the file must be in the served directory.
cpSync(
  path.join(repositoryRoot, 'node_modules/maplibre-gl/dist/maplibre-gl-worker.mjs'),
  path.join(__dirname, 'public/maplibre-gl-worker.mjs'),
);

const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];
config.resolver.assetExts.push('pmtiles');

module.exports = config;

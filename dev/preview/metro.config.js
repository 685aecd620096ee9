const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const appConfig = require('../../metro.config');

// The SVG transformer looks for .svgrrc.js from a path that is relative to the working directory.
process.chdir(__dirname);

const config = getDefaultConfig(__dirname);

config.watchFolders = ['src', 'assets', 'node_modules'].map((name) =>
  path.join(appConfig.projectRoot, name),
);
config.transformer.babelTransformerPath = appConfig.transformer.babelTransformerPath;
config.resolver.assetExts = appConfig.resolver.assetExts;
config.resolver.sourceExts = appConfig.resolver.sourceExts;

module.exports = config;

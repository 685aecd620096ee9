const path = require('node:path');

const config = require('../../metro.config');

module.exports = {
  ...config,
  projectRoot: __dirname,
  watchFolders: ['src', 'assets', 'node_modules'].map((name) =>
    path.join(config.projectRoot, name),
  ),
};

// Jest's preset names no engine, so Babel would compile for an older one than the phones' Hermes.
const JEST_PRESET_OPTIONS = { unstable_transformProfile: 'hermes-stable' };

// Every render uses these, and an inlined `require` runs at each use.
const EAGER_MODULES = ['react', 'react/jsx-runtime', 'react-native'];

/**
 * Jest loads every module again for each test file, so a package's modules load on first use.
 * The app's own modules load at import, as they do on a phone.
 */
function createJestConfig() {
  const { inlineRequiresPlugin } = require('metro-transform-plugins');

  return {
    presets: [['babel-preset-expo', JEST_PRESET_OPTIONS]],
    overrides: [
      {
        test: './node_modules',
        // `lazyImports` defers `import` declarations, and the plugin defers `require` calls.
        presets: [['babel-preset-expo', { ...JEST_PRESET_OPTIONS, lazyImports: () => true }]],
        plugins: [[inlineRequiresPlugin, { ignoredRequires: EAGER_MODULES }]],
      },
    ],
  };
}

module.exports = function configureBabel(api) {
  return api.env('test') ? createJestConfig() : { presets: ['babel-preset-expo'] };
};

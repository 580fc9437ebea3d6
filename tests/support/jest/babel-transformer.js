const babelJest = require('babel-jest');

function createExpoTransformer(caller) {
  return babelJest.createTransformer({ presets: ['expo/internal/babel-preset'], caller });
}

module.exports = {
  createTransformer({ caller }) {
    // As in Metro, `isNodeModule` keeps React Compiler off third-party code.
    const sourceTransformer = createExpoTransformer({ ...caller, isNodeModule: false });
    const libraryTransformer = createExpoTransformer({ ...caller, isNodeModule: true });

    function getTransformer(filePath) {
      return filePath.includes('node_modules') ? libraryTransformer : sourceTransformer;
    }

    return {
      process: (source, filePath, options) =>
        getTransformer(filePath).process(source, filePath, options),
      // The default key includes the project's whole configuration, so each project would compile
      // React Native again.
      getCacheKey: (source, filePath, options) =>
        getTransformer(filePath).getCacheKey(source, filePath, { ...options, configString: '' }),
    };
  },
};

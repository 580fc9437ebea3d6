const { existsSync, mkdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const babelJest = require('babel-jest');
const writeFileAtomic = require('write-file-atomic');

/** Expo's preset inlines this variable. All other test output is the same on iOS and Android. */
const PLATFORM_VARIABLE = 'EXPO_OS';

function createExpoTransformer(caller) {
  return babelJest.createTransformer({
    presets: ['expo/internal/babel-preset'],
    caller: { name: 'metro', bundler: 'jest', supportsReactCompiler: true, ...caller },
  });
}

function createPlatformTransformers(platform) {
  return {
    source: createExpoTransformer({ platform, isNodeModule: false }),
    // As in Metro, `isNodeModule` keeps React Compiler off third-party code.
    library: createExpoTransformer({ platform, isNodeModule: true }),
  };
}

const TRANSFORMERS = {
  ios: createPlatformTransformers('ios'),
  android: createPlatformTransformers('android'),
};

/** Jest keeps one cache per platform. This cache is shared, so that each file compiles once. */
function transformWithCache(cachePath, transform) {
  if (existsSync(cachePath)) return JSON.parse(readFileSync(cachePath, 'utf8'));
  const result = transform();
  mkdirSync(path.dirname(cachePath), { recursive: true });
  writeFileAtomic.sync(cachePath, JSON.stringify(result), { fsync: false });
  return result;
}

function createTransformer({ platform }) {
  function getTransformer(source, filePath) {
    const transformers = TRANSFORMERS[source.includes(PLATFORM_VARIABLE) ? platform : 'ios'];
    return filePath.includes('node_modules') ? transformers.library : transformers.source;
  }

  /** Omits the project's configuration, which would give each project its own key. */
  function getCacheKey(source, filePath, options) {
    const keyOptions = { ...options, configString: '' };
    return getTransformer(source, filePath).getCacheKey(source, filePath, keyOptions);
  }

  function process(source, filePath, options) {
    const cacheKey = getCacheKey(source, filePath, options);
    return transformWithCache(path.join(options.config.cacheDirectory, 'babel', cacheKey), () =>
      getTransformer(source, filePath).process(source, filePath, options),
    );
  }

  return { getCacheKey, process };
}

module.exports = { createTransformer };

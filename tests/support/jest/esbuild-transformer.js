const { transformSync } = require('esbuild');

module.exports = {
  process(source, filePath) {
    const { code, map } = transformSync(source, {
      loader: filePath.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      sourcefile: filePath,
      sourcemap: true,
    });
    return { code, map };
  },
};

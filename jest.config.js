module.exports = {
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{packages,apps/functions}/**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': ['babel-jest', { presets: ['expo/internal/babel-preset'] }] },
      transformIgnorePatterns: [
        '/node_modules/(?!(@mapbox/tilebelt|flatbush|flatqueue|osm-pbf-parser-node|pbf|expo)/)',
      ],
    },
  ],
};

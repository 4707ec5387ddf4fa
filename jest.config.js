const swc = [
  '@swc/jest',
  {
    jsc: {
      target: 'es2022',
      parser: { syntax: 'typescript', decorators: true },
      transform: { legacyDecorator: true, decoratorMetadata: true, useDefineForClassFields: false },
    },
  },
];

const fromSource = {
  transform: { '\\.[tj]s$': swc },
  // These ship as ES modules only, which Jest cannot require untransformed.
  transformIgnorePatterns: [
    'node_modules/(?!(kdbush|geokdbush|tinyqueue|flatqueue|osm-pbf-parser-node)/)',
    '/dist/',
  ],
  moduleNameMapper: {
    '^@frp/core$': '<rootDir>/packages/core/src',
    '^@frp/api$': '<rootDir>/apps/api/src',
  },
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...fromSource, displayName: 'core', roots: ['<rootDir>/packages/core/src'] },
    {
      ...fromSource,
      displayName: 'api',
      roots: ['<rootDir>/apps/api/src', '<rootDir>/apps/api/test'],
      globalSetup: '<rootDir>/testing/start-database.ts',
      globalTeardown: '<rootDir>/testing/stop-database.ts',
    },
  ],
};

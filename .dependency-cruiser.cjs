const testFile = '\\.test\\.tsx?$';

module.exports = {
  forbidden: [
    {
      name: 'no-import-cycle',
      severity: 'error',
      from: {},
      to: { circular: true },
    },
    {
      name: 'src-does-not-import-dev-or-test',
      severity: 'error',
      from: { path: '^(apps|packages)/[^/]+/(src/|index\\.ts)', pathNot: testFile },
      to: { path: '^(apps|packages)/[^/]+/(dev|test|benchmarks)/' },
    },
    {
      name: 'domain-does-no-io',
      severity: 'error',
      from: { path: '^packages/domain/src/', pathNot: testFile },
      to: {
        pathNot: '^packages/domain/src/|^node_modules/(zod|luxon|decimal\\.js|libphonenumber-js)/',
      },
    },
  ],
  options: {
    doNotFollow: 'node_modules',
    exclude: '^(apps|packages)/.*/(node_modules|dist|\\.expo)/',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};

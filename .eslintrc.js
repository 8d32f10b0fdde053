const absentInHermes = name => `Hermes has no ${name}.`;

const forbidImports = (...folders) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        {
          group: folders.flatMap(folder => [`/${folder}`, `../**/${folder}`]),
          message: 'Imports run components -> store -> services -> engine.',
        },
      ],
    },
  ],
});
const interfaceFolders = ['components', 'common', 'hooks', 'navigation'];
const tests = ['**/__tests__/**', 'src/testing/**'];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: {es2022: true},
  ignorePatterns: [
    'generated/',
    '/dist/',
    '/models/',
    '/test-results/',
    '/android/',
    '/ios/',
    '/vendor/',
  ],
  rules: {
    'no-console': 'error',
    'no-bitwise': 'off',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {files: tests, env: {jest: true}},
    {
      files: ['scripts/**', 'e2e/**', '*.config.*', 'aliases.js', ...tests],
      env: {node: true},
      rules: {'no-console': 'off'},
    },
    {
      files: ['*.mjs'],
      parser: 'espree',
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {
      files: ['*.web.js', '*.worker.js', 'web/**', 'e2e/**'],
      env: {browser: true},
    },
    {
      files: ['index.js', 'src/**'],
      excludedFiles: ['*.web.js', '*.worker.js', ...tests],
      rules: {
        'no-restricted-globals': [
          'error',
          ...['WebAssembly', 'crypto', 'TextDecoder', 'structuredClone'].map(
            name => ({name, message: absentInHermes(name)}),
          ),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            'DisplayNames',
            'RelativeTimeFormat',
            'PluralRules',
            'Segmenter',
          ].map(property => ({
            object: 'Intl',
            property,
            message: absentInHermes(property),
          })),
          ...['toSorted', 'groupBy', 'formatToParts'].map(property => ({
            property,
            message: absentInHermes(property),
          })),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[regex.flags=/v/]',
            message: absentInHermes('regex v flag'),
          },
        ],
      },
    },
    {
      files: ['src/store/**'],
      excludedFiles: tests,
      rules: forbidImports(...interfaceFolders),
    },
    {
      files: ['src/services/**', 'src/http/**'],
      excludedFiles: tests,
      rules: forbidImports(...interfaceFolders, 'store'),
    },
    {
      files: ['src/engine/**'],
      excludedFiles: tests,
      rules: forbidImports(
        ...interfaceFolders,
        'store',
        'services',
        'react*',
        '@react*',
        '@redux*',
        'redux*',
        'node:*',
        'onnxruntime*',
      ),
    },
  ],
};

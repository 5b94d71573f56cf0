const UI_LAYERS = ['./App.tsx', './components', './stylesheets', './translation'];
const PRODUCT_LAYERS = [...UI_LAYERS, './services', './platform', './models'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', '*.generated.*', '!.*.js'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    curly: ['error', 'all'],
    'no-bitwise': 'off',
    'no-void': ['error', {allowAsStatement: true}],
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          {
            target: [...PRODUCT_LAYERS, './index.js'],
            from: ['./dev', './__tests__', './e2e', './benchmarks', './scripts'],
          },
          {target: [...UI_LAYERS, './services', './dev'], from: './platform/native'},
          {target: './components', from: './App.tsx'},
          {target: './services', from: UI_LAYERS},
          {target: './platform', from: [...UI_LAYERS, './services']},
          {target: './models', from: [...UI_LAYERS, './services', './platform']},
        ],
      },
    ],
  },
  overrides: [
    {files: ['*.mts'], parser: '@typescript-eslint/parser', rules: {'no-undef': 'off'}},
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['__tests__/**', 'e2e/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      },
    },
    {
      files: ['services/**/*.ts', 'models/**/*.ts'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: ['react', 'react-*', '@react-*', '@react-*/*', 'whisper.rn*']},
        ],
      },
    },
    {files: ['components/**/*.tsx'], rules: {'react-native/no-color-literals': 'error'}},
    {files: ['e2e/**/*.ts'], rules: {'jest/valid-expect': 'off'}},
  ],
};

const reactNative = require('@react-native/eslint-config/flat');

const tests = ['test/**', '**/*.test.*'];
const phoneCode = ['App.tsx', 'src/**', 'contract/**'];

const tooling = {
  regex: '^[./]+(dev|test|bench)/',
  message: 'Shipped code never imports dev/, test/ or bench/.',
};
const nativeDevice = {
  regex: '^[./]+(src/)?device(/|$)',
  message: 'Only entry points import the native Device.',
};
const otherPart = {
  regex: '^[./]+(App$|(src|server|contract)/)',
  message: 'The app and the server share only @aulario/contract and assets/.',
};
const layersAbove = (...folders) => ({
  regex: `^[./]+(${folders.join('|')})/`,
  message: 'Imports run one way: screens, hooks, services, contract.',
});
const forbidImports = (files, ...patterns) => ({
  files,
  ignores: tests,
  rules: {
    'no-restricted-imports': ['error', { patterns: [tooling, ...patterns] }],
  },
});

// The browser preview has these, so only a phone would show the crash.
const message = 'Hermes does not have this.';
const missingOnHermes = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'TextDecoder', 'URL', 'structuredClone'].map(name => ({
      name,
      message,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      'RelativeTimeFormat',
      'ListFormat',
      'DisplayNames',
      'supportedValuesOf',
    ].map(property => ({ object: 'Intl', property, message })),
    ...['timeout', 'any'].map(property => ({
      object: 'AbortSignal',
      property,
      message,
    })),
    ...['Object', 'Map'].map(object => ({
      object,
      property: 'groupBy',
      message,
    })),
    ...['toSorted', 'toReversed', 'toSpliced'].map(property => ({
      property,
      message,
    })),
  ],
};

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'test-results/'] },
  ...reactNative,
  {
    rules: {
      'react/react-in-jsx-scope': 'off',
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  { files: phoneCode, ignores: tests, rules: missingOnHermes },
  forbidImports(['index.js', 'src/**']),
  forbidImports(['contract/**', 'server/**'], otherPart),
  forbidImports(['App.tsx', 'src/{screens,config}/**'], nativeDevice),
  forbidImports(
    ['src/{components,hooks}/**'],
    nativeDevice,
    layersAbove('screens'),
  ),
  forbidImports(
    ['src/services/**'],
    nativeDevice,
    layersAbove('screens', 'components', 'hooks'),
  ),
];

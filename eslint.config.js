const reactNativeConfig = require('@react-native/eslint-config/flat');

// Each layer may import only its own level and the levels below it.
const LAYERS = [
  ['navigators'],
  ['screens'],
  ['components', 'hooks'],
  ['sync', 'export'],
  ['store'],
  ['api', 'services'],
  ['domain'],
];
const LEAF_DIRECTORIES = ['generated', 'theme'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const DEV_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|e2e)/',
  message: 'src/ ships in the release bundle and must not import tooling.',
};
const ICON_INDEX = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the index adds 1.6 MB.',
};
const IO_IMPORTS = {
  regex: '^(react($|-)|@react-|axios$)',
  message: 'src/domain imports no React and no I/O.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [ICON_INDEX], patterns: [DEV_IMPORTS, ...patterns] },
      ],
    },
  };
}

function forbidDirectories(directory, forbiddenDirectories) {
  return {
    regex: `^(\\.\\./)+(${forbiddenDirectories.join('|')})/(?!routeParameters$)`,
    message: `src/${directory} must not import from a layer above it.`,
  };
}

const layerRules = LAYERS.slice(1).flatMap((directories, index) =>
  directories.map(directory =>
    restrictImports(
      [`src/${directory}/**`],
      [
        forbidDirectories(directory, LAYERS.slice(0, index + 1).flat()),
        ...(directory === 'domain' ? [IO_IMPORTS] : []),
      ],
    ),
  ),
);

const leafRules = LEAF_DIRECTORIES.map(directory =>
  restrictImports(
    [`src/${directory}/**`],
    [forbidDirectories(directory, LAYERS.flat())],
  ),
);

module.exports = [
  {
    ignores: [
      '.cache/',
      'android/',
      'ios/',
      'screenshots/',
      'server/',
      'src/generated/',
      'test-results/',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.js'],
    rules: {
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      'no-console': 'error',
    },
  },
  {
    rules: {
      // Styles that depend on the theme or on layout are built where they are used.
      'react-native/no-inline-styles': 'off',
      // `void` marks a promise that is deliberately not awaited.
      'no-void': 'off',
      // It reports `const Card = memo(function Card() {})`, which names the component.
      '@typescript-eslint/no-shadow': 'off',
    },
  },
  restrictImports(['src/**'], []),
  ...layerRules,
  ...leafRules,
];

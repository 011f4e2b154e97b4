import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

const DEV_OR_TEST = {
  regex: '^(\\.\\.?/)+(dev|test)/',
  message: 'Release code must not import dev/ or test/.',
};
const ADAPTERS = {
  regex: '/services/(native|firebase)/',
  message: 'Only an entry point may import a service implementation.',
};
const NATIVE_LIBRARIES = {
  regex:
    '^(@notifee/|@sentry/|@react-native-(async-storage|community)/|expo|firebase|react-native-(device-activity|haptic|modal|nitro|track-player|tts|vision))',
  message: 'Native libraries are injected through Services.',
};
const ICON_PACKAGE_ROOT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the root adds 1.6 MB.',
};
const SHARED_PATTERNS = [ADAPTERS, NATIVE_LIBRARIES, ICON_PACKAGE_ROOT];

/** Returns a pattern that forbids relative imports from `directories` of src/. */
function forbidDirectories(...directories) {
  return {
    regex: `^(\\.\\./)+(${directories.join('|')})/`,
    message: `This layer must not import ${directories.join(', ')}.`,
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [DEV_OR_TEST, ...patterns]},
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'functions/lib']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: {'react-hooks': reactHooks},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        {disallowTypeAnnotations: false},
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {globals: globals.node},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['{src,dev,scripts,functions/src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  restrictImports(['index.js', 'functions/src/**'], []),
  restrictImports(['src/**'], SHARED_PATTERNS),
  restrictImports(
    ['src/domain/**'],
    [
      {
        regex: '^(?!moment$|\\./|\\.\\./[a-zA-Z]+$)',
        message: 'The domain may import only moment and itself.',
      },
    ],
  ),
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval'],
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            'NewExpression[callee.name="Date"][arguments.length=0]',
            'CallExpression[callee.name="moment"][arguments.length=0]',
            'MemberExpression[object.name="Date"][property.name="now"]',
          ].join(','),
          message: 'The domain must not read the clock: pass `now`.',
        },
      ],
    },
  },
  restrictImports(
    ['src/services/**'],
    [
      forbidDirectories(
        'redux',
        'hooks',
        'components',
        'screens',
        'navigation',
      ),
    ],
  ),
  restrictImports(
    ['src/redux/**'],
    [
      ...SHARED_PATTERNS,
      forbidDirectories(
        'assets',
        'components',
        'hooks',
        'i18n',
        'navigation',
        'screens',
        'theme',
      ),
      {regex: '^react(-native)?$', message: 'redux/ must not import React.'},
    ],
  ),
  restrictImports(
    ['src/components/**'],
    [
      ...SHARED_PATTERNS,
      forbidDirectories('hooks', 'navigation', 'redux', 'screens', 'services'),
      {regex: '^react-redux$', message: 'Components receive data as props.'},
    ],
  ),
  restrictImports(
    ['src/screens/**'],
    [
      ...SHARED_PATTERNS,
      forbidDirectories('services', 'screens'),
      {regex: '^\\.\\./[A-Z]', message: 'A screen must not import a screen.'},
    ],
  ),
);

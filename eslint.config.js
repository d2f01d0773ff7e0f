import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const zone = (target, from, message) => ({ target, from, message });

export default defineConfig([
  globalIgnores(['dist', '**/.expo', '.cache', '.data', 'test-results', 'android', 'ios']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
      // The type checker covers what packages export, and parsing them all is slow.
      'import/ignore': ['node_modules'],
    },
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[source.value=/^lodash[^.]*$/]',
          message: "Import one function, as 'lodash/name.js'.",
        },
        {
          selector:
            "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal[value=' ']",
          message: 'A phone refuses text outside <Text>.',
        },
      ],
      // The type checker covers it, without parsing every imported file a second time.
      'import/namespace': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            zone(
              ['./index.ts', './src', './server', './domain', './scripts'],
              ['./dev', './test', './bench'],
              'The product holds no stand-in.',
            ),
            zone(['./src', './domain'], './server', 'The app and the server share only domain.'),
            zone(['./server', './domain'], './src', 'The app and the server share only domain.'),
            zone(
              './src/components',
              ['./src/features', './src/sync', './src/auth'],
              'General parts know no feature.',
            ),
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo*', 'axios'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'The time is passed in.' },
        { object: 'Math', property: 'random', message: 'Rules give the same result everywhere.' },
      ],
    },
  },
]);

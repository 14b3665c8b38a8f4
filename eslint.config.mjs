import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

// Each folder of src/ may import only from the layers before it.
const layers = [
  ['utils'],
  ['types'],
  ['domain'],
  ['services'],
  ['theme', 'i18n'],
  ['store'],
  ['contexts'],
  ['components'],
  ['screens'],
  ['navigation'],
];
const pureFolders = ['utils', 'types', 'domain'];

const layerRules = layers.flatMap((folders, index) =>
  folders.map((folder) => {
    const later = layers.slice(index + 1).flat();
    const patterns = [];
    if (later.length > 0) {
      patterns.push({
        regex: `^(\\.\\./)+(${later.join('|')})(/|$)`,
        message: `src/${folder} may import only from the layers before it (docs/architecture.md).`,
      });
    }
    if (pureFolders.includes(folder)) {
      patterns.push({ regex: '^(@?react|@?expo|node:|sql\\.js)', message: `src/${folder} stays pure.` });
    }
    return { files: [`src/${folder}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
  }),
);

export default defineConfig(
  { ignores: ['dist', '.expo', 'android', 'ios', 'coverage', 'test-results', 'e2e/scratch*'] },
  tseslint.configs.strict,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['App.tsx', 'index.ts', 'src/**/*.{ts,tsx}', 'scripts/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'no-empty': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          message: "Import each function by its own path: the whole library slows the app's start.",
        },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['src/theme/tokens.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours belong in src/theme/tokens.ts.',
        },
      ],
    },
  },
  layerRules,
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['__tests__/**', 'e2e/**'], rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
);

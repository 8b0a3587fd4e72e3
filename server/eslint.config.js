import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const toolingImports = {
  regex: '^(\\.\\./)+(dev|test|bench|scripts)/',
  message: 'src/ must not import from dev/, test/, bench/ or scripts/.',
};
const routeImports = { group: ['*.routes.js'], message: 'Only src/api.ts imports routes.' };
const serviceImports = {
  group: ['*.service.js'],
  message: 'Imports run routes → service → repository.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  { ignores: ['dist'] },
  eslint.configs.recommended,
  {
    files: ['**/*.ts'],
    extends: [typescriptEslint.configs.recommended],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      eqeqeq: 'error',
      'max-lines': ['error', 300],
    },
  },
  restrictImports(['src/**'], [toolingImports, routeImports]),
  restrictImports(['src/api.ts'], [toolingImports]),
  restrictImports(['src/**/*.repository.ts'], [toolingImports, routeImports, serviceImports]),
);

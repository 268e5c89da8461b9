import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'bench/**'];

/** Returns a config that forbids production code in `workspace` to import from `forbiddenWorkspaces`. */
function restrictImports(workspace, forbiddenWorkspaces, extraPatterns = []) {
  const workspacePatterns = forbiddenWorkspaces.map((name) => ({
    regex: `^(@chanjang/|(\\.\\./)+)${name}(/|$)`,
    message: `${workspace} must not import ${name}. The dependency direction is mobile → core ← server.`,
  }));
  return {
    files: [`${workspace}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [...workspacePatterns, ...extraPatterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '**/expo-env.d.ts', '{mobile,dev}/{ios,android}/']),
  { files: ['{mobile,dev}/**'], extends: [expoConfig] },
  {
    files: ['{mobile,dev}/**'],
    // tsc resolves and checks imports; these rules would parse every dependency a second time.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // An inline require is React Native's way to load a large module on first use.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['^xlsx$', '/encodeSlip$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // jest.mock factories are hoisted above imports, so they load modules with require.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'mobile/lib/clock/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: "The phone's clock may be wrong. Call getCurrentTime from @/lib/clock/serverClock.",
        },
      ],
    },
  },
  restrictImports(
    'core',
    ['server', 'mobile', 'dev'],
    [{ regex: '^(node:|react|expo)', message: 'core is pure TypeScript: no I/O and no React.' }],
  ),
  restrictImports('server', ['mobile', 'dev']),
  restrictImports(
    'mobile',
    ['server', 'dev'],
    [
      {
        regex: '^lucide-react-native$',
        allowTypeImports: true,
        message: 'The root import adds 2.6 MB to the bundle. Import lucide-react-native/icons/<name>.',
      },
    ],
  ),
);

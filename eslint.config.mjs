import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'bench/**'];

/** The directories of server/src/modules, lowest layer first. Each imports only from lower layers. */
const SERVER_LAYERS = [
  ['events', 'files', 'health'],
  ['auth', 'photos', 'stores'],
  ['dishes', 'sync'],
  ['depositAllocations', 'depositImport', 'members', 'menus', 'notifications', 'passkeys'],
  ['customers', 'jobs', 'storeSettings'],
  ['account', 'customerImport', 'orders'],
  ['sales', 'settlement', 'standingOrders'],
  ['catalog', 'changes', 'customerDirectory', 'days', 'links', 'orderDesk'],
  ['deposits'],
];

/** The directories of mobile/lib, in the same way. */
const MOBILE_LAYERS = [
  ['clock', 'id', 'slip', 'storage', 'text', 'toast'],
  ['i18n', 'query', 'services'],
  ['api', 'export'],
  ['settlement', 'staff', 'sync'],
  ['auth', 'day', 'form', 'photo'],
  ['customer', 'dish', 'link', 'menu', 'order', 'passkey', 'payment', 'printer', 'settings', 'standingOrder'],
  ['cashReceipt', 'counter', 'customerImport', 'orderForm', 'sale', 'unpaid'],
  ['deposit', 'pasteOrders', 'pendingChanges', 'statement'],
  ['today'],
];

function buildWorkspacePattern(...forbiddenWorkspaces) {
  return {
    regex: `^(@chanjang/|(\\.\\./)+)(${forbiddenWorkspaces.join('|')})(/|$)`,
    message: 'The dependency direction is mobile → core ← server, and production code must not import dev.',
  };
}

const CORE_PATTERNS = [
  buildWorkspacePattern('server', 'mobile', 'dev'),
  { regex: '^(node:|react|expo)', message: 'core is pure TypeScript: no I/O and no React.' },
];
const SERVER_PATTERNS = [buildWorkspacePattern('mobile', 'dev')];
const MOBILE_PATTERNS = [
  buildWorkspacePattern('server', 'dev'),
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'The root import adds 2.6 MB to the bundle. Import lucide-react-native/icons/<name>.',
  },
];

/** Returns a config that forbids production code in `directory` the imports that match `patterns`. */
function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

/** A later config replaces a rule's options, so each of these configs repeats `workspacePatterns`. */
function restrictLayers(parentDirectory, layers, workspacePatterns) {
  return layers.flatMap((layer, layerIndex) =>
    layer.map((name) => {
      const forbiddenNames = layers
        .slice(layerIndex)
        .flat()
        .filter((otherName) => otherName !== name);
      const layerPattern = {
        regex: `^(@/lib/|(\\.\\./)+)(${forbiddenNames.join('|')})/`,
        message: `${name} may import only from lower layers. The layers are listed in eslint.config.mjs.`,
      };
      return restrictImports(`${parentDirectory}/${name}`, [...workspacePatterns, layerPattern]);
    }),
  );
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
  restrictImports('core', CORE_PATTERNS),
  restrictImports('server', SERVER_PATTERNS),
  restrictImports('mobile', MOBILE_PATTERNS),
  restrictLayers('server/src/modules', SERVER_LAYERS, SERVER_PATTERNS),
  restrictLayers('mobile/lib', MOBILE_LAYERS, MOBILE_PATTERNS),
);

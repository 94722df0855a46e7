const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A layer imports only from the layers that follow it. */
const LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'domain'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    rules: {
      // tsc reports these errors; the rules would parse every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-empty': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src', from: ['./dev', './test', './e2e', './benchmarks'] },
            {
              target: ['./src/app', './src/components', './src/hooks', './src/store'],
              from: './src/services/device',
            },
          ],
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'three',
          allowTypeImports: true,
          message: 'A value import bundles a second copy of three; use JSX elements.',
        },
        { name: 'date-fns', message: 'Import date-fns/<function>; Metro bundles the whole index.' },
        { name: '@expo/vector-icons', message: 'Use ui/Icon; the index bundles every icon font.' },
      ],
    },
  },
  // These JSX elements are three objects, whose properties the DOM-based rule does not know.
  { files: ['src/components/map/gl/*.tsx'], rules: { 'react/no-unknown-property': 'off' } },
  {
    files: ['src/{domain,data}/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'The domain is pure TypeScript.' }] },
      ],
    },
  },
]);

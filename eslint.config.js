import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const TOOLING = {
  regex: '^(\\.\\./)+(dev|test|bench)/|^@farnod/dev',
  message: 'Product source never imports dev/, test/ or bench/.',
}
const DEVICE_LIBRARIES = {
  regex:
    '^react-native-(keychain|biometrics|vision-camera|mmkv|pulsar)|^@react-native-voice/|^\\.\\.?/(\\.\\./)*native/',
  message: 'Device services are handed in by an entry point.',
}
const PLATFORMS = {
  regex: '^(node:|react)',
  message: 'Shared code runs on both sides.',
}
const OTHER_STORES = { regex: '^\\./|^\\.\\./stores/', message: 'No store imports another.' }

const above = (...layers) => ({
  regex: `^(\\.\\./)+(${layers.join('|')})/`,
  message: 'Imports point one way: see docs/architecture.md.',
})

const layer = (folder, ...forbidden) => ({
  files: [`${folder}/**/*.{ts,tsx}`],
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING, ...forbidden] }] },
})
const appLayer = (folder, ...forbidden) =>
  layer(`apps/mobile/src/${folder}`, DEVICE_LIBRARIES, ...forbidden)

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.rig/',
    '**/.cache/',
    '**/ios/',
    '**/android/',
    'test-results/',
    'apps/mobile/{build,vendor}/',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  { languageOptions: { globals: globals.node } },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'dev/browser/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['**/*.test.*', '**/test/**', 'apps/mobile/*.js'],
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      // Playwright and Vitest fixtures must destructure their first argument.
      'no-empty-pattern': 'off',
    },
  },

  layer('packages/shared/src', PLATFORMS),
  layer('apps/helper/src'),
  layer('apps/helper/src/{routes,link}', above('cli')),
  layer('apps/helper/src/services', above('cli', 'routes', 'link')),
  layer('apps/helper/src/storage', above('cli', 'routes', 'link', 'services')),
  layer('apps/mobile/src', DEVICE_LIBRARIES),
  layer('apps/mobile/src/native', above('screens', 'components', 'stores')),
  appLayer('components', above('screens')),
  appLayer('hooks', above('screens', 'components')),
  appLayer('stores', above('screens', 'components', 'hooks'), OTHER_STORES),
  appLayer('services', above('screens', 'components', 'hooks', 'stores')),
)

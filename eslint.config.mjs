import { readdirSync } from 'node:fs'
import expo from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'
import typescript from 'typescript-eslint'

const app = 'frontend/src'
const tests = ['**/*.test.{ts,tsx}', 'e2e/**', '{frontend,backend}/tests/**', 'bench/**']
const features = readdirSync(`${import.meta.dirname}/${app}/features`)

/** Forbids the files under `layer` to import from the layers in `others`. */
const keepOut = (layer, others) =>
  others.map((other) => ({ target: `${app}/${layer}`, from: `${app}/${other}` }))
const middle = ['components', 'services', 'stores']

const zones = [
  ...keepOut('features', ['app']),
  ...keepOut('components', ['app', 'features', 'services', 'stores']),
  ...keepOut('services', ['app', 'features', 'components']),
  ...keepOut('stores', ['app', 'features', 'components']),
  ...keepOut('database', ['app', 'features', 'theme', ...middle]),
  ...keepOut('theme', ['app', 'features', 'database', ...middle]),
  { target: `${app}/components/ui`, from: [app, 'shared'], except: ['./components/ui', './theme'] },
  ...['app', ...features.map((name) => `features/${name}`)].map((importer) => ({
    target: `${app}/${importer}`,
    from: `${app}/features`,
    except: features.map((name) =>
      importer === `features/${name}` ? `./${name}` : `./${name}/index.ts`,
    ),
    message: 'Import another feature through its index.',
  })),
  { target: 'shared', from: ['frontend', 'backend'] },
  { target: 'backend', from: 'frontend' },
  { target: 'frontend/src', from: 'backend' },
]

const colour = String.raw`/#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})\b|\b(rgb|hsl)a?\(/i`
const noColours = [`Literal[value=${colour}]`, `TemplateElement[value.raw=${colour}]`].map(
  (selector) => ({ selector, message: 'Colours are written in theme/ only.' }),
)
const noClock = [
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'MemberExpression[object.name="Date"][property.name="now"]',
  'MemberExpression[object.name="Math"][property.name="random"]',
].map((selector) => ({
  selector,
  message: 'shared/ is pure. Take the time and new ids from the context.',
}))

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    'frontend/{android,ios,public}',
    'frontend/expo-env.d.ts',
    'test-results',
  ]),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'frontend/tsconfig.json' } } },
    rules: {
      // TypeScript checks these, and faster.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['playwright*.config.ts'],
    extends: [typescript.configs.recommended],
    languageOptions: {
      parserOptions: { project: './tsconfig.lint.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/array-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
    },
  },
  {
    files: [`${app}/**`],
    ignores: [`${app}/theme/**`, ...tests],
    rules: { 'no-restricted-syntax': ['error', ...noColours] },
  },
  {
    files: ['shared/src/**'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': ['error', ...noClock],
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'node:*'] }],
    },
  },
  {
    files: [`${app}/{app,features,components}/**`],
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { paths: ['kysely', 'expo-sqlite'] }] },
  },
)

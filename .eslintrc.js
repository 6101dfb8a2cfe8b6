const forbidDirectories = (directories, message) => ({
  group: directories.flatMap(name => [`**/../${name}`, `./${name}`]),
  message,
});

const DEV_IMPORTS = forbidDirectories(
  ['dev'],
  'Production code must not import dev/.',
);
const SERVICE_IMPORTS = forbidDirectories(
  ['services'],
  'Only entry points import services/; use the injected services object.',
);
const FRAMEWORK_IMPORTS = {
  group: ['react', 'react-*', '@react-*/*', '@reduxjs/*', 'redux-*'],
  message: 'The engine must run in Node without React or Redux.',
};

// Import direction: navigator -> screens -> components and hooks -> stores ->
// engine -> constants and utils.
const forbidLayers = directories =>
  forbidDirectories(directories, 'A layer must not import a layer above it.');
const UI_LAYERS = ['screens', 'navigator', 'components', 'hooks', 'context'];

const restrictImports = (files, patterns) => ({
  files,
  excludedFiles: '*.test.js',
  rules: {'no-restricted-imports': ['error', {patterns}]},
});

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: {es2022: true},
  globals: {performance: 'readonly'},
  ignorePatterns: ['android/', 'coverage/', 'dist/', 'ios/', 'vendor/'],
  parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
  rules: {
    curly: 'error',
    'no-nested-ternary': 'error',
    'prefer-const': 'error',
  },
  overrides: [
    restrictImports(
      ['./index.js', 'server/**', 'src/services/**'],
      [DEV_IMPORTS],
    ),
    restrictImports(
      ['src/*.js', 'src/navigator/**'],
      [DEV_IMPORTS, SERVICE_IMPORTS],
    ),
    restrictImports(
      ['src/screens/**'],
      [DEV_IMPORTS, SERVICE_IMPORTS, forbidLayers(['navigator'])],
    ),
    restrictImports(
      ['src/{components,context,hooks}/**'],
      [DEV_IMPORTS, SERVICE_IMPORTS, forbidLayers(['navigator', 'screens'])],
    ),
    restrictImports(
      ['src/{api,sceneAi,stores}/**'],
      [DEV_IMPORTS, SERVICE_IMPORTS, forbidLayers(UI_LAYERS)],
    ),
    restrictImports(
      ['src/{constants,utils}/**'],
      [
        DEV_IMPORTS,
        SERVICE_IMPORTS,
        forbidLayers([...UI_LAYERS, 'stores', 'engine']),
      ],
    ),
    restrictImports(
      ['src/engine/**'],
      [
        DEV_IMPORTS,
        SERVICE_IMPORTS,
        FRAMEWORK_IMPORTS,
        forbidLayers([...UI_LAYERS, 'stores']),
      ],
    ),
    {
      files: ['./index.js', 'src/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          'document',
          'localStorage',
          'navigator',
          'window',
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: "Literal[value='web'], Property[key.name='web']",
            message: 'Production code must not branch on the web platform.',
          },
          {
            selector: "JSXOpeningElement[name.name='StatusBar']",
            message:
              "StatusBar conflicts with the navigator's statusBar options.",
          },
        ],
      },
    },
    {
      files: ['src/**/*.web.js'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {selector: 'Program', message: 'Browser code belongs in dev/.'},
        ],
      },
    },
    {files: ['dev/**', 'e2e/**'], env: {browser: true, node: true}},
    {files: ['dev/testing/**'], env: {jest: true}},
    {
      files: ['./*.js', 'bench/**', 'scripts/**', 'server/**'],
      env: {node: true},
    },
  ],
};

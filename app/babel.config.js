const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`. The worklets plugin must be the last one.
  plugins: [
    ['module:react-native-dotenv', { path: path.join(__dirname, '.env') }],
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};

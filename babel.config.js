const aliases = require('./aliases');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {alias: aliases}],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};

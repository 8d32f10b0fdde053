const alias = require('./aliases');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      // Libraries have modules named like our folders.
      exclude: /node_modules/,
      plugins: [['module-resolver', {alias}]],
    },
  ],
};

const path = require('node:path');

const folders = [
  'assets',
  'common',
  'components',
  'engine',
  'hooks',
  'localization',
  'navigation',
  'services',
  'store',
  'testing',
  'theme',
];
const source = folder => path.join(__dirname, 'src', folder);

// Shared by Babel and Vite. src/http is "network", since "http" would hide Node's module.
module.exports = {
  ...Object.fromEntries(folders.map(folder => [folder, source(folder)])),
  network: source('http'),
};

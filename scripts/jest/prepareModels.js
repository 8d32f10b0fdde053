const {execFileSync} = require('node:child_process');

/** A first download may outlast a test's time limit, so it happens before the tests. */
module.exports = async () => {
  execFileSync(process.execPath, [require.resolve('../models.mjs')], {
    stdio: 'inherit',
  });
};

const { basename } = require('node:path');

/** jest-expo turns every asset into the same number; tests need to tell one sound from another. */
module.exports = {
  process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(basename(path))};` }),
};

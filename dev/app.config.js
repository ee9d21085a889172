const { dirname, join } = require('node:path');

const releaseFile = require.resolve('@tumwell/frontend/app.json');

/** The release's configuration, with its relative paths made to work from this folder. */
const release = JSON.parse(JSON.stringify(require(releaseFile).expo), (_key, value) =>
  typeof value === 'string' && value.startsWith('./') ? join(dirname(releaseFile), value) : value
);

module.exports = {
  ...release,
  platforms: [...release.platforms, 'web'],
  web: { bundler: 'metro', output: 'single', lang: 'en-GB', favicon: release.icon },
};

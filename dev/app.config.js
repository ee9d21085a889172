const { expo } = require('@tumwell/frontend/app.json');

module.exports = {
  ...expo,
  platforms: ['ios', 'android', 'web'],
  web: {
    bundler: 'metro',
    output: 'single',
    lang: 'en-GB',
    favicon: '../frontend/assets/images/icon.png',
  },
};

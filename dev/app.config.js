const { version } = require('../package.json');

// Metro needs only the identity; the native project comes from ../app.config.ts.
module.exports = {
  name: 'Tolka',
  slug: 'tolka',
  scheme: 'tolka',
  version,
  platforms: ['android', 'ios', 'web'],
  userInterfaceStyle: 'automatic',
  extra: { router: { sitemap: false } },
};

const { platforms, locales, ...appConfig } = require('../app.config');

module.exports = {
  ...appConfig,
  platforms: [...platforms, 'web'],
  web: { favicon: appConfig.icon },
  extra: { ...appConfig.extra, apiPort: process.env.API_PORT ?? '3000' },
};

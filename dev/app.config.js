const appConfig = require('../app.config');

// Icons and config plugins apply only to native builds, which start from the repository root.
const { name, slug, scheme, version, orientation, userInterfaceStyle } = appConfig;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: [...appConfig.platforms, 'web'],
  web: { bundler: 'metro', output: 'single' },
};

const path = require('node:path');

const { getConfig } = require('expo/config');

const { name, slug, scheme, version, orientation, userInterfaceStyle } = getConfig(
  path.resolve(__dirname, '..'),
  { skipPlugins: true },
).exp;

/** The runtime part of the store configuration, with the browser preview added. */
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro' },
};

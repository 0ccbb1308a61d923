const path = require('node:path');

const { getConfig } = require('expo/config');

/** The runtime part of the store configuration, with the browser preview added. */
module.exports = ({ projectRoot }) => {
  const storeConfig = getConfig(path.dirname(projectRoot), { skipPlugins: true }).exp;
  const { name, slug, scheme, version, orientation, userInterfaceStyle } = storeConfig;
  const platforms = [...storeConfig.platforms, 'web'];
  return { name, slug, scheme, version, orientation, userInterfaceStyle, platforms };
};

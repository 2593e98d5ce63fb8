const { name, slug, version, backgroundColor, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  backgroundColor,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/icon.png' },
};

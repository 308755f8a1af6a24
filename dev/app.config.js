const { expo } = require('../app.json');

// Expo Go and the browser preview take no native settings, so only these fields are reused.
const { name, slug, version, scheme, orientation, userInterfaceStyle, extra } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  extra,
  platforms: [...expo.platforms, 'web'],
  web: { lang: 'de' },
};

const { name, scheme, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name,
  scheme,
  userInterfaceStyle,
  slug: 'dassie-dev',
  platforms: ['android', 'ios', 'web'],
  web: { output: 'single', favicon: require.resolve('../assets/images/splash.png') },
  experiments: { reactCompiler: true },
};

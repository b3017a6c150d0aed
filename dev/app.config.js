const { expo } = require('../app.json');

module.exports = {
  name: 'Réplique preview (simulated microphone)',
  slug: 'replique-preview',
  version: expo.version,
  platforms: ['web'],
  web: { favicon: require.resolve('../assets/images/icon.png') },
};

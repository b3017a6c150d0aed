const { expo } = require('../app.json');

module.exports = {
  name: 'Réplique preview (simulated microphone)',
  slug: 'replique-preview',
  version: expo.version,
  platforms: ['web'],
  web: { favicon: '../assets/images/icon.png' },
};

// The preview needs none of the Android configuration.
module.exports = {
  name: 'Home Screen Organizer',
  slug: 'home-screen-organizer',
  scheme: 'homeorganizer',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};

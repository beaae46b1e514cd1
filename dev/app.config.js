module.exports = {
  name: 'Legroom',
  slug: 'legroom-preview',
  platforms: ['web'],
  web: { favicon: require.resolve('../assets/brand/favicon.png') },
};

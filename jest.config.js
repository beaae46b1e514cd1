const onPhone = (system) => ({
  displayName: system,
  preset: `jest-expo/${system}`,
  testMatch: ['<rootDir>/test/platform/**/*.test.js'],
});

module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: '<rootDir>/test/support/zonedEnvironment.js',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/test/platform/'],
      transform: { '\\.m?js$': 'babel-jest' },
    },
    onPhone('ios'),
    onPhone('android'),
  ],
};

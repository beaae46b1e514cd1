const { TestEnvironment } = require('jest-environment-node');

const HOME_ZONE = 'Europe/London';

/** Gives tests `setZone`. Their own `process.env` is a copy, so setting TZ there does nothing. */
module.exports = class ZonedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setZone(HOME_ZONE);
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') this.global.setZone(HOME_ZONE);
  }
};

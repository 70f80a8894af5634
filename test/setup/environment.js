const { TestEnvironment } = require('jest-environment-node');

/** Adds a global `setTimeZone(name)`. Assigning process.env.TZ inside the sandbox has no effect. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};

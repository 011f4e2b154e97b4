const {TestEnvironment} = require('jest-environment-node');

/**
 * Exposes `setProcessTimeZone` to tests. A test's own `process.env` is a copy,
 * so assigning `TZ` there does not affect `Date`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
    this.global.setProcessTimeZone('Europe/London');
  }
};

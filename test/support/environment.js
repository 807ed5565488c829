const { TestEnvironment } = require('jest-environment-node');

/** A test sees only a copy of `process.env`, so the phone's time zone has to be set from out here. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessZone = (zone) => (process.env.TZ = zone);
    process.env.TZ = 'Europe/Berlin';
  }

  handleTestEvent({ name }) {
    if (name === 'test_start') this.zoneBefore = process.env.TZ;
    if (name === 'test_done') process.env.TZ = this.zoneBefore;
  }
};

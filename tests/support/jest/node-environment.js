const { TestEnvironment } = require('jest-environment-node');
const { restrictRetries } = require('./emulator-faults');
const { setProcessTimeZone } = require('./process-time-zone');

module.exports = class NodeEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.setProcessTimeZone = setProcessTimeZone;
  }

  handleTestEvent(event) {
    return restrictRetries(event, this.global);
  }
};

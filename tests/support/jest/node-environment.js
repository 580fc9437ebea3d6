const { TestEnvironment } = require('jest-environment-node');
const { restrictRetries } = require('./emulator-faults');

module.exports = class NodeEnvironment extends TestEnvironment {
  handleTestEvent(event) {
    return restrictRetries(event, this.global);
  }
};

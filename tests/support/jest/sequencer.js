const { default: Sequencer } = require('@jest/test-sequencer');
const { sortBy } = require('es-toolkit');

// The emulator runs every open listener's query again after each write. The write-heavy `functions`
// tests therefore precede the whole-app tests, and `browser` is last, because the emulator keeps the
// listeners of a closed page.
const PROJECT_ORDER = [
  'properties',
  'functions',
  'rules',
  'unit',
  'app',
  'acceptance-ios',
  'acceptance-android',
  'mobile',
  'browser',
];

function getProjectName(test) {
  return test.context.config.displayName.name;
}

module.exports = class ProjectSequencer extends Sequencer {
  sort(tests) {
    // One file fills the transform cache first; two workers would both compile the whole app.
    const warmUpTest = tests.find((test) => getProjectName(test).startsWith('acceptance'));
    return sortBy(super.sort(tests), [
      (test) => (test === warmUpTest ? -1 : PROJECT_ORDER.indexOf(getProjectName(test))),
    ]);
  }
};

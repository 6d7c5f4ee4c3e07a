// Workers that start on the screens together would each compile the same libraries. So one test
// for each platform does that, while the other workers take the tests that need none of them.
const path = require('node:path');

const { default: Sequencer } = require('@jest/test-sequencer');
const { partition, union, uniqBy } = require('es-toolkit');

const projectOf = (test) => test.context.config.displayName.name;
const drawsScreens = (test) =>
  /^(app|views|components)\b/.test(path.relative(test.context.config.rootDir, test.path));

module.exports = class extends Sequencer {
  sort(tests) {
    const [screens, others] = partition(super.sort(tests), drawsScreens);
    const rules = others.filter((test) => projectOf(test) === 'rules');
    return [uniqBy(screens, projectOf), rules, others, screens].reduce(union);
  }
};

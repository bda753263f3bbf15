const Sequencer = require("@jest/test-sequencer").default;

// Two screen tests that start together would each compile React Native. So one
// goes first, while the other workers get on with the tests that have no screen.
module.exports = class CompileOnceSequencer extends Sequencer {
  sort(tests) {
    const slowestFirst = super.sort(tests);
    const runsInNode = ({ context }) =>
      context.config.displayName.name === "Node";
    const onPhone = slowestFirst.filter((file) => !runsInNode(file));
    return [
      ...onPhone.slice(0, 1),
      ...slowestFirst.filter(runsInNode),
      ...onPhone.slice(1),
    ];
  }
};

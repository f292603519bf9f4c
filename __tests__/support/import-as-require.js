// A Babel plugin for Jest, which cannot run import() without experimental Node flags.
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(path) {
      if (path.node.callee.type !== 'Import') return;
      path.replaceWith(template.expression.ast`Promise.resolve()
        .then(() => require(${path.node.arguments[0]}))
        .then((loaded) => (typeof loaded === 'function' ? { default: loaded } : loaded))`);
    },
  },
});

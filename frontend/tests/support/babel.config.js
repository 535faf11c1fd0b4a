/** Jest runs modules as CommonJS, so a lazy `import()` becomes a lazy `require`. */
const lazyRequire = ({ template }) => ({
  visitor: {
    CallExpression(path) {
      if (path.node.callee.type !== 'Import') return
      path.replaceWith(
        template.expression.ast`Promise.resolve().then(() => require(${path.node.arguments[0]}))`,
      )
    },
  },
})

module.exports = { extends: '../../babel.config.js', plugins: [lazyRequire] }

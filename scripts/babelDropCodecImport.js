// Babel plugin. zip.js can load custom codecs with import(address), which Hermes cannot compile.
// The app registers no codec, so the call is never reached.
module.exports = ({ template }) => {
  const drop = (path, { filename }) => {
    if (!filename?.includes('@zip.js')) return;
    path.replaceWith(template.expression.ast`Promise.reject(new Error('No codec can be loaded.'))`);
  };
  return {
    visitor: {
      ImportExpression: drop,
      CallExpression(path, state) {
        if (path.get('callee').isImport()) drop(path, state);
      },
    },
  };
};

const transformer = require('babel-jest').createTransformer();

// babel-jest puts Jest's whole configuration into its cache key. Babel's output does not depend on
// the platform in it, so the Android run can reuse the cache of the iOS run.
module.exports = {
  ...transformer,
  getCacheKey: (sourceText, sourcePath, options) =>
    transformer.getCacheKey(sourceText, sourcePath, { ...options, configString: '' }),
};

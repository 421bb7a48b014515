/** Also resolves packages whose "exports" have an "import" condition and no "require" one. */
module.exports = function resolveModule(request, options) {
  try {
    return options.defaultResolver(request, options);
  } catch {
    return options.defaultResolver(request, { ...options, conditions: ['import', 'default'] });
  }
};

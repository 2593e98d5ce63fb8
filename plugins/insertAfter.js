/** Throws when `pattern` is missing, so that a changed template fails the build. */
exports.insertAfter = function insertAfter(source, pattern, addition) {
  if (!pattern.test(source))
    throw new Error(`The native template has no match for pattern=${pattern}`);
  return source.replace(pattern, (match) => match + addition);
};

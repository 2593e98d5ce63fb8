/** One `[key, text]` pair for each text, with nested keys joined by dots. */
export function flattenTranslation(translation: object, prefix = ''): [string, string][] {
  return Object.entries(translation).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenTranslation(value, `${prefix}${name}.`),
  );
}

/** ChurchPresenter writes every key that does not apply as an explicit null. */
export function createNullKeys(whitespaceSeparatedNames: string): Record<string, null> {
  const names = whitespaceSeparatedNames.trim().split(/\s+/);
  return Object.fromEntries(names.map((name) => [name, null]));
}

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { resources } from '../resources';
import { flattenTranslation } from './flattenTranslation';

const SOURCE_DIRECTORY = path.join(__dirname, '../..');

const sourceCode = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((filePath) => /\.tsx?$/.test(filePath) && !filePath.includes('__tests__'))
  .map((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
  .join('\n');

// A dynamic key such as t(`help.${name}Title`) gives the pattern /^help\.(\w+)Title$/.
const dynamicKeyPatterns = [...sourceCode.matchAll(/\bt\(\s*`([\w.]+)\$\{.*?\}(\w*)`/g)].map(
  ([, prefix, suffix]) => new RegExp(`^${prefix.replaceAll('.', '\\.')}(\\w+)${suffix}$`),
);

function hasStringLiteral(value: string) {
  return sourceCode.includes(`'${value}'`);
}

/** A dynamic key counts as used only if its variable part is a string literal in the source. */
function isKeyUsed(key: string) {
  const variableParts = dynamicKeyPatterns.flatMap((pattern) => pattern.exec(key)?.[1] ?? []);
  return [key, ...variableParts].some(hasStringLiteral);
}

it('uses every English key in the source', () => {
  const keys = flattenTranslation(resources.en.translation).map(([key]) =>
    key.replace(/_(one|other)$/, ''),
  );

  expect(keys.filter((key) => !isKeyUsed(key))).toEqual([]);
});

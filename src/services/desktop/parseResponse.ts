import type { z } from 'zod/v3';

import { forEachInSlices } from '../../utils/forEachInSlices';
import { DesktopError } from './DesktopError';
import type { TextResponse } from './responseBody';
import { assertSuccess } from './responseStatus';

export type Schema<T> = z.ZodType<T, z.ZodTypeDef, unknown>;

export function parseValue<T>(value: unknown, schema: Schema<T>): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new DesktopError('invalidResponse', 'The JSON has another shape', { cause: result.error });
}

export function parseJson<T>(text: string, schema: Schema<T>): T {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch (cause) {
    throw new DesktopError('invalidResponse', `Invalid JSON of length=${text.length}`, { cause });
  }
  return parseValue(value, schema);
}

export function parseResponse<T>(response: TextResponse, schema: Schema<T>): T {
  assertSuccess(response);
  return parseJson(response.text, schema);
}

/** Omits malformed items. A list without any valid item has another shape, and is an error. */
export async function parseItems<T>(values: unknown[], schema: Schema<T>): Promise<T[]> {
  const items: T[] = [];
  await forEachInSlices(values, (value) => {
    const result = schema.safeParse(value);
    if (result.success) items.push(result.data);
  });
  if (items.length === 0 && values.length > 0) {
    throw new DesktopError('invalidResponse', `None of itemCount=${values.length} items is valid`);
  }
  return items;
}

import type { z } from 'zod/v3';

/** Resolves to null when the text is absent, cannot be read, or does not match `schema`. */
export async function readStoredJson<Value>(
  storedText: Promise<string | null>,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    const text = await storedText;
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

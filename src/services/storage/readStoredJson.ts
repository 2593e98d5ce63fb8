import type * as z from 'zod/mini';

/** Resolves to null when the text is absent, cannot be read, or does not match `schema`. */
export async function readStoredJson<Value>(
  storedText: Promise<string | null>,
  schema: z.ZodMiniType<Value>,
): Promise<Value | null> {
  try {
    const text = await storedText;
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

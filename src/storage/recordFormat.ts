import { attempt } from 'es-toolkit';
import { z } from 'zod';

const RECORD_FORMAT_VERSION = 1;

export type StoredRecord = { id: string; name?: string };

export type DamagedRecord = {
  id: string;
  /** The record's own name if it is still legible, otherwise its id. */
  name: string;
  reason: 'invalid' | 'newerVersion';
};

export type ParsedRecord<Item> =
  { status: 'valid'; record: Item } | { status: 'damaged'; damage: DamagedRecord };

const versionSchema = z.object({ formatVersion: z.int().positive() });

export function serializeRecord(record: StoredRecord): string {
  // The name comes first, so that a truncated file can still be reported by name.
  return JSON.stringify({ formatVersion: RECORD_FORMAT_VERSION, name: record.name, ...record });
}

export async function parseRecord<Item extends StoredRecord>(
  id: string,
  text: string,
  schema: z.ZodType<Item>,
): Promise<ParsedRecord<Item>> {
  const [, json] = attempt((): unknown => JSON.parse(text));
  const formatVersion = versionSchema.safeParse(json).data?.formatVersion ?? 0;
  const record =
    formatVersion === RECORD_FORMAT_VERSION ? (await schema.safeParseAsync(json)).data : undefined;
  if (record?.id === id) {
    return { status: 'valid', record };
  }

  const escapedName = /"name":\s*"((?:[^"\\]|\\.){1,160})"/.exec(text)?.[1];
  const name = escapedName?.replace(/\\(.)/g, '$1') ?? id;
  const reason = formatVersion > RECORD_FORMAT_VERSION ? 'newerVersion' : 'invalid';
  return { status: 'damaged', damage: { id, name, reason } };
}

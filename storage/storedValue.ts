import { z } from 'zod';
import type { Adapters } from '../domain/adapters';
import { runInTimeSlices } from '../domain/incrementalTask';
import type { StorageFormat } from './storageFormat';

/** Android accepts a larger value, and then fails to read it through its 2 MiB cursor window. */
const MAX_VALUE_BYTES = 2_000_000;

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown().optional() });

export type StorageAdapters = Pick<Adapters, 'clock' | 'keyValueStore'>;

/** After `invalid` the original is in a backup key. After the others the key must not be written. */
export type ReadError = 'invalid' | 'unreadable' | 'newerVersion';

export type WriteError = 'writeFailed' | 'tooLarge';

interface ReadResult<Value> {
  value: Value;
  error: ReadError | null;
}

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Returns as much of the value under `key` as is valid. Does not reject. */
export async function readStoredValue<Value>(
  { clock, keyValueStore }: StorageAdapters,
  key: string,
  format: StorageFormat<Value>,
): Promise<ReadResult<Value>> {
  let value = format.defaultValue;
  try {
    const text = await keyValueStore.getItem(key);
    if (text === null) return { value, error: null };

    const envelope = parseEnvelope(text);
    if (envelope && envelope.version > format.version) return { value, error: 'newerVersion' };

    const result = await runInTimeSlices(format.parse(envelope?.data), clock);
    value = result.value;
    if (result.isValid) return { value, error: null };

    await keyValueStore.setItem(`${key}.backup.${clock.getEpochMs()}`, text);
    return { value, error: 'invalid' };
  } catch {
    return { value, error: 'unreadable' };
  }
}

/** Resolves to null once `value` is stored. A null `value` removes the key. Does not reject. */
export async function writeStoredValue<Value>(
  { keyValueStore }: StorageAdapters,
  key: string,
  format: StorageFormat<Value>,
  value: Value,
): Promise<WriteError | null> {
  const text = JSON.stringify({ version: format.version, data: format.serialize(value) });
  if (new TextEncoder().encode(text).length > MAX_VALUE_BYTES) return 'tooLarge';
  try {
    await (value === null ? keyValueStore.multiRemove([key]) : keyValueStore.setItem(key, text));
    return null;
  } catch {
    return 'writeFailed';
  }
}

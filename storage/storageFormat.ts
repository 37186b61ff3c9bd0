import type { z } from 'zod';
import type { IncrementalTask } from '../domain/incrementalTask';

const RECORDS_PER_STEP = 100;

interface ParseResult<Value> {
  /** Every part of the stored data that is valid. */
  value: Value;
  isValid: boolean;
}

export interface StorageFormat<Value> {
  version: number;
  defaultValue: Value;
  parse: (data: unknown) => IncrementalTask<ParseResult<Value>>;
  serialize: (value: Value) => unknown;
}

interface RecordOptions<Item> {
  version: number;
  schema: z.ZodType<Item>;
  /** The inverse of `schema`. Needed only when the schema transforms its input. */
  serializeRecord?: (record: Item) => unknown;
}

/** A format for a key that holds one record or none. */
export function createRecordFormat<Item>({
  version,
  schema,
  serializeRecord = (record) => record,
}: RecordOptions<Item>): StorageFormat<Item | null> {
  return {
    version,
    defaultValue: null,
    *parse(data) {
      const result = schema.nullable().safeParse(data);
      yield 1;
      return { value: result.data ?? null, isValid: result.success };
    },
    serialize: (record) => (record === null ? null : serializeRecord(record)),
  };
}

/** A format for a key that holds an array of records, which are validated one by one. */
export function createCollectionFormat<Item>({
  version,
  schema,
  getId,
  serializeRecord = (record) => record,
}: RecordOptions<Item> & { getId: (record: Item) => string }): CollectionFormat<Item> {
  return {
    version,
    getId,
    defaultValue: new Map(),
    *parse(data) {
      const records = new Map<string, Item>();
      if (!Array.isArray(data)) return { value: records, isValid: false };
      for (let index = 0; index < data.length; index++) {
        if (index % RECORDS_PER_STEP === 0) yield index / data.length;
        const result = schema.safeParse(data[index]);
        if (result.success) records.set(getId(result.data), result.data);
      }
      return { value: records, isValid: records.size === data.length };
    },
    serialize: (records) => Array.from(records.values(), serializeRecord),
  };
}

export interface CollectionFormat<Item> extends StorageFormat<ReadonlyMap<string, Item>> {
  getId: (record: Item) => string;
}

import fastJson, { type Schema } from 'fast-json-stringify';
import * as z from 'zod';

/** Writes only the fields that the schema lists. It is compiled on first use. */
export function serializerOf<Value>(schema: z.ZodType<Value>) {
  let write: ((value: Value) => string) | undefined;
  return (value: Value): string =>
    (write ??= fastJson(z.toJSONSchema(schema, { target: 'openapi-3.0' }) as Schema))(value);
}

/** A reply that its handler put together from the output of serializers. */
export class Serialized {
  constructor(readonly json: string) {}
}

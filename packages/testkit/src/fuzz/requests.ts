import fc from 'fast-check';
import { badHeader, badJson, badUrlPart, damaged, forgedCursor } from './bad-values';
import type { Field, Operation, Schema } from './operations';

export interface RawRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  body: Buffer | undefined;
  /** Some are left whole, to move the state on and to show that the known values are good. */
  isSpoiled: boolean;
}

/** Values that exist on the server, which get a request past its first checks. */
export interface Known {
  valuesFor(operation: Operation, name: string): unknown[] | undefined;
  tokensFor(operation: Operation): string[];
  pictures: Buffer[];
}

function validValue(schema: Schema, known: unknown[] | undefined): fc.Arbitrary<unknown> {
  const { type, anyOf, items, properties = {}, minimum: min, maximum: max } = schema;
  if (anyOf) return fc.oneof(...anyOf.map((option) => validValue(option, known)));
  if (items) return fc.array(validValue(items, known), { maxLength: 3 });
  if (schema.enum ?? known) return fc.constantFrom(...(schema.enum ?? known ?? []));
  if (type === 'integer') return fc.integer({ min, max });
  if (type === 'number') return fc.double({ min, max, noNaN: true });
  if (type === 'boolean') return fc.boolean();
  if (type === 'null') return fc.constant(null);
  if (type === 'object') {
    const parts = Object.entries(properties).map(([key, part]) => [
      key,
      validValue(part, undefined),
    ]);
    return fc.record(Object.fromEntries(parts) as Record<string, fc.Arbitrary<unknown>>);
  }
  return fc.string({
    unit: 'grapheme',
    minLength: schema.minLength,
    maxLength: Math.min(schema.maxLength ?? 20, 20),
  });
}

/** A field as it goes on the wire, once good and once bad. Null leaves it out. */
function formsOf(operation: Operation, field: Field, known: Known) {
  const inBody = field.in === 'body';
  const valid = validValue(field.schema, known.valuesFor(operation, field.name)).map((value) =>
    inBody ? JSON.stringify(value) : encodeURIComponent(String(value)),
  );
  const repeated = valid.map((text) => `${text}&${field.name}=${text}`);
  const inUrl = field.name === 'cursor' ? forgedCursor : fc.oneof(badUrlPart, badUrlPart, repeated);
  const unasked = field.name === 'cursor' ? fc.constant(null) : fc.option(valid, { freq: 2 });
  return fc.record({
    good: field.required || /^(lat|lon)$/.test(field.name) ? valid : unasked,
    bad: fc.option(inBody ? badJson : inUrl, { freq: 12 }),
  });
}

function assemble({ path, fields }: Operation, texts: (string | null)[]) {
  const sent = fields.map((field, index) => ({ ...field, text: texts[index] }));
  const within = (place: Field['in']) =>
    sent.filter((field) => field.in === place && field.text !== null);
  const query = within('query').map(({ name, text }) => `${name}=${text}`);
  const filled = path.replace(
    /{(\w+)}/g,
    (_, name) => within('path').find((field) => field.name === name)?.text ?? '',
  );
  return {
    path: query.length > 0 ? `${filled}?${query.join('&')}` : filled,
    json: `{${within('body')
      .map(({ name, text }) => `"${name}":${text}`)
      .join(',')}}`,
  };
}

/** A valid request with a few things wrong. */
export function badRequests(operation: Operation, known: Known): fc.Arbitrary<RawRequest> {
  const { method, fields, upload } = operation;
  const sometimes = <Value>(arbitrary: fc.Arbitrary<Value>) =>
    fc.oneof({ arbitrary: fc.constant(null), weight: 9 }, { arbitrary, weight: 1 });
  // A bad id in the path stops a request at the first check, so those are picked less often.
  const choices = fields.flatMap((field, at) => (field.in === 'path' ? [at] : [at, at, at]));
  const index = fc.constantFrom(-1, ...choices);
  return fc
    .record({
      forms: fc.tuple(...fields.map((field) => formsOf(operation, field, known))),
      spoiled: fc.tuple(fc.option(index, { freq: 10 }), sometimes(index)),
      token: fc.constantFrom(...known.tokensFor(operation)),
      header: sometimes(badHeader),
      wholeBody: sometimes(
        fc.oneof(
          badJson.map((json) => Buffer.from(json)),
          fc.uint8Array().map((bytes) => Buffer.from(bytes)),
        ),
      ),
      picture: upload ? fc.oneof(...known.pictures.map(damaged)) : fc.constant(null),
    })
    .map(({ forms, spoiled, token, header, wholeBody, picture }) => {
      const texts = forms.map(({ good, bad }, at) => (spoiled.includes(at) ? bad : good));
      const { path, json } = assemble(operation, texts);
      return {
        isSpoiled:
          texts.some((text, at) => text !== forms[at]?.good) ||
          Boolean(header ?? picture ?? (method !== 'GET' && wholeBody)),
        method,
        path,
        headers: {
          authorization: `Bearer ${token}`,
          'content-type': 'application/json',
          ...header,
        },
        body: method === 'GET' ? undefined : (wholeBody ?? picture ?? Buffer.from(json)),
      };
    });
}

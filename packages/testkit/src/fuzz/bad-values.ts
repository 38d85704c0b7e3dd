import fc from 'fast-check';

const nested = (depth: number, open: string, close: string) =>
  `${open.repeat(depth)}1${close.repeat(depth)}`;

const awkwardText = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'abc\udfff', '\u202e\u200b', '\r\nx: y', '\uffff\ufffd'],
  ...["' or 1=1 --", '%_\\', '{a,"b', '$1', '{{name}}', '$t(invalid)', '<script>', '../..'],
  ...['__proto__', 'constructor', 'toString', 'null', 'NaN', 'Infinity', '-0', '0x10', '1e999'],
  ...['2147483648', '-1', '1e-320', '9007199254740993', '90', '-90', '180', '-180', 'true'],
  ...['0000-00-00', '2027-02-30', '9999-12-31', '2999-12-31', '2000-01-01', '1000-01-01T00:00'],
  ...['2999-12-31T23:59', '2031-03-30T02:30', '2031-01-01T24:00', '2031-01-01T19:00Z'],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
  ...[29, 60, 300, 1000].flatMap((length) => ['🌮', 'ﷺ', 'İ', 'a '].map((c) => c.repeat(length))),
  `e${'\u0301'.repeat(290)}`,
];

const badText = fc.oneof(
  { arbitrary: fc.constantFrom(...awkwardText), weight: 4 },
  { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
);

/** JSON text, since much of it has no JavaScript value that would be written back the same. */
export const badJson = fc.oneof(
  badText.map((text) => JSON.stringify(text)),
  fc.constantFrom(
    ...['null', 'true', '[]', '{}', '[null]', '[[]]', '["\\u0000"]', '["a","a"]', '{"length":1e9}'],
    ...['0', '-0', '-1', '0.5', '1e999', '-1e999', '1e-320', '2147483648', '9'.repeat(400)],
    ...['90', '-90', '180', '-180', '{"__proto__":{"isStaff":true}}', '{"toString":1}'],
    ...[nested(20_000, '[', ']'), nested(8000, '{"a":', '}'), `[${'1,'.repeat(20_000)}1]`],
    ...[JSON.stringify('a '.repeat(30_000)), JSON.stringify('x'.repeat(70_000))],
  ),
  fc.json({ maxDepth: 3 }),
);

/** Percent-encoded, well or badly. */
export const badUrlPart = fc.oneof(
  {
    arbitrary: badText.map((text) => Buffer.from(text).toString('hex').replace(/../g, '%$&')),
    weight: 5,
  },
  {
    arbitrary: fc.constantFrom('%', '%zz', '%ff', '%ed%a0%80', '%c0%80', ',,,', 'a'.repeat(5000)),
    weight: 1,
  },
);

const keyPart = fc.oneof(
  fc.constantFrom(0, 1, -1, 2 ** 31 - 1, 2 ** 31, -(2 ** 31), 253370764800000, 2 ** 53 - 1, 1e300),
  fc.uuid(),
  fc.constantFrom('2031-05-06T19:00', '1000-01-01T00:00', '2031-05-06'),
  badText,
);

/** Shaped like the sort keys that real cursors hold, so that many get as far as a query. */
export const forgedCursor = fc
  .oneof(keyPart, fc.array(keyPart, { minLength: 2, maxLength: 3 }), fc.jsonValue({ maxDepth: 2 }))
  .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

export const badHeader = fc.constantFrom<Record<string, string>>(
  ...['text/plain', 'application/x-www-form-urlencoded', 'multipart/form-data', 'image/png', ';']
    .concat('', 'application/json; charset=utf-16', 'application/x-unparsed')
    .map((type) => ({ 'content-type': type })),
  ...['Bearer', 'Bearer a.b.c', 'Bearer e30.e30.', 'Basic \xff', `Bearer ${'a.'.repeat(3000)}`].map(
    (authorization) => ({ authorization }),
  ),
  { 'accept-language': ',;q=,__proto__' },
  { 'content-encoding': 'gzip' },
  { 'transfer-encoding': 'chunked' },
  { range: 'bytes=9-1,-0', 'if-modified-since': 'never', 'if-match': '"' },
  { 'x-forwarded-for': '\xff, ::::', host: 'a b', origin: 'null' },
  { cookie: 'a'.repeat(20_000) },
);

/** A real file with some bytes changed, or cut short. */
export const damaged = (file: Buffer) =>
  fc
    .tuple(
      fc.array(fc.tuple(fc.nat(file.length - 1), fc.nat(255)), { maxLength: 4 }),
      fc.nat(4 * file.length),
    )
    .map(([changes, length]) => {
      const copy = Buffer.from(file);
      for (const [index, byte] of changes) copy[index] = byte;
      return copy.subarray(0, length);
    });

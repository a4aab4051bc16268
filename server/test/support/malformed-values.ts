import fc from 'fast-check';

function encodeCursor(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export const malformedText = fc.oneof(
  fc.constantFrom(
    ...['', ' ', '\0', 'a\0b', '\ud800', '\r\n', '\u0308', '..', '../x', '%', '_', '*', '\\'],
    ...['"', "'", "' OR 1=1 --", '$1', '$name', 'a $$ b', '?', ':id', 'PRAGMA TABLE_INFO'],
    ...['__proto__', 'constructor', 'null', 'NaN', '-1', '0', '1.5', '1e309', '9007199254740993'],
    ...['0000-00', '9999-12', '0000-01-01', '9999-12-31', '2027-02-30', '2027-01-01T25:00:00Z'],
    ...['00000000-0000-0000-0000-000000000000', 'x'.repeat(3_000), '😀'.repeat(255)],
  ),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }).map(encodeCursor),
);

export const malformedValue = fc.oneof(
  { arbitrary: malformedText, weight: 4 },
  fc.constantFrom(undefined, null, true, 0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, [], {}),
  fc.array(fc.oneof(malformedText, fc.uuid())),
  fc.jsonValue({ maxDepth: 3 }),
);

export const malformedBody = fc.oneof(
  fc.constantFrom('', '{', '{"a":', '[]', 'null', '1', '{"__proto__":{"a":1}}', '['.repeat(50_000)),
  fc.uint8Array(),
);

export const malformedHeaders = fc.constantFrom(
  ...['text/plain', 'application/json; charset=utf-7', 'application/json;;'].map(value => ({
    'Content-Type': value,
  })),
  ...['gzip', 'br', 'unknown'].map(value => ({ 'Content-Encoding': value })),
  ...['bytes=', 'bytes=5-1', 'bytes=99999999-', 'bytes=0-1,3-4'].map(value => ({ Range: value })),
  ...['Bearer', 'Bearer $1', 'Basic ='].map(value => ({ Authorization: value })),
  { 'If-Match': '"x"' },
  { 'If-Modified-Since': 'never' },
  { 'X-Client-Model': '%E0%A4%A' },
  { 'Accept-Language': '*;q=x, -' },
);

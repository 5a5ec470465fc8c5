import fc from 'fast-check';

import { OPEN_API_DOCUMENT } from './operations.ts';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const REQUESTS_PER_OPERATION = Number(process.env.BAD_INPUT_REQUEST_COUNT ?? 12);

/** `undefined` removes the field. */
const WRONG_TYPES = [undefined, null, 'text', -1.5, [[]], { unknown: {} }];
const BAD_TEXTS = ['', 'a\0b', '\ud800', `'"\\%_{{x}}$t(x)<b>`, 'x'.repeat(6000)];
const BAD_NUMBERS = [-1, 0, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];
const BAD_VALUES_BY_FORMAT = {
  uuid: ['a\0b', '00000000-0000-0000-0000-000000000000'],
  date: ['2027-02-30', '0000-01-01', '1900-01-01', '2100-12-31', '9999-12-31', '2027-03-02\0'],
  'date-time': ['2027-02-30T25:00:00Z', '0000-01-01T00:00:00Z', '0001-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
};
/** Patterns describe months, times, cursors and PINs. */
const BAD_PATTERN_VALUES = ['2027-13', '2000-01', '2099-12', '24:60', '9'.repeat(15), 'a\0b'];
const BAD_FILES = [
  Buffer.alloc(0),
  Buffer.from('Name,Surname\n\0,"\n'),
  Buffer.from('ffd8ffe000104a464946', 'hex'),
  Buffer.from('504b030414000000', 'hex'),
];
const OVERSIZED_TEXT = 'x'.repeat(1_100_000);
const OVERSIZED_FILE = Buffer.alloc(16_000_000);

/** Follows references, and returns each alternative of a union. */
function resolveSchemas(schema) {
  if (schema.$ref) return resolveSchemas(OPEN_API_DOCUMENT.components.schemas[schema.$ref.split('/').at(-1)]);
  return (schema.anyOf ?? schema.oneOf ?? schema.allOf)?.flatMap(resolveSchemas) ?? [schema];
}

function listBadScalars({ type, format, pattern, minimum, maximum, maxLength }) {
  if (type === 'integer' || type === 'number') return [...BAD_NUMBERS, minimum, maximum];
  if (type !== 'string') return [];
  return BAD_VALUES_BY_FORMAT[format] ?? (pattern ? BAD_PATTERN_VALUES : [...BAD_TEXTS, 'W'.repeat(maxLength ?? 1)]);
}

/** Returns copies of `validValue`, each with one part replaced by an invalid or extreme value. */
function listBadValues(schema, validValue) {
  const badValues = resolveSchemas(schema).flatMap((alternative) => {
    if (alternative.properties) return listBadObjects(alternative.properties, validValue);
    if (!alternative.items) return listBadScalars(alternative);
    const [firstItem, ...otherItems] = validValue ?? [];
    const badItems = listBadValues(alternative.items, firstItem);
    return [[], [firstItem, firstItem], Array(2000).fill(firstItem), ...badItems.map((item) => [item, ...otherItems])];
  });
  return [...new Set([...WRONG_TYPES, ...badValues])];
}

function listBadObjects(properties, validObject) {
  return Object.entries(properties).flatMap(([name, schema]) =>
    listBadValues(schema, validObject?.[name]).map((value) => ({ ...validObject, [name]: value })),
  );
}

/** A URL and a multipart body carry only text. */
function serializeFields(fields, encodeText = (text) => text) {
  return Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [
        name,
        encodeText(typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value)),
      ]),
  );
}

function listBadParameters({ parameters = [] }, location, validParameters) {
  const entries = parameters.filter((parameter) => parameter.in === location).map(({ name, schema }) => [name, schema]);
  return listBadObjects(Object.fromEntries(entries), validParameters);
}

function listBadBodies({ requestBody }, { body, file }) {
  if (!requestBody) return [];
  const [{ properties }] = resolveSchemas(Object.values(requestBody.content)[0].schema);
  const fields = Object.fromEntries(Object.entries(properties).filter(([name]) => name !== 'file'));
  const badBodies = listBadObjects(fields, body);
  return file ? badBodies.map((badBody) => serializeFields(badBody)) : [undefined, [], ...badBodies];
}

/** Returns a seeded sample of requests that differ from the valid `example` in one value. */
export function sampleBadRequests(operation, example) {
  const changes = [
    ...listBadParameters(operation, 'path', example.params)
      // An empty segment would select another route.
      .filter((params) => !Object.values(params).includes(''))
      .map((params) => ({ params: serializeFields(params, encodeURIComponent) })),
    ...listBadParameters(operation, 'query', example.query).map((query) => ({ query: serializeFields(query) })),
    ...listBadBodies(operation, example).map((body) => ({ body })),
  ];
  const sampleSize = Math.min(REQUESTS_PER_OPERATION, changes.length);
  const [sample] = fc.sample(fc.subarray(changes, { minLength: sampleSize, maxLength: sampleSize }), {
    seed: SEED,
    numRuns: 1,
  });
  if (example.file) sample.push(...[...BAD_FILES, OVERSIZED_FILE].map((file) => ({ file })));
  else if (operation.requestBody) sample.push({ body: { ...example.body, padding: OVERSIZED_TEXT } });
  return sample.map((change) => ({ ...example, ...change }));
}

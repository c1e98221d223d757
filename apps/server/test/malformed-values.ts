const hostileTexts = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  'a\udfffb',
  '\u202e\r\n',
  '%',
  '%00',
  '\\',
  "'; select 1; --",
  '{{x}} $t(common.errors.internal)',
  '<b>&',
  '../..',
  '__proto__',
  'constructor',
  'İßǅ🎮',
  '\u0301'.repeat(150),
  'a '.repeat(90),
  'x'.repeat(5000),
  '0000-01-01T00:00:00.000Z',
  '9999-12-31T23:59:59.999Z',
  '00000000-0000-0000-0000-000000000000',
  '1e400',
  'NaN',
];
const hostileNumbers = [0, -0, -1, 0.5, 1e-320, 2 ** 15, 2 ** 31, 2 ** 53, 1e21, 1.7e308, -1.7e308];
const wrongTypes = [null, true, false, [], [[]], [null], {}, { toString: 1 }];
const hostile = [...hostileTexts, ...hostileNumbers, ...wrongTypes];

/** A value for a JSON Schema: at or just past its bounds, or nothing like what it asks for. */
export function borderline(random, schema = {}, depth = 0) {
  const choices = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (choices) return borderline(random, random.pick(choices), depth);
  if (random.chance(0.35) || depth > 4) return random.pick(hostile);
  if (schema.enum) return random.pick(schema.enum);
  const near = (bound) => bound + random.pick([0, 0, 1, -1]);
  switch ([schema.type].flat()[0]) {
    case 'integer':
    case 'number':
      return near(random.pick([schema.minimum ?? 0, schema.maximum ?? 2 ** 31]));
    case 'boolean':
      return random.chance(0.5);
    case 'string':
      return random.chance(0.5)
        ? random.pick(hostileTexts)
        : random.pick(['a', 'ü', '7']).repeat(Math.max(0, near(schema.maxLength ?? 20)));
    case 'array': {
      const length = random.pick([0, 1, 2, near(Math.min(schema.maxItems ?? 3, 100))]);
      return Array(length).fill(borderline(random, schema.items, depth + 1));
    }
    case 'object':
      return alterFields(random, schema, {}, depth);
    default:
      return random.pick(hostile);
  }
}

/** A valid object with one or two fields changed or removed, so that it gets past the rest. */
export function alterFields(random, schema, valid, depth = 0) {
  const variant = random.pick(schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [schema]);
  const fields = Object.entries(variant.properties ?? { unknown: {} });
  const altered = { ...valid };
  for (let changes = 1 + random.below(2); changes > 0 && fields.length > 0; changes--) {
    const [name, field] = random.pick(fields);
    const first = Array.isArray(altered[name]) && altered[name][0];
    if (random.chance(0.1)) delete altered[name];
    else if (typeof first === 'object' && first && field.items && random.chance(0.7)) {
      altered[name] = [alterFields(random, field.items, first, depth + 1)];
    } else altered[name] = borderline(random, field, depth + 1);
  }
  return altered;
}

/** A cursor is base64url JSON. One of its values is swapped, or its text is damaged. */
export function alterCursor(random, cursor) {
  if (random.chance(0.2))
    return cursor.slice(0, random.below(cursor.length)) + random.pick(['', 'A', '_']);
  let position;
  try {
    position = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    position[random.pick(Object.keys(position))] = random.pick(hostile);
  } catch {
    position = random.pick(hostile);
  }
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** Percent-encodes even a lone surrogate, as the three bytes that no decoder accepts. */
export const encode = (value) =>
  [...(typeof value === 'object' ? JSON.stringify(value) : String(value))]
    .map((letter) => (letter.isWellFormed() ? encodeURIComponent(letter) : '%ED%A0%80'))
    .join('');

/** Values of the wrong type, which any field can be sent. `undefined` leaves it out. */
const OF_ANY_TYPE = [
  undefined,
  null,
  true,
  0,
  -1,
  1.5,
  '',
  'x',
  [],
  [null],
  {},
  {toString: 1},
];

const TEXT = [
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '\u202e\u200b',
  'a\r\nb',
  '😀'.repeat(20),
  '٠١٢٣٤٥٦٧',
  'İß'.repeat(30),
  '\'"\\%_;--',
  '<b>&amp;',
  '__proto__',
  'x'.repeat(5000),
  Buffer.from('9'.repeat(15) + ' x').toString('base64url'),
];

const NUMBERS = [
  2 ** 31,
  2 ** 53 - 1,
  -(2 ** 53),
  1e308,
  1e-7,
  '1',
  '1e400',
  'NaN',
];

const DATES = [
  '2000-01-01',
  '2199-12-31',
  '2027-02-30',
  '0000-01-01',
  '9999-12-31',
  '2027-6-7',
];

const INSTANTS = [
  ...DATES.map(date => `${date}T00:00:00Z`),
  '2000-01-01T00:00:00+23:59',
  '2199-12-31T23:59:59.999999999-23:59',
  '2027-06-07T23:59:60Z',
  '2027-06-07T09:00:00',
  '+275760-09-13T00:00:00.000Z',
];

const TIMES = ['00:00', '23:59', '24:00', '24:01', '9:00'];

/** Values at and past the edges of what a JSON Schema allows. */
function edgesOf(schema) {
  const {type, format, pattern, maxLength, minimum, maximum, items} = schema;
  const values = [
    ...(schema.enum ?? []),
    ...(schema.anyOf ?? schema.oneOf ?? []).flatMap(edgesOf),
  ];
  const types = [type].flat();
  if (types.includes('string')) {
    values.push(
      ...TEXT,
      ...({date: DATES, 'date-time': INSTANTS}[format] ?? []),
    );
  }
  if (pattern && new RegExp(pattern).test('12:30')) {
    values.push(...TIMES);
  }
  if (maxLength) {
    // Varied characters, because PostgreSQL compresses what it indexes.
    const longest = Array.from({length: maxLength}, (_, index) =>
      String.fromCodePoint(0x20000 + ((index * 7919) % 40_000)),
    ).join('');
    values.push(longest, `${longest}x`);
  }
  if (types.includes('integer') || types.includes('number')) {
    const bounds = [minimum, maximum].filter(bound => bound !== undefined);
    values.push(
      ...NUMBERS,
      ...bounds.flatMap(bound => [bound - 1, bound, bound + 1]),
    );
  }
  if (items) {
    const inside = edgesOf(items);
    values.push(...inside.map(value => [value]), Array(2000).fill(inside[0]));
  }
  return values;
}

export function oddValuesFor(schema) {
  return [...new Set([...OF_ANY_TYPE, ...edgesOf(schema)])];
}

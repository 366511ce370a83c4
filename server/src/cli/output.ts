import Table from 'cli-table3';

/** Users' text stays text: it cannot move the cursor or reorder a line. */
export function printable(value: unknown): string {
  const shown = Array.isArray(value) ? value.join(', ') : String(value ?? '');
  return shown.replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu, ' ');
}

export type Columns<Item> = Record<string, (item: Item) => unknown>;

function plainTable(rows: unknown[][]): string {
  const lines =
    'top top-mid top-left top-right bottom bottom-mid bottom-left bottom-right left left-mid mid mid-mid right right-mid middle';
  const table = new Table({
    chars: Object.fromEntries(lines.split(' ').map(line => [line, ''])),
    style: {
      'padding-left': 0,
      'padding-right': 2,
      head: [],
      border: [],
      compact: true,
    },
  });
  table.push(...rows.map(row => row.map(printable)));
  return table.toString().replace(/ +$/gm, '');
}

/** One row for each item, under the columns' names. */
export function listTable<Item>(items: Item[], columns: Columns<Item>): string {
  const cells = Object.values(columns);
  return items.length === 0
    ? 'None.'
    : plainTable([
        Object.keys(columns),
        ...items.map(item => cells.map(cell => cell(item))),
      ]);
}

/** One row for each of an item's columns. */
export function recordTable<Item>(item: Item, columns: Columns<Item>): string {
  return plainTable(
    Object.entries(columns).map(([name, cell]) => [name, cell(item)]),
  );
}

import type {Page, PageQuery} from '@doctor-companion/domain';
import {sql, type SelectQueryBuilder} from 'kysely';
import {invalidField} from '../http/errors';

/** A list's order. `id` breaks ties, so an index should end in `(column, id)`. */
export interface Order<Row> {
  column: keyof Row & string;
  type: 'number' | 'text';
  direction: 'asc' | 'desc';
}

const CURSOR = {
  number: /^(\d{1,15}) ([\w-]+)$/,
  text: /^([\w-]+) ([\w-]+)$/,
};

/** The position that a cursor names. A text column must hold dates or ids. */
function positionOf(cursor: string, type: keyof typeof CURSOR) {
  const [, value, id] =
    CURSOR[type].exec(Buffer.from(cursor, 'base64url').toString()) ?? [];
  if (value === undefined || id === undefined) {
    throw invalidField(
      'cursor',
      'bad_cursor',
      'Use the nextCursor of this list.',
    );
  }
  return {value: type === 'number' ? Number(value) : value, id};
}

/** Turns up to `limit + 1` ordered rows into a page. */
export function toPage<Row extends {id: string}, Item>(
  rows: Row[],
  {column}: Order<Row>,
  limit: number,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: last
      ? Buffer.from(`${last[column]} ${last.id}`).toString('base64url')
      : null,
  };
}

/** Keyset paging, so that a late page costs what the first one does. */
export async function readPage<
  Schema,
  From extends keyof Schema,
  Row extends {id: string},
  Item,
>(
  query: SelectQueryBuilder<Schema, From, Row>,
  order: Order<Row>,
  {cursor, limit}: PageQuery,
  toItem: (row: Row) => Item,
): Promise<Page<Item>> {
  const column = sql.ref(order.column);
  let remaining = query;
  if (cursor) {
    const {value, id} = positionOf(cursor, order.type);
    const beyond = sql.raw(order.direction === 'asc' ? '>' : '<');
    remaining = query.where(
      sql<boolean>`(${column}, id) ${beyond} (${value}, ${id})`,
    );
  }
  const rows = await remaining
    .orderBy(column, order.direction)
    .orderBy(sql.ref('id'), order.direction)
    .limit(limit + 1)
    .execute();
  return toPage<Row, Item>(rows as Row[], order, limit, toItem);
}

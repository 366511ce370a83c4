import {
  sql,
  type Compilable,
  type CompiledQuery,
  type DialectAdapter,
  type RawBuilder,
} from 'kysely';
import type {Db} from './tables';

type Value = string | number | null;
type Placeholder<Args> = <Name extends keyof Args & string>(
  name: Name,
) => RawBuilder<Args[Name]>;

class Hole {
  constructor(readonly name: string) {}
}

/**
 * A query for a hot path, built and compiled once for each database instead of
 * on every call. Call it as `precompiled<Args>()(build)`.
 */
export function precompiled<Args extends Record<string, Value>>() {
  return <Row>(build: (db: Db, arg: Placeholder<Args>) => Compilable<Row>) => {
    const compiledFor = new WeakMap<DialectAdapter, CompiledQuery<Row>>();
    return async (db: Db, args: Args): Promise<Row[]> => {
      // Each transaction is a new `db`, but shares its database's adapter.
      const {adapter} = db.getExecutor();
      let query = compiledFor.get(adapter);
      if (!query) {
        query = build(db, name => sql`${new Hole(name)}`).compile();
        compiledFor.set(adapter, query);
      }
      const parameters = query.parameters.map(value =>
        value instanceof Hole ? args[value.name] : value,
      );
      return (await db.executeQuery<Row>({...query, parameters})).rows;
    };
  };
}

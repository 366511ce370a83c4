import {
  sql,
  type Compilable,
  type CompiledQuery,
  type RawBuilder,
} from 'kysely';
import type {Db} from './tables';

type Value = string | number;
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
    const compiledFor = new WeakMap<Db, CompiledQuery<Row>>();
    return async (db: Db, args: Args): Promise<Row[]> => {
      let query = compiledFor.get(db);
      if (!query) {
        query = build(db, name => sql`${new Hole(name)}`).compile();
        compiledFor.set(db, query);
      }
      const parameters = query.parameters.map(value =>
        value instanceof Hole ? args[value.name] : value,
      );
      return (await db.executeQuery<Row>({...query, parameters})).rows;
    };
  };
}

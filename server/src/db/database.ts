import type {Db} from './tables';

/** All that differs between SQLite and PostgreSQL. */
export interface Database {
  db: Db;
  /** Holds a named lock until the transaction ends. */
  lock(transaction: Db, name: string): Promise<void>;
  /** Tells the other server processes, at commit, that a provider's data moved. */
  announce(transaction: Db, providerId: string): Promise<void>;
  /** Hears what the other server processes announce. */
  listen(hear: (providerId: string) => void): Promise<void>;
  close(): Promise<void>;
}

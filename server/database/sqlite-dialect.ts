import { setTimeout } from 'node:timers/promises';

import {
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
  SelectQueryNode,
  SqliteAdapter,
  SqliteDialect,
} from 'kysely';
import type Libsql from 'libsql';

export const LOCK_WAIT_MS = 40_000;
const LOCK_RETRY_MS = 5;
const MAX_PREPARED_STATEMENTS = 100;

/** The one libsql connection, and whose transaction is open on it. */
class SharedConnection {
  private readonly prepared = new Map<string, Libsql.Statement>();
  private transaction?: { ended: Promise<void>; end(): void };

  constructor(private readonly sqlite: Libsql.Database) {}

  /** Runs `work` once no transaction is open here and no other connection's lock is in its way. */
  async whenFree<Result>(work: () => Result): Promise<Result> {
    const deadline = performance.now() + LOCK_WAIT_MS;
    for (;;) {
      while (this.transaction) await this.transaction.ended;
      try {
        return work();
      } catch (error) {
        if (!(error as { code?: string }).code?.startsWith('SQLITE_BUSY') || performance.now() > deadline) throw error;
      }
      await setTimeout(LOCK_RETRY_MS);
    }
  }

  begin(): void {
    this.sqlite.exec('begin immediate');
    let end!: () => void;
    this.transaction = { ended: new Promise((resolve) => (end = resolve)), end };
  }

  finish(how: 'commit' | 'rollback'): void {
    try {
      if (how === 'commit') this.sqlite.exec('commit');
    } finally {
      // After some faults, such as a full disk, SQLite has rolled back already.
      if (this.sqlite.inTransaction) this.sqlite.exec('rollback');
      this.transaction?.end();
      this.transaction = undefined;
    }
  }

  run<Row>({ sql, parameters }: CompiledQuery): QueryResult<Row> {
    if (this.prepared.size >= MAX_PREPARED_STATEMENTS) this.prepared.clear();
    const statement = this.prepared.get(sql) ?? this.sqlite.prepare(sql);
    this.prepared.set(sql, statement);
    if (statement.reader) return { rows: statement.all(parameters) as Row[] };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  }
}

/** One caller's use of the shared connection. */
class Lease implements DatabaseConnection {
  private isInTransaction = false;

  constructor(private readonly shared: SharedConnection) {}

  async begin(): Promise<void> {
    await this.shared.whenFree(() => this.shared.begin());
    this.isInTransaction = true;
  }

  finish(how: 'commit' | 'rollback'): void {
    if (!this.isInTransaction) return;
    this.isInTransaction = false;
    this.shared.finish(how);
  }

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    if (this.isInTransaction) return this.shared.run(query);
    if (SelectQueryNode.is(query.query)) return this.shared.whenFree(() => this.shared.run(query));
    // libsql leaves a statement that met a lock unfinished, which blocks later commits. So the lock is taken first.
    await this.begin();
    try {
      const result = this.shared.run<Row>(query);
      this.finish('commit');
      return result;
    } finally {
      this.finish('rollback');
    }
  }

  streamQuery(): never {
    throw new Error('Queries are not streamed');
  }
}

class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/**
 * Kysely's own driver waits for another connection's lock with the whole process stopped, and prepares each statement
 * anew. Here reads go on while a write waits, and migrations are one transaction.
 */
export class LibsqlDialect extends SqliteDialect {
  private readonly shared: SharedConnection;

  constructor(private readonly sqlite: Libsql.Database) {
    super({ database: sqlite });
    this.shared = new SharedConnection(sqlite);
  }

  /** Runs pragmas, which cannot be part of a transaction. */
  configure(pragmas: string): Promise<void> {
    return this.shared.whenFree(() => void this.sqlite.exec(pragmas));
  }

  override createAdapter(): SqliteAdapter {
    return new TransactionalAdapter();
  }

  override createDriver(): Driver {
    const { shared } = this;
    return {
      init: async () => undefined,
      acquireConnection: async () => new Lease(shared),
      releaseConnection: async () => undefined,
      beginTransaction: (lease: Lease) => lease.begin(),
      commitTransaction: async (lease: Lease) => lease.finish('commit'),
      rollbackTransaction: async (lease: Lease) => lease.finish('rollback'),
      destroy: () => shared.whenFree(() => void this.sqlite.close()),
    };
  }
}

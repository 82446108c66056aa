import { createRound } from '@tap-in/golf-rules';
import { buildRound } from '@tap-in/golf-rules/test';
import { randomUUID } from 'node:crypto';

import type { Session } from '@/services/api/api';
import { createCatalog } from '@/services/catalog/createCatalog';
import type { Services } from '@/services/services';
import { openAccount, type AccountRuntime } from '@/store/openAccount';
import { addRound, editRound, loadRound, type RoundEdit } from '@/store/rounds/roundThunks';
import { synchronizeAccount } from '@/store/sync/outboxThunks';
import { createSqliteDatabaseService } from '@test/sqliteDatabaseService';

import { API_URL } from '../support/environment';

/** The app's real store, SQLite storage and sync worker, without screens. */
export class SyncClient {
  private runtime!: AccountRuntime;
  private readonly services = {
    apiUrl: API_URL,
    databaseService: createSqliteDatabaseService(),
    crashReporter: { reportError: console.error },
  } as Services;

  constructor(
    private readonly session: Session,
    private readonly clockSkewMs: number,
  ) {}

  /** Starts the app, or kills it and starts it again on the same database. */
  async restart() {
    await this.stop();
    const { services, session } = this;
    this.runtime = await openAccount({
      services,
      session,
      catalog: createCatalog(services.databaseService),
      onUnauthorized() {},
    });
  }

  async stop() {
    await this.runtime?.close();
  }

  async startRound() {
    const round = createRound({
      id: randomUUID(),
      setup: buildRound().setup,
      visibility: 'public',
      now: Date.now() + this.clockSkewMs,
    });
    await this.runtime.store.dispatch(addRound(round));
    return round.id;
  }

  getRound(roundId: string) {
    return this.runtime.store.dispatch(loadRound(roundId));
  }

  editRound(roundId: string, edit: RoundEdit) {
    return this.runtime.store.dispatch(
      editRound(roundId, (round, now) => edit(round, now + this.clockSkewMs)),
    );
  }

  synchronize() {
    return this.runtime.store.dispatch(synchronizeAccount());
  }

  getOutbox() {
    return this.runtime.store.getState().sync.outbox;
  }
}

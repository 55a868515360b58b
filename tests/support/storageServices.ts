import { createHash, webcrypto } from 'node:crypto';

import { createFakeServices } from '../../dev/fakes/createFakeServices';

const INTERRUPTED_METHODS = {
  fileSystem: ['createDirectory', 'delete', 'rename', 'openWriter', 'createPickedDirectoryFile'],
  keyStore: ['setItem', 'deleteItem'],
  database: ['open', 'delete'],
  notifications: ['deleteAll'],
  calendar: ['deleteEvent'],
};
const ASYNC_SERVICE_NAMES = ['keyStore', 'notifications', 'calendar'];

/** Fakes for a test that renders nothing. */
export function createStorageServices(options = {}) {
  return createFakeServices({ crypto: webcrypto, nowMs: 1_800_000_000_000, ...options });
}

/** Returns deterministic bytes in which no two chunks are equal. */
export function createBytes(byteCount, seed = 'seed') {
  return new Uint8Array(createHash('shake256', { outputLength: byteCount }).update(seed).digest());
}

/** Jest compares large arrays slowly, so tests compare their hashes. */
export function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

/**
 * Counts each device write and SQL statement as a step. The step at `stepIndex` throws. With
 * `mode: 'kill'` so does every later one, and the database then closes, as when the process ends.
 */
function interruptStep(services, stepIndex, mode) {
  let stepCount = 0;
  let isInsideStep = false;
  let sqliteClient = null;
  const spies = [];

  function intercept(target, methodName, { isAsync = false, onResult = undefined } = {}) {
    const method = target[methodName].bind(target);
    const spy = jest.spyOn(target, methodName).mockImplementation((...parameters) => {
      if (isInsideStep) return method(...parameters);
      const currentIndex = stepCount++;
      if (mode === 'kill' ? currentIndex >= stepIndex : currentIndex === stepIndex) {
        const error = new Error(`Interrupted ${methodName} at stepIndex ${stepIndex}`);
        if (isAsync) return Promise.reject(error);
        throw error;
      }
      isInsideStep = true;
      try {
        const result = method(...parameters);
        onResult?.(result);
        return result;
      } finally {
        isInsideStep = false;
      }
    });
    spies.push(spy);
  }

  function interceptStatements({ db }) {
    if (sqliteClient === db.session.client) return;
    sqliteClient = db.session.client;
    intercept(sqliteClient, 'prepare');
  }

  const resultHandlers = {
    openWriter: (writer) => intercept(writer, 'append', { isAsync: true }),
    open: interceptStatements,
  };
  for (const [serviceName, methodNames] of Object.entries(INTERRUPTED_METHODS)) {
    const isAsync = ASYNC_SERVICE_NAMES.includes(serviceName);
    for (const name of methodNames) {
      intercept(services[serviceName], name, { isAsync, onResult: resultHandlers[name] });
    }
  }

  return {
    interceptStatements,
    /** Removes the interruption and reports whether `stepIndex` was reached. */
    stop() {
      for (const spy of spies) spy.mockRestore();
      if (mode === 'kill' && services.database.isOpen) {
        // SQLite's journal undoes an open transaction. The savepoint ensures that there is one.
        sqliteClient?.exec('SAVEPOINT interruption; ROLLBACK');
        services.database.close();
      }
      return stepCount > stepIndex;
    },
  };
}

/**
 * Runs `act` on a new `arrange()` once for each of its steps, interrupted there, and then `assert`.
 * `arrange` returns `services` and any open `storage`. `mode` is `fail` or `kill`.
 */
export async function interruptEachStep({ mode, arrange, act, assert }) {
  for (let stepIndex = 0; ; stepIndex++) {
    const context = await arrange();
    const interruption = interruptStep(context.services, stepIndex, mode);
    if (context.storage) interruption.interceptStatements(context.storage);
    const [outcome] = await Promise.allSettled([act(context)]);
    if (!interruption.stop()) {
      expect(outcome).toMatchObject({ status: 'fulfilled' });
      expect(stepIndex).toBeGreaterThan(0);
      return;
    }
    await assert(context, { stepIndex, outcome });
  }
}

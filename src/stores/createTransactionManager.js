import { TRANSACTION_LOG_KEY } from '../constants/storageKeys';

/**
 * Makes writes atomic on a storage that has no transactions.
 *
 * A participant is a function `prepareCommit(changes)` that returns the
 * `[key, text]` entries to write and `updateState`, which applies them in memory.
 * A commit of one entry is one write. A commit of several first writes its changes
 * to a write-ahead log. Once that write returns the commit stands: entries that
 * are not written are retried before the next commit and at the next launch.
 */
export function createTransactionManager(database, quarantine) {
  const participants = new Map();
  let stagedChanges = null;
  let pendingEntries = [];

  function registerParticipant(name, prepareCommit) {
    participants.set(name, prepareCommit);
  }

  function prepareCommits(changesByName) {
    return Object.entries(changesByName).map(([name, changes]) =>
      participants.get(name)(changes),
    );
  }

  function flushPendingEntries() {
    quarantine.savePendingValues();
    while (pendingEntries.length > 0) {
      database.writeText(...pendingEntries[0]);
      pendingEntries.shift();
    }
  }

  function writeLoggedEntries(entries) {
    pendingEntries = [...entries, [TRANSACTION_LOG_KEY, null]];
    try {
      flushPendingEntries();
    } catch {
      // The log holds the commit. The next commit retries, and throws if it fails again.
    }
  }

  function commitChanges(changesByName) {
    const commits = prepareCommits(changesByName);
    const entries = commits.flatMap(commit => commit.entries);
    if (entries.length === 0) {
      return;
    }
    flushPendingEntries();
    if (entries.length === 1) {
      database.writeText(...entries[0]);
    } else {
      database.writeText(TRANSACTION_LOG_KEY, JSON.stringify(changesByName));
      writeLoggedEntries(entries);
    }
    commits.forEach(commit => commit.updateState());
  }

  /**
   * Commits all store writes of the synchronous `callback`, or none if anything throws.
   * Reads inside `callback` return the state before the transaction.
   */
  function runTransaction(callback) {
    if (stagedChanges) {
      return callback();
    }
    const changesByName = {};
    let result;
    stagedChanges = changesByName;
    try {
      result = callback();
    } finally {
      stagedChanges = null;
    }
    commitChanges(changesByName);
    return result;
  }

  /** Adds `change` to the open transaction, or commits it alone when none is open. */
  function submitChange(name, change) {
    runTransaction(() => {
      stagedChanges[name] ??= [];
      stagedChanges[name].push(change);
    });
  }

  /** Completes the commit, if any, that the log holds. */
  function replayLog() {
    pendingEntries = [];
    const commits = quarantine.readJson(TRANSACTION_LOG_KEY, prepareCommits);
    if (commits) {
      writeLoggedEntries(commits.flatMap(commit => commit.entries));
      commits.forEach(commit => commit.updateState());
    }
  }

  return { registerParticipant, runTransaction, submitChange, replayLog };
}

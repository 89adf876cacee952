/** A reason to refuse a backup. `code` names the cause and `details` locates it. */
export class BackupError extends Error {
  constructor(code, details = {}) {
    super(`Backup refused with code "${code}": ${JSON.stringify(details)}`);
    this.code = code;
    this.details = details;
  }
}

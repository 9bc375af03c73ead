export interface BackupStateRow {
  id: number;
  lastBackupAt: string | null;
  lastFailed: number;
  /** Set while a server is taking the daily backup. */
  claimedAt: string | null;
}

export interface OperationsTables {
  backupState: BackupStateRow;
}

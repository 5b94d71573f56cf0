type BackupErrorCode =
  | 'notArchive'
  | 'notBackup'
  | 'multipleBackups'
  | 'newerVersion'
  | 'unsafePath'
  | 'tooManyEntries'
  | 'tooLarge'
  | 'extractionFailed'
  | 'missingMember'
  | 'invalidMember';

/** A refusal to create or restore a backup. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;
  /** The missing or invalid member, relative to the manifest's directory. */
  readonly memberPath?: string;

  constructor(code: BackupErrorCode, message: string, memberPath?: string) {
    super(message);
    this.code = code;
    this.memberPath = memberPath;
  }
}

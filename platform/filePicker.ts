export interface PickedFile {
  /** `destinationPath` is a `FileSystem` path that must not exist. The user's file is left unchanged. */
  copyFile(destinationPath: string): Promise<void>;
}

export interface FilePicker {
  /** Opens the system picker for one ZIP file. Resolves to null when the user cancels. */
  pickArchive(): Promise<PickedFile | null>;
}

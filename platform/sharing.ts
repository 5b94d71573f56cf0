export interface Sharing {
  /** Opens the share sheet for a file in the cache directory. Dismissing it is not an error. */
  shareFile(path: string, mimeType: string): Promise<void>;
}

/** Percent-encodes each segment, so that `#`, `?` and `%` in a file name stay part of the path. */
export function toFileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

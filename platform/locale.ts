export interface Locale {
  /** The user's BCP 47 language tags, most preferred first. */
  getLanguageTags(): string[];
  getDecimalSeparator(): string;
}

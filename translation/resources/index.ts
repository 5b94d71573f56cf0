import de from './de';
import en from './en';
import es from './es';
import fr from './fr';
import it from './it';
import nl from './nl';

// Plurals have `_one` and `_other` keys only. The `_many` category of es, fr and it applies to
// exact multiples of 1,000,000, which no count reaches.
export const RESOURCES = {
  en: {translation: en},
  de: {translation: de},
  es: {translation: es},
  fr: {translation: fr},
  it: {translation: it},
  nl: {translation: nl},
} satisfies Record<string, {translation: typeof en}>;

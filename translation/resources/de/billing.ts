import type en from '../en/billing';

export default {
  title: 'Clapmark Pro',
  features: {
    ltc: {title: 'LTC-Out', detail: 'Timecode per Kabel an jeden Audioeingang'},
    sync: {title: 'Jam und Sync-Tools', detail: 'Externen TC lesen, Offset setzen, Drift messen'},
    voice: {title: 'Sprachnotizen', detail: 'Mit Pre-Roll, auf diesem Handy transkribiert'},
    markers: {title: 'Marker', detail: 'Kopierer, Nächster Teil und Nächstes Kapitel'},
    exports: {title: 'CSV, XML und EDL', detail: 'Für Premiere, Resolve, Final Cut und Avid'},
  },
  prices: {
    day_one: '{{price}} pro Tag',
    day_other: '{{price}} alle {{count}} Tage',
    week_one: '{{price}} pro Woche',
    week_other: '{{price}} alle {{count}} Wochen',
    month_one: '{{price}} pro Monat',
    month_other: '{{price}} alle {{count}} Monate',
    year_one: '{{price}} pro Jahr',
    year_other: '{{price}} alle {{count}} Jahre',
  },
  renewal: 'Verlängert sich automatisch. Jederzeit kündbar.',
  renewalTerms:
    'Dein Store-Konto wird beim Kauf und bei jeder Verlängerung belastet, sofern du nicht mindestens 24 Stunden vorher im Store kündigst. Alles, was du loggst, bleibt dir auch nach dem Ende von Pro.',
  buy: 'Pro kaufen',
  restore: 'Käufe wiederherstellen',
  upgrade: 'Auf Pro upgraden',
  manage: 'Abo verwalten',
  unlocked: 'Pro ist aktiv.',
  cancelled: 'Kauf abgebrochen. Dir wurde nichts berechnet.',
  inactive: 'Dieses Store-Konto hat kein aktives Abo.',
  failures: {
    timeout:
      'Der Store hat noch nicht geantwortet. Kommt ein Kauf zustande, wird Pro von selbst freigeschaltet.',
    unavailable: 'Der Store ist nicht erreichbar. Prüfe deine Verbindung.',
    failed: 'Der Store hat die Anfrage abgelehnt. Prüfe dort dein Konto und deine Zahlungsmethode.',
  },
  lockReasons: {
    pending:
      'Dein Kauf wartet auf Genehmigung oder Zahlung. Pro wird freigeschaltet, sobald er abgeschlossen ist.',
    unconfirmed:
      'Geh online, um dein Abo zu bestätigen. Offline gilt Pro {{days}} Tage und braucht das richtige Datum auf deinem Handy.',
    expired: 'Dein Abo ist abgelaufen. Alles, was du geloggt hast, ist noch da.',
  },
  offlineWarning_one: 'Geh innerhalb eines Tages online, um Pro zu behalten.',
  offlineWarning_other: 'Geh innerhalb von {{count}} Tagen online, um Pro zu behalten.',
  subscription: 'Abo',
  status: 'Status',
  statuses: {
    free: 'Kostenlos',
    active: 'Pro',
    unconfirmed: 'Nicht bestätigt',
    expired: 'Abgelaufen',
  },
  expiresAt: 'Bezahlt bis',
  lastCheckedAt: 'Zuletzt geprüft',
  date: '{{date, datetime(day: numeric; month: short; year: numeric)}}',
  privacy: {
    title: 'Datenschutz',
    sections: {
      collection: {
        title: 'Es wird nichts erhoben',
        text: 'Clapmark hat weder Konto noch Server, Analyse oder Werbung. Die App sendet nichts über dich oder deine Drehs an ihre Entwickler.',
      },
      storage: {
        title: 'Deine Projekte',
        text: 'Projekte, Notizen und Aufnahmen werden auf diesem Handy gespeichert und kommen nicht in Cloud-Backups. Sie verlassen es nur, wenn du einen Export oder ein Backup teilst oder deine Daten direkt auf ein neues Android-Handy überträgst. Löschst du ein Projekt oder die App, werden sie entfernt.',
      },
      microphone: {
        title: 'Mikrofon',
        text: 'Das Mikrofon ist nur auf dem Bildschirm für Sprachnotizen und beim Jammen über ein LTC-Kabel aktiv. Ton wird nur gespeichert, wenn du eine Sprachnotiz aufnimmst, zusammen mit ihrem Pre-Roll. Die Transkription läuft auf diesem Handy.',
      },
      camera: {
        title: 'Kamera',
        text: 'Die Kamera dient nur zum Lesen einer Timecode-Anzeige. Die Ziffern werden auf diesem Handy gelesen, und es wird kein Bild gespeichert.',
      },
      purchases: {
        title: 'Käufe',
        text: 'Der App Store oder Google Play wickelt das Abo nach der eigenen Datenschutzerklärung ab. Clapmark fragt den Store nach dem Preis und danach, ob Pro aktiv ist, und speichert die Antwort auf diesem Handy. Deinen Namen und deine Zahlungsdaten sieht die App nie.',
      },
    },
  },
  terms: {
    title: 'Nutzungsbedingungen',
    sections: {
      use: {
        title: 'Nutzung von Clapmark',
        text: 'Du darfst Clapmark für private und kommerzielle Produktionen nutzen. Was du loggst, aufnimmst und exportierst, gehört dir. Stelle sicher, dass du die Menschen um dich herum aufnehmen darfst.',
      },
      subscription: {
        title: 'Clapmark Pro',
        text: 'Pro ist ein Abo aus dem App Store oder von Google Play, zu dem Preis und mit der Laufzeit, die vor dem Kauf angezeigt werden. Es verlängert sich automatisch, sofern du nicht mindestens 24 Stunden vor Ende der Laufzeit im Store kündigst. Das Löschen der App ist keine Kündigung. Es gelten die Bedingungen des Stores, der auch Erstattungen abwickelt.',
      },
      offline: {
        title: 'Offline und nach Pro',
        text: 'Pro funktioniert bis zu {{days}} Tage ohne Verbindung. Wenn es endet, kannst du weiterhin alle Einträge lesen, Sprachnotizen abspielen, ein PDF exportieren und Backups deiner Projekte erstellen.',
      },
      responsibility: {
        title: 'Vor dem Dreh testen',
        text: 'Die Genauigkeit des Timecodes hängt von Handy, Kabeln und Kameras ab. Teste deinen Aufbau deshalb vor dem Dreh. Es gibt keine Cloud-Kopie deiner Projekte: Erstelle eigene Backups. Clapmark wird, soweit gesetzlich zulässig, im vorliegenden Zustand bereitgestellt. Deine gesetzlichen Rechte bleiben unberührt.',
      },
    },
  },
} satisfies typeof en;

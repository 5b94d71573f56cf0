import type en from '../en/billing';

export default {
  title: 'Clapmark Pro',
  features: {
    ltc: {title: 'Uscita LTC', detail: 'Timecode via cavo a qualsiasi ingresso audio'},
    sync: {
      title: 'Jam e strumenti di sync',
      detail: 'Leggi TC esterni, imposta offset, misura la deriva',
    },
    voice: {title: 'Note vocali', detail: 'Con pre-roll, trascritte su questo telefono'},
    markers: {title: 'Marker', detail: 'Buona, Nuova parte e Nuovo capitolo'},
    exports: {title: 'CSV, XML ed EDL', detail: 'Per Premiere, Resolve, Final Cut e Avid'},
  },
  prices: {
    day_one: '{{price}} al giorno',
    day_other: '{{price}} ogni {{count}} giorni',
    week_one: '{{price}} a settimana',
    week_other: '{{price}} ogni {{count}} settimane',
    month_one: '{{price}} al mese',
    month_other: '{{price}} ogni {{count}} mesi',
    year_one: '{{price}} all’anno',
    year_other: '{{price}} ogni {{count}} anni',
  },
  renewal: 'Si rinnova automaticamente. Disdici quando vuoi.',
  renewalTerms:
    'L’addebito sull’account dello store avviene all’acquisto e a ogni rinnovo, salvo disdetta nello store almeno 24 ore prima. Tutto il tuo log resta tuo anche dopo la fine di Pro.',
  buy: 'Acquista Pro',
  restore: 'Ripristina acquisti',
  upgrade: 'Passa a Pro',
  manage: 'Gestisci abbonamento',
  unlocked: 'Pro è attivo.',
  cancelled: 'Acquisto annullato. Non ti è stato addebitato nulla.',
  inactive: 'Questo account dello store non ha abbonamenti attivi.',
  failures: {
    timeout:
      'Lo store non ha ancora risposto. Se l’acquisto va a buon fine, Pro si attiva da solo.',
    unavailable: 'Lo store non è raggiungibile. Controlla la connessione.',
    failed: 'Lo store ha rifiutato la richiesta. Controlla lì l’account e il metodo di pagamento.',
  },
  lockReasons: {
    pending:
      'L’acquisto è in attesa di approvazione o di pagamento. Pro si attiverà appena sarà completato.',
    unconfirmed:
      'Vai online per confermare l’abbonamento. Offline, Pro dura {{days}} giorni e richiede la data corretta sul telefono.',
    expired: 'L’abbonamento è scaduto. Tutto il tuo log è ancora qui.',
  },
  offlineWarning_one: 'Vai online entro un giorno per mantenere Pro.',
  offlineWarning_other: 'Vai online entro {{count}} giorni per mantenere Pro.',
  subscription: 'Abbonamento',
  status: 'Stato',
  statuses: {
    free: 'Gratuito',
    active: 'Pro',
    unconfirmed: 'Non confermato',
    expired: 'Scaduto',
  },
  expiresAt: 'Pagato fino al',
  lastCheckedAt: 'Ultima verifica',
  date: '{{date, datetime(day: numeric; month: short; year: numeric)}}',
  privacy: {
    title: 'Informativa privacy',
    sections: {
      collection: {
        title: 'Nessun dato raccolto',
        text: 'Clapmark non ha account, server, statistiche d’uso né pubblicità. Non invia ai suoi sviluppatori nulla su di te o sulle tue riprese.',
      },
      storage: {
        title: 'I tuoi progetti',
        text: 'Progetti, note e registrazioni sono salvati su questo telefono ed esclusi dai backup nel cloud. Ne escono solo quando condividi un’esportazione o un backup, oppure trasferisci i dati direttamente a un nuovo telefono Android. Se elimini un progetto o l’app, vengono rimossi.',
      },
      microphone: {
        title: 'Microfono',
        text: 'Il microfono ascolta solo nella schermata delle note vocali e durante un jam via cavo LTC. L’audio viene salvato solo quando registri una nota vocale, insieme al suo pre-roll. La trascrizione avviene su questo telefono.',
      },
      camera: {
        title: 'Fotocamera',
        text: 'La fotocamera serve solo a leggere un display di timecode. Le cifre vengono lette su questo telefono e nessuna immagine viene salvata.',
      },
      purchases: {
        title: 'Acquisti',
        text: 'L’App Store o Google Play gestisce l’abbonamento secondo la propria informativa sulla privacy. Clapmark chiede allo store il prezzo e se Pro è attivo, e conserva la risposta su questo telefono. Non vede mai il tuo nome né i tuoi dati di pagamento.',
      },
    },
  },
  terms: {
    title: 'Condizioni d’uso',
    sections: {
      use: {
        title: 'Uso di Clapmark',
        text: 'Puoi usare Clapmark per produzioni personali e commerciali. Ciò che annoti, registri ed esporti è tuo. Assicurati di avere il permesso di registrare le persone intorno a te.',
      },
      subscription: {
        title: 'Clapmark Pro',
        text: 'Pro è un abbonamento dell’App Store o di Google Play, al prezzo e per il periodo indicati prima dell’acquisto. Si rinnova automaticamente, salvo disdetta nello store almeno 24 ore prima della fine del periodo. Eliminare l’app non lo disdice. Valgono le condizioni dello store, che gestisce anche i rimborsi.',
      },
      offline: {
        title: 'Offline e dopo Pro',
        text: 'Pro funziona fino a {{days}} giorni senza connessione. Quando termina, puoi ancora leggere ogni voce, riprodurre le note vocali, esportare un PDF e creare backup dei progetti.',
      },
      responsibility: {
        title: 'Controlla prima di girare',
        text: 'La precisione del timecode dipende da telefono, cavi e camere, quindi prova l’attrezzatura prima delle riprese. Non esiste una copia dei tuoi progetti nel cloud: conserva i tuoi backup. Clapmark è fornito così com’è, nei limiti consentiti dalla legge, e restano salvi i tuoi diritti di legge.',
      },
    },
  },
} satisfies typeof en;

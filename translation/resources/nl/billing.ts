import type en from '../en/billing';

export default {
  title: 'Clapmark Pro',
  features: {
    ltc: {title: 'LTC-out', detail: 'Tijdcode via een kabel naar elke audio-ingang'},
    sync: {title: 'Jam en synctools', detail: 'Externe TC lezen, offset instellen, drift volgen'},
    voice: {title: 'Spraaknotities', detail: 'Met pre-roll, getranscribeerd op deze telefoon'},
    markers: {title: 'Markers', detail: 'Goede take, Volgend deel en Volgend hoofdstuk'},
    exports: {title: 'CSV, XML en EDL', detail: 'Voor Premiere, Resolve, Final Cut en Avid'},
  },
  prices: {
    day_one: '{{price}} per dag',
    day_other: '{{price}} per {{count}} dagen',
    week_one: '{{price}} per week',
    week_other: '{{price}} per {{count}} weken',
    month_one: '{{price}} per maand',
    month_other: '{{price}} per {{count}} maanden',
    year_one: '{{price}} per jaar',
    year_other: '{{price}} per {{count}} jaar',
  },
  renewal: 'Wordt automatisch verlengd. Altijd opzegbaar.',
  renewalTerms:
    'Je betaalt via je store-account bij aankoop en bij elke verlenging, tenzij je minstens 24 uur van tevoren in de store opzegt. Alles wat je logt, blijft van jou als Pro afloopt.',
  buy: 'Pro kopen',
  restore: 'Aankopen herstellen',
  upgrade: 'Upgraden',
  manage: 'Abonnement beheren',
  unlocked: 'Pro is actief.',
  cancelled: 'Aankoop geannuleerd. Er is niets afgeschreven.',
  inactive: 'Dit store-account heeft geen actief abonnement.',
  failures: {
    timeout:
      'De store heeft nog niet geantwoord. Als een aankoop slaagt, wordt Pro vanzelf actief.',
    unavailable: 'De store is niet bereikbaar. Controleer je verbinding.',
    failed: 'De store heeft het verzoek geweigerd. Controleer daar je account en betaalmethode.',
  },
  lockReasons: {
    pending: 'Je aankoop wacht op goedkeuring of betaling. Pro wordt actief zodra die rond is.',
    unconfirmed:
      'Ga online om je abonnement te bevestigen. Offline werkt Pro {{days}} dagen en moet de datum op je telefoon kloppen.',
    expired: 'Je abonnement is afgelopen. Alles wat je hebt gelogd, is er nog.',
  },
  offlineWarning_one: 'Ga binnen een dag online om Pro te houden.',
  offlineWarning_other: 'Ga binnen {{count}} dagen online om Pro te houden.',
  subscription: 'Abonnement',
  status: 'Status',
  statuses: {
    free: 'Gratis',
    active: 'Pro',
    unconfirmed: 'Niet bevestigd',
    expired: 'Verlopen',
  },
  expiresAt: 'Betaald tot',
  lastCheckedAt: 'Laatste controle',
  date: '{{date, datetime(day: numeric; month: short; year: numeric)}}',
  privacy: {
    title: 'Privacybeleid',
    sections: {
      collection: {
        title: 'Er wordt niets verzameld',
        text: 'Clapmark heeft geen account, server, analytics of advertenties. De app stuurt niets over jou of je draaidagen naar de makers.',
      },
      storage: {
        title: 'Je projecten',
        text: 'Projecten, notities en opnamen worden op deze telefoon opgeslagen en gaan niet mee in cloudback-ups. Ze verlaten de telefoon alleen als je een export of back-up deelt, of je gegevens rechtstreeks naar een nieuwe Android-telefoon overzet. Verwijder je een project of de app, dan worden ze gewist.',
      },
      microphone: {
        title: 'Microfoon',
        text: 'De microfoon luistert alleen op het scherm voor spraaknotities en terwijl je via een LTC-kabel jamt. Geluid wordt alleen opgeslagen als je een spraaknotitie opneemt, samen met de pre-roll. De transcriptie gebeurt op deze telefoon.',
      },
      camera: {
        title: 'Camera',
        text: 'De camera wordt alleen gebruikt om een tijdcodescherm te lezen. De cijfers worden op deze telefoon gelezen en er wordt geen beeld bewaard.',
      },
      purchases: {
        title: 'Aankopen',
        text: 'De App Store of Google Play regelt het abonnement volgens het eigen privacybeleid. Clapmark vraagt de store naar de prijs en of Pro actief is, en bewaart dat antwoord op deze telefoon. De app ziet nooit je naam of betaalgegevens.',
      },
    },
  },
  terms: {
    title: 'Gebruiksvoorwaarden',
    sections: {
      use: {
        title: 'Clapmark gebruiken',
        text: 'Je mag Clapmark gebruiken voor persoonlijke en commerciële producties. Wat je logt, opneemt en exporteert, is van jou. Zorg dat je toestemming hebt om de mensen om je heen op te nemen.',
      },
      subscription: {
        title: 'Clapmark Pro',
        text: 'Pro is een abonnement via de App Store of Google Play, voor de prijs en de periode die je vóór de aankoop ziet. Het wordt automatisch verlengd, tenzij je minstens 24 uur voor het einde van de periode in de store opzegt. De app verwijderen geldt niet als opzegging. De voorwaarden van de store zijn van toepassing en de store regelt terugbetalingen.',
      },
      offline: {
        title: 'Offline en na Pro',
        text: 'Pro werkt maximaal {{days}} dagen zonder verbinding. Als het afloopt, kun je nog steeds alle items lezen, spraaknotities afspelen, een PDF exporteren en back-ups van je projecten maken.',
      },
      responsibility: {
        title: 'Test voordat je draait',
        text: 'De nauwkeurigheid van de tijdcode hangt af van je telefoon, kabels en camera’s, dus test je opstelling voordat je gaat draaien. Er is geen cloudkopie van je projecten: maak zelf back-ups. Clapmark wordt geleverd zoals het is, voor zover de wet dat toestaat, en je wettelijke rechten blijven gelden.',
      },
    },
  },
} satisfies typeof en;

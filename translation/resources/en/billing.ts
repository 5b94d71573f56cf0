export default {
  title: 'Clapmark Pro',
  features: {
    ltc: {title: 'LTC out', detail: 'Timecode by cable to any audio input'},
    sync: {title: 'Jam and sync tools', detail: 'Read external TC, set offsets, track drift'},
    voice: {title: 'Voice notes', detail: 'With pre-roll, transcribed on this phone'},
    markers: {title: 'Markers', detail: 'Good Take, Next Part and Next Chapter'},
    exports: {title: 'CSV, XML and EDL', detail: 'For Premiere, Resolve, Final Cut and Avid'},
  },
  prices: {
    day_one: '{{price}} per day',
    day_other: '{{price}} every {{count}} days',
    week_one: '{{price}} per week',
    week_other: '{{price}} every {{count}} weeks',
    month_one: '{{price}} per month',
    month_other: '{{price}} every {{count}} months',
    year_one: '{{price}} per year',
    year_other: '{{price}} every {{count}} years',
  },
  renewal: 'Renews automatically. Cancel any time.',
  renewalTerms:
    'Your store account is charged at purchase and at each renewal, unless you cancel in the store at least 24 hours before. Everything you log stays yours after Pro ends.',
  buy: 'Buy Pro',
  restore: 'Restore purchases',
  upgrade: 'Upgrade',
  manage: 'Manage subscription',

  unlocked: 'Pro is active.',
  cancelled: 'Purchase cancelled. You were not charged.',
  inactive: 'This store account has no active subscription.',
  failures: {
    timeout: 'The store has not answered yet. If a purchase goes through, Pro unlocks by itself.',
    unavailable: 'The store can’t be reached. Check your connection.',
    failed: 'The store refused the request. Check your account and payment method there.',
  },
  lockReasons: {
    pending: 'Your purchase is waiting for approval or payment. Pro unlocks once it goes through.',
    unconfirmed:
      'Go online to confirm your subscription. Offline, Pro lasts {{days}} days and needs the correct date on your phone.',
    expired: 'Your subscription has ended. Everything you logged is still here.',
  },
  offlineWarning_one: 'Go online within a day to keep Pro.',
  offlineWarning_other: 'Go online within {{count}} days to keep Pro.',

  subscription: 'Subscription',
  status: 'Status',
  statuses: {free: 'Free', active: 'Pro', unconfirmed: 'Not confirmed', expired: 'Expired'},
  expiresAt: 'Paid until',
  lastCheckedAt: 'Last checked',
  date: '{{date, datetime(day: numeric; month: short; year: numeric)}}',

  privacy: {
    title: 'Privacy policy',
    sections: {
      collection: {
        title: 'Nothing is collected',
        text: 'Clapmark has no account, server, analytics or advertising. It sends nothing about you or your shoots to its makers.',
      },
      storage: {
        title: 'Your projects',
        text: 'Projects, notes and recordings are stored on this phone and left out of cloud backups. They leave it only when you share an export or a backup, or transfer your data directly to a new Android phone. Deleting a project or the app removes them.',
      },
      microphone: {
        title: 'Microphone',
        text: 'The microphone listens only on the Voice screen and while you jam from an LTC cable. Sound is saved only when you record a voice note, together with its pre-roll. Transcription runs on this phone.',
      },
      camera: {
        title: 'Camera',
        text: 'The camera is used only to read a timecode display. The digits are read on this phone, and no picture is saved.',
      },
      purchases: {
        title: 'Purchases',
        text: 'The App Store or Google Play handles the subscription under its own privacy policy. Clapmark asks the store for the price and whether Pro is active, and keeps that answer on this phone. It never sees your name or payment details.',
      },
    },
  },
  terms: {
    title: 'Terms of use',
    sections: {
      use: {
        title: 'Using Clapmark',
        text: 'You may use Clapmark for personal and commercial productions. What you log, record and export is yours. Make sure you have permission to record the people around you.',
      },
      subscription: {
        title: 'Clapmark Pro',
        text: 'Pro is a subscription from the App Store or Google Play, at the price and for the period shown before you buy. It renews automatically unless you cancel in the store at least 24 hours before the period ends. Deleting the app does not cancel it. The store’s own terms apply, and the store handles refunds.',
      },
      offline: {
        title: 'Offline and after Pro',
        text: 'Pro works for up to {{days}} days without a connection. When it ends, you can still read every entry, play voice notes, export a PDF and back up your projects.',
      },
      responsibility: {
        title: 'Check before you roll',
        text: 'Timecode accuracy depends on your phone, cables and cameras, so test your setup before a shoot. There is no cloud copy of your projects: keep your own backups. Clapmark is provided as it is, as far as the law allows, and your statutory rights are not affected.',
      },
    },
  },
};

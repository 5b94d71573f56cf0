import type en from '../en/billing';

export default {
  title: 'Clapmark Pro',
  features: {
    ltc: {title: 'Sortie LTC', detail: 'Le timecode par câble vers toute entrée audio'},
    sync: {
      title: 'Jam et outils de synchro',
      detail: 'Lecture de TC externe, décalage, suivi de dérive',
    },
    voice: {title: 'Notes vocales', detail: 'Avec pre-roll, transcrites sur ce téléphone'},
    markers: {title: 'Repères', detail: 'Bonne prise, Partie suivante et Chapitre suivant'},
    exports: {title: 'CSV, XML et EDL', detail: 'Pour Premiere, Resolve, Final Cut et Avid'},
  },
  prices: {
    day_one: '{{price}} par jour',
    day_other: '{{price}} tous les {{count}} jours',
    week_one: '{{price}} par semaine',
    week_other: '{{price}} toutes les {{count}} semaines',
    month_one: '{{price}} par mois',
    month_other: '{{price}} tous les {{count}} mois',
    year_one: '{{price}} par an',
    year_other: '{{price}} tous les {{count}} ans',
  },
  renewal: 'Renouvellement automatique. Résiliable à tout moment.',
  renewalTerms:
    'Votre compte de la boutique est débité à l’achat et à chaque renouvellement, sauf résiliation dans la boutique au moins 24 heures avant. Tout ce que vous notez reste à vous après la fin de Pro.',
  buy: 'Acheter Pro',
  restore: 'Restaurer les achats',
  upgrade: 'Passer à Pro',
  manage: 'Gérer l’abonnement',
  unlocked: 'Pro est actif.',
  cancelled: 'Achat annulé. Rien ne vous a été débité.',
  inactive: 'Ce compte de la boutique n’a aucun abonnement actif.',
  failures: {
    timeout: 'La boutique n’a pas encore répondu. Si un achat aboutit, Pro s’activera tout seul.',
    unavailable: 'La boutique est injoignable. Vérifiez votre connexion.',
    failed: 'La boutique a refusé la demande. Vérifiez-y votre compte et votre moyen de paiement.',
  },
  lockReasons: {
    pending:
      'Votre achat attend une autorisation ou un paiement. Pro s’activera dès qu’il aura abouti.',
    unconfirmed:
      'Connectez-vous à Internet pour confirmer votre abonnement. Hors ligne, Pro dure {{days}} jours et la date du téléphone doit être exacte.',
    expired: 'Votre abonnement a pris fin. Tout ce que vous avez noté est toujours là.',
  },
  offlineWarning_one: 'Connectez-vous à Internet d’ici un jour pour garder Pro.',
  offlineWarning_other: 'Connectez-vous à Internet d’ici {{count}} jours pour garder Pro.',
  subscription: 'Abonnement',
  status: 'État',
  statuses: {
    free: 'Gratuit',
    active: 'Pro',
    unconfirmed: 'Non confirmé',
    expired: 'Expiré',
  },
  expiresAt: 'Payé jusqu’au',
  lastCheckedAt: 'Vérifié le',
  date: '{{date, datetime(day: numeric; month: short; year: numeric)}}',
  privacy: {
    title: 'Confidentialité',
    sections: {
      collection: {
        title: 'Rien n’est collecté',
        text: 'Clapmark n’a ni compte, ni serveur, ni mesure d’audience, ni publicité. L’app n’envoie à ses créateurs aucune information sur vous ou vos tournages.',
      },
      storage: {
        title: 'Vos projets',
        text: 'Les projets, notes et enregistrements sont stockés sur ce téléphone et exclus des sauvegardes dans le cloud. Ils n’en sortent que si vous partagez un export ou une sauvegarde, ou si vous transférez vos données directement vers un nouveau téléphone Android. Supprimer un projet ou l’app les efface.',
      },
      microphone: {
        title: 'Micro',
        text: 'Le micro n’écoute que sur l’écran des notes vocales et pendant un jam par câble LTC. Le son n’est conservé que lorsque vous enregistrez une note vocale, avec son pre-roll. La transcription s’effectue sur ce téléphone.',
      },
      camera: {
        title: 'Appareil photo',
        text: 'L’appareil photo sert uniquement à lire un écran de timecode. Les chiffres sont lus sur ce téléphone et aucune image n’est enregistrée.',
      },
      purchases: {
        title: 'Achats',
        text: 'L’App Store ou Google Play gère l’abonnement selon sa propre politique de confidentialité. Clapmark demande à la boutique le prix et si Pro est actif, puis garde la réponse sur ce téléphone. L’app ne voit jamais votre nom ni vos données de paiement.',
      },
    },
  },
  terms: {
    title: 'Conditions d’utilisation',
    sections: {
      use: {
        title: 'Utilisation de Clapmark',
        text: 'Vous pouvez utiliser Clapmark pour des productions personnelles et commerciales. Ce que vous notez, enregistrez et exportez vous appartient. Assurez-vous d’avoir l’autorisation d’enregistrer les personnes qui vous entourent.',
      },
      subscription: {
        title: 'Clapmark Pro',
        text: 'Pro est un abonnement de l’App Store ou de Google Play, au prix et pour la durée indiqués avant l’achat. Il se renouvelle automatiquement, sauf résiliation dans la boutique au moins 24 heures avant la fin de la période. Supprimer l’app ne le résilie pas. Les conditions de la boutique s’appliquent, et celle-ci gère les remboursements.',
      },
      offline: {
        title: 'Hors ligne et après Pro',
        text: 'Pro fonctionne jusqu’à {{days}} jours sans connexion. Lorsqu’il prend fin, vous pouvez toujours lire toutes les entrées, écouter les notes vocales, exporter un PDF et sauvegarder vos projets.',
      },
      responsibility: {
        title: 'Vérifiez avant de tourner',
        text: 'La précision du timecode dépend de votre téléphone, de vos câbles et de vos caméras : testez votre configuration avant un tournage. Vos projets n’ont aucune copie dans le cloud : faites vos propres sauvegardes. Clapmark est fourni en l’état, dans les limites permises par la loi, sans préjudice de vos droits légaux.',
      },
    },
  },
} satisfies typeof en;

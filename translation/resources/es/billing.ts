import type en from '../en/billing';

export default {
  title: 'Clapmark Pro',
  features: {
    ltc: {title: 'Salida LTC', detail: 'Código de tiempo por cable a cualquier entrada de audio'},
    sync: {
      title: 'Jam y sincronización',
      detail: 'Lee TC externo, ajusta el desfase y mide la deriva',
    },
    voice: {title: 'Notas de voz', detail: 'Con pre-roll, transcritas en este teléfono'},
    markers: {title: 'Marcas', detail: 'Toma buena, Siguiente parte y Siguiente capítulo'},
    exports: {title: 'CSV, XML y EDL', detail: 'Para Premiere, Resolve, Final Cut y Avid'},
  },
  prices: {
    day_one: '{{price}} al día',
    day_other: '{{price}} cada {{count}} días',
    week_one: '{{price}} a la semana',
    week_other: '{{price}} cada {{count}} semanas',
    month_one: '{{price}} al mes',
    month_other: '{{price}} cada {{count}} meses',
    year_one: '{{price}} al año',
    year_other: '{{price}} cada {{count}} años',
  },
  renewal: 'Se renueva automáticamente. Cancela cuando quieras.',
  renewalTerms:
    'Se cobra en tu cuenta de la tienda al comprar y en cada renovación, salvo que canceles en la tienda al menos 24 horas antes. Todo lo que registres seguirá siendo tuyo cuando termine Pro.',
  buy: 'Comprar Pro',
  restore: 'Restaurar compras',
  upgrade: 'Pasar a Pro',
  manage: 'Gestionar suscripción',
  unlocked: 'Pro está activo.',
  cancelled: 'Compra cancelada. No se te ha cobrado nada.',
  inactive: 'Esta cuenta de la tienda no tiene ninguna suscripción activa.',
  failures: {
    timeout: 'La tienda aún no ha respondido. Si la compra se completa, Pro se activará solo.',
    unavailable: 'No se puede acceder a la tienda. Revisa tu conexión.',
    failed: 'La tienda ha rechazado la solicitud. Revisa allí tu cuenta y tu método de pago.',
  },
  lockReasons: {
    pending:
      'Tu compra está pendiente de aprobación o de pago. Pro se activará cuando se complete.',
    unconfirmed:
      'Conéctate a internet para confirmar tu suscripción. Sin conexión, Pro dura {{days}} días y necesita que la fecha del teléfono sea correcta.',
    expired: 'Tu suscripción ha terminado. Todo lo que has registrado sigue aquí.',
  },
  offlineWarning_one: 'Conéctate a internet en el plazo de un día para mantener Pro.',
  offlineWarning_other: 'Conéctate a internet en el plazo de {{count}} días para mantener Pro.',
  subscription: 'Suscripción',
  status: 'Estado',
  statuses: {
    free: 'Gratis',
    active: 'Pro',
    unconfirmed: 'Sin confirmar',
    expired: 'Caducada',
  },
  expiresAt: 'Pagada hasta',
  lastCheckedAt: 'Comprobada el',
  date: '{{date, datetime(day: numeric; month: short; year: numeric)}}',
  privacy: {
    title: 'Política de privacidad',
    sections: {
      collection: {
        title: 'No se recopila nada',
        text: 'Clapmark no tiene cuentas, servidor, analíticas ni publicidad. No envía a sus creadores nada sobre ti ni sobre tus rodajes.',
      },
      storage: {
        title: 'Tus proyectos',
        text: 'Los proyectos, las notas y las grabaciones se guardan en este teléfono y no se incluyen en las copias en la nube. Solo salen de él cuando compartes una exportación o una copia, o cuando transfieres tus datos directamente a un teléfono Android nuevo. Al eliminar un proyecto o la app, se borran.',
      },
      microphone: {
        title: 'Micrófono',
        text: 'El micrófono solo escucha en la pantalla de notas de voz y mientras haces un jam por cable LTC. El sonido solo se guarda cuando grabas una nota de voz, junto con su pre-roll. La transcripción se hace en este teléfono.',
      },
      camera: {
        title: 'Cámara',
        text: 'La cámara solo se usa para leer una pantalla de código de tiempo. Los dígitos se leen en este teléfono y no se guarda ninguna imagen.',
      },
      purchases: {
        title: 'Compras',
        text: 'App Store o Google Play gestiona la suscripción según su propia política de privacidad. Clapmark pregunta a la tienda el precio y si Pro está activo, y guarda la respuesta en este teléfono. Nunca ve tu nombre ni tus datos de pago.',
      },
    },
  },
  terms: {
    title: 'Condiciones de uso',
    sections: {
      use: {
        title: 'Uso de Clapmark',
        text: 'Puedes usar Clapmark en producciones personales y comerciales. Lo que registras, grabas y exportas es tuyo. Asegúrate de tener permiso para grabar a las personas que te rodean.',
      },
      subscription: {
        title: 'Clapmark Pro',
        text: 'Pro es una suscripción de App Store o Google Play, con el precio y el periodo que se muestran antes de comprar. Se renueva automáticamente salvo que la canceles en la tienda al menos 24 horas antes de que acabe el periodo. Eliminar la app no la cancela. Se aplican las condiciones de la tienda, que también gestiona los reembolsos.',
      },
      offline: {
        title: 'Sin conexión y después de Pro',
        text: 'Pro funciona hasta {{days}} días sin conexión. Cuando termine, podrás seguir leyendo todas las entradas, reproducir notas de voz, exportar un PDF y crear copias de tus proyectos.',
      },
      responsibility: {
        title: 'Comprueba antes de rodar',
        text: 'La precisión del código de tiempo depende de tu teléfono, tus cables y tus cámaras, así que prueba el equipo antes de rodar. Tus proyectos no se guardan en la nube: haz tus propias copias. Clapmark se ofrece tal cual, en la medida en que lo permita la ley, sin que ello afecte a tus derechos legales.',
      },
    },
  },
} satisfies typeof en;

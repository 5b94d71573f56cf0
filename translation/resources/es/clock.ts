import type en from '../en/clock';

export default {
  noProject: 'Crea un proyecto para registrar',
  lastEntry: 'Última entrada',
  nothingLogged: 'Tu última entrada aparecerá aquí',
  editScene: 'Escena {{scene}}, cambiar',
  editTake: 'Toma {{take}}, cambiar',
  sceneHint:
    'Una escena nueva empieza en la toma 1. Una escena ya rodada sigue tras su última toma.',
  slatedScenes: 'Volver a una escena rodada',
  actions: {
    clap: 'Claqueta',
    note: 'Nota',
    voice: 'Voz',
    marker: 'Marca',
    ltc: 'Salida LTC',
  },
  pill: {
    phone: 'Reloj del teléfono',
    manual: 'Desfase {{offset}}',
    jammedNow: 'Jam recién hecho',
    jammed: 'Jam hace {{duration}}',
  },
  source: {
    title: 'Fuente del código de tiempo',
    label: 'Fuente',
    names: {
      phone: 'Reloj del teléfono',
      manual: 'Reloj del teléfono con desfase',
      jammedCamera: 'Jam por cámara',
      jammedLtc: 'Jam por cable',
      jammedTyped: 'Jam manual',
    },
    difference: 'Frente al teléfono',
    lastJam: 'Último jam',
    justNow: 'Ahora mismo',
    ago: 'Hace {{duration}}',
    pulldownHint:
      'Con esta cadencia, el código de tiempo se retrasa 3,6 segundos por hora respecto a la hora real, igual que en la cámara.',
    usePhoneClock: 'Usar el reloj del teléfono',
    resetQuestion:
      'El código de tiempo saltará a la hora del teléfono y dejará de coincidir con los equipos sincronizados con él.',
    resetConfirm: 'Cambiar',
    resetDone: 'El código de tiempo sigue el reloj del teléfono',
    syncTools: 'Sincronización',
  },
  notices: {
    phoneTimeChanged:
      'La hora del teléfono ha cambiado. El código de tiempo ha seguido sin saltos.',
    renewed:
      'Nuevo día de rodaje: el código de tiempo se ha ajustado al reloj del teléfono y se ha movido {{offset}}.',
    dismiss: 'Aceptar',
    rejam: 'Repetir jam',
    rejamReasons: {
      reboot:
        'El teléfono se reinició tras el último jam. Repítelo para asegurar el fotograma exacto.',
      frameRate: 'El último jam se hizo con otra cadencia. Repítelo para este proyecto.',
      age: 'El último jam fue hace más de 4 horas. Repítelo para mantener el fotograma exacto.',
      drift:
        'La deriva del teléfono puede superar un fotograma. Repite el jam para mantener el fotograma exacto.',
    },
  },
} satisfies typeof en;

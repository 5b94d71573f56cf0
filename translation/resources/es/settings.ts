import type en from '../en/settings';

export default {
  newProjects: 'Proyectos nuevos',
  defaultFrameRate: 'Cadencia por defecto',
  dropFrameHint: 'Se aplica a 29.97 y 59.94 fps.',
  voiceNotes: 'Notas de voz',
  preRoll: 'Pre-roll',
  preRollHint: 'Cuánto sonido de antes de pulsar se guarda con una nota de voz.',
  seconds: '{{seconds}} s',
  permissions: 'Permisos',
  permissionNames: {microphone: 'Micrófono', camera: 'Cámara'},
  permissionStatuses: {
    granted: 'Con permiso',
    requestable: 'Se pide si hace falta',
    denied: 'Sin permiso',
  },
  data: 'Tus datos',
  dataHint:
    'Tus proyectos se quedan en este teléfono y no se incluyen en las copias en la nube. Para pasar uno a otro teléfono, abre «Proyectos», crea una copia desde sus opciones y restaura ese archivo en el teléfono nuevo.',
} satisfies typeof en;

import type en from '../en/settings';

export default {
  newProjects: 'Nuovi progetti',
  defaultFrameRate: 'Frame rate predefinito',
  dropFrameHint: 'Vale per 29.97 e 59.94 fps.',
  voiceNotes: 'Note vocali',
  preRoll: 'Pre-roll',
  preRollHint: 'Quanto audio precedente al tocco viene salvato con una nota vocale.',
  seconds: '{{seconds}} s',
  permissions: 'Autorizzazioni',
  permissionNames: {microphone: 'Microfono', camera: 'Fotocamera'},
  permissionStatuses: {granted: 'Consentito', requestable: 'Richiesta se serve', denied: 'Negato'},
  data: 'I tuoi dati',
  dataHint:
    'I tuoi progetti restano su questo telefono e sono esclusi dai backup nel cloud. Per trasferirne uno, apri «Progetti», crea un backup dalle sue opzioni e ripristina quel file sul nuovo telefono.',
} satisfies typeof en;

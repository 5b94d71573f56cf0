import type en from '../en/backup';

export default {
  backUp: 'Crear copia',
  backingUp: 'Creando copia',
  restore: 'Restaurar una copia',
  restoring: 'Restaurando',
  restored_one: 'Se ha restaurado «{{name}}» con {{count, number}} entrada.',
  restored_other: 'Se ha restaurado «{{name}}» con {{count, number}} entradas.',
  missingAudioCount_one:
    'La grabación de {{count, number}} nota de voz ya no está en este teléfono. La copia solo incluye su texto.',
  missingAudioCount_other:
    'Las grabaciones de {{count, number}} notas de voz ya no están en este teléfono. La copia solo incluye su texto.',
  unreadableEntryCount_one: '{{count, number}} entrada dañada no está en la copia.',
  unreadableEntryCount_other: '{{count, number}} entradas dañadas no están en la copia.',
  backupFailed: 'No se ha creado la copia. {{reason}}',
  restoreFailed: 'No se ha restaurado nada. {{reason}}',
  reasons: {
    notArchive:
      'Este archivo no es un ZIP completo. Elige una copia de Clapmark o vuelve a pasarla a este teléfono.',
    notBackup: 'Este ZIP no es una copia de Clapmark. Elige un archivo hecho con «Crear copia».',
    multipleBackups: 'Este ZIP contiene varias copias. Comprímelas y restáuralas de una en una.',
    newerVersion:
      'Esta copia es de una versión más reciente de Clapmark. Actualiza la app y vuelve a intentarlo.',
    unsafePath: 'Esta copia apunta a archivos que están fuera de ella. Usa la copia original.',
    tooManyEntries: 'Una copia admite {{maxEntryCount, number}} entradas como máximo.',
    tooLarge: 'Una copia admite {{maxSizeGb, number}} GB como máximo, grabaciones incluidas.',
    extractionFailed:
      'No se ha podido descomprimir la copia. Libera espacio o usa una que no esté dañada ni tenga contraseña.',
    missingMember: 'En esta copia falta {{memberPath}}. Usa la copia original.',
    invalidMember: 'El archivo {{memberPath}} de esta copia está dañado. Usa la copia original.',
    storage: 'No se ha podido leer o guardar un archivo. Libera espacio y vuelve a intentarlo.',
  },
} satisfies typeof en;

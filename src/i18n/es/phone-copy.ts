export const phoneCopy = {
  title: 'Cambiar de teléfono',
  about:
    'El diario se incluye en la copia de seguridad de este teléfono, o al transferir los datos a un teléfono del mismo tipo.',
  failed: 'No se pudo actualizar la copia. Libere espacio en este teléfono.',
  tooLarge:
    'El diario supera los 25 MB que admite la copia de seguridad de Android. Guarde una copia en su cuenta o en un archivo.',
  arrived: {
    title: 'Su diario vino con usted',
    about:
      'El diario de {{names}} llegó con la copia de seguridad de este teléfono, tal como estaba entonces ({{when}}).',
    restore: 'Restaurar este diario',
    done: 'Diario restaurado. Si usaba un código, la sincronización o la app de salud, vuelva a activarlos en Ajustes.',
    unreadable:
      'Llegó un diario con la copia de seguridad de este teléfono, pero no se pudo leer. Puede crear un archivo de copia de seguridad en el teléfono anterior.',
    erase: 'Borrar esta copia',
    eraseTitle: '¿Borrar esta copia?',
    eraseBody: 'Después no se podrá restaurar. El diario que usa en este teléfono queda como está.',
  },
};

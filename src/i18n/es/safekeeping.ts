export const safekeeping = {
  deletions: {
    title: '¿Eliminar también de su cuenta?',
    body: 'Usted eliminó {{counts}} de este dispositivo mientras no se sincronizaba. Aún no se ha eliminado nada de {{email}}.',
    keep: 'Conservar y recuperar',
    send: 'Eliminar en todos los dispositivos',
  },
  signOut: {
    title: '¿Cerrar sesión?',
    body: 'La sincronización se detendrá. Si el dispositivo es prestado o compartido, quite también el diario: su cuenta lo conserva.',
    keep: 'Cerrar sesión y dejarlo aquí',
    signedInAs: 'Sesión iniciada como {{email}}',
  },
  notice: {
    dismiss: 'Entendido',
    damage:
      'Se dañó parte del diario guardado en este dispositivo. Puede recuperarla con la sincronización o una copia de seguridad. Revise sus unidades, objetivos y recordatorios.',
    profileBack:
      'El perfil {{name}} se eliminó en un dispositivo, pero seguía en uso en otro, así que se recuperó con lo que se hizo allí. El resto sigue eliminado.',
    keptFromDeletion_one: 'Se conservó {{shown}} registro que un dispositivo había eliminado y otro había cambiado.',
    keptFromDeletion_other:
      'Se conservaron {{shown}} registros que un dispositivo había eliminado y otro había cambiado.',
    mergedBack_one: 'Se conservó {{shown}} registro que se había eliminado de su cuenta y seguía en este dispositivo.',
    mergedBack_other:
      'Se conservaron {{shown}} registros que se habían eliminado de su cuenta y seguían en este dispositivo.',
    unsentBack_one: 'Se recuperó {{shown}} cambio que estaba pendiente en este dispositivo.',
    unsentBack_other: 'Se recuperaron {{shown}} cambios que estaban pendientes en este dispositivo.',
    editReplaced:
      'Un cambio posterior en otro dispositivo reemplazó el que usted hizo en una medición de {{name}}. Su cambio era: {{reading}}',
  },
  line: {
    error: 'Sin sincronizar. Sus cambios se guardan en este dispositivo.',
    slow: 'Esperando al servidor. Sus cambios se guardan en este dispositivo.',
    expired: 'La sesión se cerró y no se está sincronizando. Vuelva a iniciar sesión.',
  },
  overwrite: {
    title: '¿Reemplazar la copia de seguridad existente?',
    body: 'La copia existente ({{when}}) contiene {{old}}.\n\nLa nueva contiene {{fresh}}. Solo se conserva la última.',
    confirm: 'Reemplazar la copia',
    unseen: {
      title: '¿Es su primera copia de seguridad en iCloud?',
      body: 'iCloud aún no muestra ninguna, pero en un teléfono nuevo puede tardar en aparecer. Si ya existe una, se reemplazará por esta, que contiene {{fresh}}.',
      confirm: 'Guardar copia ahora',
    },
  },
  cancelled: 'Cancelado',
  copies: {
    title: 'Diarios reemplazados',
    about: 'Cada vez que se reemplaza un diario, queda una copia en este dispositivo hasta que usted la borre.',
    madeAt: 'Reemplazado: {{when}}',
    unsentAt: 'Cambios sin enviar ({{when}})',
    waiting: 'Este dispositivo guardó cambios que nunca llegaron a su cuenta.',
    review: 'Verlos',
    add: 'Agregar al diario',
    bringBack: 'Recuperar',
    erase: 'Borrar',
    eraseTitle: '¿Borrar esta copia?',
    eraseBody: 'Esta copia ({{when}}) contiene {{counts}}. Si la borra, no podrá recuperarla.',
    eraseConfirm: 'Borrar para siempre',
  },
};

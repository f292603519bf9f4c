export const device = {
  lock: {
    enter: 'Escriba su código',
    asks: {
      current: 'Escriba su código actual',
      new: 'Elija un código de 4 dígitos',
      again: 'Escríbalo otra vez',
    },
    digitsEntered: 'Dígitos escritos: {{entered}} de {{length}}',
    erase: 'Borrar el último dígito',
    wrong_one: 'Código incorrecto. Queda 1 intento.',
    wrong_other: 'Código incorrecto. Quedan {{count}} intentos.',
    tooManyTries: 'Demasiados intentos fallidos.',
    wait_one: 'Vuelva a intentarlo en 1 segundo.',
    wait_other: 'Vuelva a intentarlo en {{count}} segundos.',
    differed: 'Los códigos no coinciden. Elija uno de nuevo.',
    toggle: 'Pedir un código',
    toggleHint: 'Al abrir la app y tras un minuto fuera de ella.',
    change: 'Cambiar código',
    saved: 'Código guardado',
    removed: 'Código eliminado',
    useBiometrics: 'Desbloquear con huella o rostro',
    biometricsHint: 'Podrá desbloquear cualquier persona cuya huella o rostro reconozca este teléfono.',
    biometricsPrompt: 'Desbloquear Glucose Log',
    biometricsOn: 'Desbloqueo con huella o rostro activado',
    biometricsFailed: 'No se reconoció ninguna huella ni rostro, así que sigue desactivado.',
    limits:
      'Un código olvidado no se puede recuperar, así que guarde una copia de seguridad o use la sincronización. El bloqueo no oculta los recordatorios, la app del reloj ni los archivos exportados.',
    forgot: '¿Olvidó su código?',
    forgotOnPhone:
      'Al reinstalar la app se quita el código y se borran las mediciones de este teléfono. Solo se recupera lo que haya sincronizado o guardado en una copia de seguridad.',
    forgotInBrowser:
      'Al borrar los datos de este sitio en el navegador se quita el código y se borran las mediciones guardadas aquí. Solo se recupera lo que haya sincronizado o guardado en una copia de seguridad.',
  },
  health: {
    name: { ios: 'Salud de Apple', android: 'Health Connect' },
    missing: {
      title: 'Aquí no hay app de salud',
      body: 'Se necesita Salud de Apple en un iPhone, o Health Connect actualizado en Android. También puede traer mediciones con Importar CSV.',
    },
    owner: '¿De quién son los datos de la app de salud?',
    ownerHint: 'Son de una sola persona, así que solo se envían o se reciben las mediciones de ese perfil.',
    write: 'Escribir en {{store}}',
    writeHint: 'La glucosa y el peso que guarde a partir de ahora. Lo que edite o elimine también se refleja allí.',
    read: 'Leer de {{store}}',
    readHint: 'Permite importar la glucosa y el peso de otras apps y glucómetros.',
    denied: {
      write:
        '{{store}} no permite que Glucose Log escriba la glucosa en sangre, así que la escritura está desactivada. Sus mediciones están a salvo aquí.',
      read: '{{store}} no permite que Glucose Log lea la glucosa en sangre, así que la lectura está desactivada.',
    },
    howToAllow: {
      ios: 'Para permitirlo, abra la app Salud, toque su foto, luego Apps y luego Glucose Log.',
      android: 'Para permitirlo, abra Health Connect, luego Permisos de apps y luego Glucose Log.',
    },
    openSettings: 'Abrir {{store}}',
    writeFailed: 'Se guardó en su diario, pero aún no en {{store}}. Se volverá a intentar.',
    waiting_one: '1 cambio aún no ha llegado a {{store}}. Está a salvo en su diario.',
    waiting_other: '{{shown}} cambios aún no han llegado a {{store}}. Están a salvo en su diario.',
    import: 'Importar de {{store}}',
    importFailed: 'La importación se interrumpió. Lo que llegó se conserva, y la próxima continuará desde ahí.',
    counts: {
      summary: 'Importados: {{imported}}, omitidos: {{skipped}}.',
      known: 'Ya en el diario: {{shown}}.',
      invalid: 'Fuera de los límites admitidos o con fecha futura: {{shown}}.',
      weights: 'Registros de peso entre los importados: {{shown}}.',
    },
    maybeHidden:
      'Salud de Apple no avisa a las apps cuando no tienen permiso de lectura. Si esperaba más datos, revise ese permiso.',
  },
  quickActions: { add: 'Agregar medición', charts: 'Gráficos' },
  watch: {
    begin: 'Abra Glucose Log en su iPhone para empezar.',
    waiting: 'Esperando al iPhone',
    notSaved: 'No se guardó',
    refused: {
      invalid: 'El teléfono no pudo aceptar este valor.',
      future: 'La hora de la medición es posterior a la del teléfono.',
      needsAmount: 'Abra Glucose Log en el teléfono para indicar la cantidad.',
      noProfile: 'Ese perfil ya no está en el teléfono.',
    },
  },
};

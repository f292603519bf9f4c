export const browser = {
  update: {
    ready: 'Hay una versión nueva. Actualizar ahora',
    needed: 'Para sincronizar se necesita la nueva versión de Glucose Log. Su diario queda como está.',
    apply: 'Actualizar ahora',
  },
  erasure: {
    line: 'Este navegador podría borrar sus mediciones. Protéjalas',
    title: 'Proteja sus mediciones',
    body: 'Un navegador puede borrarlas si queda poco espacio, o si pasa una semana sin abrir esta página.',
    install: 'Instalar la app',
    signIn: 'Iniciar sesión y sincronizar',
    backUp: 'Guardar copia de seguridad',
    decline: 'Este mes no',
    close: 'Cerrar',
  },
  appleInstall: {
    title: 'Instalar la app',
    intro: 'La app instalada empieza vacía, así que lleve su diario a ella.',
    save: '1. Guarde una copia de seguridad en Archivos.',
    add: '2. En el menú Compartir del navegador, elija “Agregar a Inicio” o “Añadir a pantalla de inicio” (en Mac, “Agregar al Dock”).',
    restore:
      '3. Abra la nueva app y elija “Restaurar de un archivo”. A partir de entonces, registre allí sus mediciones.',
    arrived:
      '¿Llevaba un diario en su navegador? Esta app no puede verlo. En el navegador, vaya a Más, Ajustes, “Copia de seguridad y restauración”, y elija “Guardar en un archivo”. Luego restaure ese archivo aquí abajo, o inicie sesión si usa la sincronización.',
  },
  pdf: {
    title: 'El navegador crea el PDF al imprimir',
    email: 'En la ventana de impresión, elija “Guardar como PDF”. Luego adjunte ese archivo a un correo.',
    share: 'En la ventana de impresión, elija “Guardar como PDF”. Luego comparta ese archivo.',
    print: 'Abrir ventana de impresión',
    asHtml: 'Enviar como página web',
  },
  remindersNeedPage: 'En un navegador, los recordatorios solo suenan mientras esta página está abierta.',
};

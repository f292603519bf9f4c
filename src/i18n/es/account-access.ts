export const passwordChange = {
  title: 'Cambiar contraseña',
  intro:
    'Se cerrará la sesión en sus otros dispositivos. Conservarán sus diarios y volverán a sincronizarse cuando inicie sesión en ellos.',
  current: 'Contraseña actual',
  new: 'Contraseña nueva',
  currentIsWrong: 'La contraseña actual es incorrecta.',
  done: 'Contraseña cambiada',
};

export const links = {
  title: 'Enlaces a informes',
  intro:
    'Cualquier persona que tenga uno de estos enlaces puede descargar el informe, hasta que el enlace caduque o usted lo anule.',
  until: 'Creado: {{made}}. Válido hasta: {{when}}',
  madeElsewhere: 'La dirección del enlace está en el dispositivo donde se creó.',
  none: 'No hay enlaces a informes',
  noneBody: 'Cree uno en Informes, con “Crear enlace”. Aparecerá aquí mientras funcione.',
  openReports: 'Abrir Informes',
  withdraw: 'Anular',
  withdrawNamed: 'Anular {{name}}',
  question: '¿Anular este enlace?',
  questionBody:
    'El enlace a {{name}} dejará de funcionar de inmediato. Quien ya haya descargado una copia la conservará.',
  done: 'Enlace anulado',
  whereToWithdraw: 'Puede anularlo en Ajustes, Sincronización, Enlaces a informes.',
};

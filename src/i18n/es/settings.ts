import { phoneCopy } from './phone-copy';

export const settings = {
  language: 'Idioma',
  title: 'Ajustes',
  units: 'Unidades y objetivo de {{name}}',
  target: {
    title: 'Rango objetivo',
    intro:
      'Las mediciones por debajo del límite inferior se muestran como bajas, y las que superan el límite superior, como altas. Acuerde el rango con su médico.',
    limitLow: 'Límite inferior ({{unit}})',
    limitHigh: 'Límite superior ({{unit}})',
    byMeal: {
      title: 'Objetivos por comida, opcional',
      intro: 'El rango que indique aquí reemplaza al de arriba.',
      beforeMeal: 'Rango propio antes de comer',
      afterMeal: 'Rango propio después de comer',
      bedtime: 'Rango propio al acostarse',
    },
    problem: { missing: 'Escriba un límite.', order: 'El límite superior debe ser mayor que el inferior.' },
  },
  device: 'Este dispositivo',
  data: 'Sus datos',
  links: {
    reminders: 'Recordatorios',
    pills: 'Medicamentos',
    lock: 'Bloqueo con código',
    health: 'App de salud',
    import: 'Importar CSV',
    export: 'Exportar CSV',
    sync: 'Sincronización',
    backup: 'Copia de seguridad y restauración',
    privacy: 'Privacidad',
  },
  phoneCopy,
  disclaimer: 'Glucose Log lleva un registro. No da consejos de tratamiento.',
};

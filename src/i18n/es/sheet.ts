export const sheet = {
  title: 'Tabla',
  open: 'Tabla de días y comidas',
  key: 'En {{unit}}. ▲ es alta y ▼ es baja. Toque una celda para abrir o agregar su medición.',
  add: 'Agregar medición: {{period}}, {{date}}',
  crowd: '{{average}}, promedio de {{readings}}: {{period}}, {{date}}',
  averageOf: 'prom. de {{shown}}',
  averageShort: 'Prom.',
  average: '{{period}}, promedio {{average}}',
  columns: {
    title: 'Columnas',
    label: '¿Cuándo se mide la glucosa?',
    hint: 'Las mediciones de cualquier otro momento aparecen en “Otro”.',
    none: 'Elija al menos una opción.',
    automatic: 'Según mis mediciones',
  },
};

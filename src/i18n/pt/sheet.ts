export const sheet = {
  title: 'Tabela',
  open: 'Tabela de dias e refeições',
  key: 'Em {{unit}}. ▲ é alta e ▼ é baixa. Toque em uma célula para abrir ou adicionar a medição.',
  add: 'Nova medição: {{period}}, {{date}}',
  crowd: '{{average}}, média de {{readings}}: {{period}}, {{date}}',
  averageOf: 'méd. de {{shown}}',
  averageShort: 'Méd.',
  average: '{{period}}, média {{average}}',
  columns: {
    title: 'Colunas',
    label: 'Quando você mede?',
    hint: 'As medições de outros momentos aparecem em Outro.',
    none: 'Escolha pelo menos um.',
    automatic: 'Seguir minhas medições',
  },
};

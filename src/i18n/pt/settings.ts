import { phoneCopy } from './phone-copy';

export const settings = {
  language: 'Idioma',
  title: 'Configurações',
  units: 'Unidades e alvo de {{name}}',
  target: {
    title: 'Faixa-alvo',
    intro:
      'Medições abaixo do limite inferior aparecem como baixas, e acima do limite superior, como altas. Defina a faixa com seu médico.',
    limitLow: 'Limite inferior ({{unit}})',
    limitHigh: 'Limite superior ({{unit}})',
    byMeal: {
      title: 'Alvos por refeição, opcional',
      intro: 'Uma faixa definida aqui vale no lugar da faixa acima.',
      beforeMeal: 'Faixa própria antes das refeições',
      afterMeal: 'Faixa própria depois das refeições',
      bedtime: 'Faixa própria ao deitar',
    },
    problem: { missing: 'Digite um limite.', order: 'O limite superior deve ser maior que o inferior.' },
  },
  device: 'Este aparelho',
  data: 'Seus dados',
  links: {
    reminders: 'Lembretes',
    pills: 'Medicamentos',
    lock: 'Bloqueio por código',
    health: 'App de saúde',
    import: 'Importar CSV',
    export: 'Exportar CSV',
    sync: 'Sincronização',
    backup: 'Backup e restauração',
    privacy: 'Privacidade',
  },
  phoneCopy,
  disclaimer: 'O Glucose Log guarda registros. Ele não dá orientações de tratamento.',
};

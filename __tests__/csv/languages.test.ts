// The words of meters and diabetes associations' diaries, in each of the app's languages.
import { PERIODS } from '@/src/domain/readings/periods';

import { imported } from '../support/csv';

const SEVEN = PERIODS.slice(0, 7);
const DIARIES = {
  English: [
    'Date;Before breakfast;After breakfast;Before lunch;After lunch;Before dinner;After dinner;Bedtime',
    'Date;Fasting;2 hrs post breakfast;Pre-lunch;2h after lunch;Before evening meal;Post-supper;Before bed',
  ],
  Spanish: [
    'Fecha;Antes del desayuno;Después del desayuno;Antes del almuerzo;Después del almuerzo;Antes de la cena;Después de la cena;Al acostarse',
    'Fecha;En ayunas;2 h después de desayunar;Antes de la comida;2 horas después de la comida;Antes de cenar;Tras la cena;Antes de dormir',
    'Fecha;Glucemia basal;Post desayuno;Pre almuerzo;Pos almuerzo;Precena;Poscena;Hora de acostarse',
  ],
  Portuguese: [
    'Data;Antes do café da manhã;Depois do café da manhã;Antes do almoço;Depois do almoço;Antes do jantar;Depois do jantar;Ao deitar',
    'Data;Jejum;2h após o café;Pré-almoço;2 horas após o almoço;Pré-jantar;Pós-jantar;Antes de dormir',
    'Data;Em jejum;Após o desjejum;Antes de almoçar;Pós almoço;Antes da janta;2h após jantar;Hora de dormir',
  ],
  Chinese: [
    '日期;早餐前;早餐后;午餐前;午餐后;晚餐前;晚餐后;睡前',
    '日期;空腹血糖;早餐后2小时;中餐前;午餐后2h;晚饭前;晚餐后两小时;临睡前',
    '测量日期;空腹;早后;午前;午后;晚前;晚后;睡觉前',
  ],
};
const headers = Object.entries(DIARIES).flatMap(([language, each]) => each.map((header) => [language, header]));
const periodsIn = async (file: string) => (await imported(file)).readings.map(({ period }) => period);

test.each(headers)('the periods in %s, as columns and as tags: %s', async (_, header) => {
  expect(await periodsIn(`${header}\n2026-05-14;5,1;8,2;5,3;8,4;5,5;8,6;6,7`)).toEqual(SEVEN);
  const [date, ...tags] = header.split(';');
  expect(await periodsIn([`${date};;mg/dL`, ...tags.map((tag) => `2026-05-14;${tag};101`)].join('\n'))).toEqual(SEVEN);
});

test.each([
  [
    'Date;Time;Blood glucose (mg/dL);Meal marker;Insulin (units);Weight (kg);HbA1c (%);Medication;Notes',
    'Before meal',
    'After meal',
  ],
  [
    'Fecha;Hora;Glucemia capilar (mg/dL);Momento;Insulina (UI);Peso (kg);Hemoglobina glicosilada;Medicación;Observaciones',
    'Antes de la comida',
    'Después de la comida',
  ],
  [
    'Fecha;Hora;Azúcar en sangre;Marcador de comida;Dosis de insulina;Peso corporal;A1c;Medicamentos;Comentarios',
    'Preprandial',
    'Posprandial',
  ],
  [
    'Data;Horário;Glicemia (mg/dL);Refeição;Insulina (U);Peso (kg);Hemoglobina glicada;Medicação;Obs.',
    'Antes da refeição',
    'Após a refeição',
  ],
  ['日期;时间;血糖值（mg/dL）;时段;胰岛素（单位）;体重（公斤）;糖化血红蛋白;用药;备注', '餐前', '餐后2小时'],
])('a meter’s log: %s', async (header, before, after) => {
  const rows = [`2026年5月14日;07:10;101;${before};4;80,5;7,1;Metformin;ok`, `2026-05-14;20:40;150;${after};;;;;`];
  const { lines, readings, doses, entries, leftOut, store } = await imported([header, ...rows].join('\n'));
  expect(lines).toEqual(['2026-05-14 07:10 before_breakfast 101', '2026-05-14 20:40 after_dinner 150']);
  expect(readings[0]).toMatchObject({ weightKg: 80.5, note: 'ok', pillIds: { length: 1 } });
  expect({ doses, entries, leftOut }).toEqual({
    doses: [expect.stringMatching(/07:10 before_breakfast \S+ 4$/)],
    entries: ['2026-05-14 07:10 7.1'],
    leftOut: [],
  });
  expect(store.pills.live.filter(({ isInsulin }) => isInsulin)).toHaveLength(1);
});

test.each([
  [';Desayuno;;;Cena;;;\nFecha;Antes;Insulina;Después;Antes;Insulina;Después;Madrugada', 'Insulina'],
  [';Café da manhã;;;Jantar;;;\nData;Antes;Insulina;2h após;Antes;Insulina;2h após;3h da manhã', 'Insulina'],
  ['日期;早餐;;;晚餐;;;凌晨\n;前;胰岛素;后;前;胰岛素;后;', '胰岛素'],
])('a diary with insulin under each meal, and a test in the small hours: %j', async (header, insulin) => {
  const file = `${header}\n14/05/2026;101;4;150;99;6;160;70`;
  const { lines, doses } = await imported(file, { confirms: true });
  expect(lines.map((line) => line.slice(8))).toEqual([
    '14 07:00 before_breakfast 101',
    '14 09:30 after_breakfast 150',
    '14 18:00 before_dinner 99',
    '14 20:30 after_dinner 160',
    '15 03:00 other 70',
  ]);
  expect(doses).toEqual([
    `2026-05-14 07:00 before_breakfast ${insulin} 4`,
    `2026-05-14 18:00 before_dinner ${insulin} 6`,
  ]);
});

test.each(['mayo de 2026\nDía', 'Maio 2026\nDia', '2026年5月\n日'])('day numbers under the title %j', async (top) => {
  expect((await imported(`${top};mg/dL\n14;101`)).lines).toEqual(['2026-05-14 15:00 other 101']);
});

import { EVERYONE } from '@/src/domain/csv/recipe';

import { type Given, imported, newStore, preview } from '../support/csv';

/** Readings of May 2026, as "14 07:00 other 112". */
const inMay = (...readings: string[]) => readings.map((reading) => `2026-05-${reading}`);

// Invented spreadsheets, and the readings that they hold. None may need a question.
const SHAPES: Record<string, [file: string, readings: string[]]> = {
  'names in a language that is not known': [
    'Siku,Saa,Kipimo,Maelezo\n2026-05-14,07:10,112,baada ya kutembea\n2026-05-15,19:40,140,',
    inMay('14 07:10 other 112', '15 19:40 other 140'),
  ],
  'no names above some columns': [',,Level,Other\n14/05/2026,07:10,5.5,', inMay('14 07:10 other 5.5')],
  'a column that counts the rows': [
    'Sıra;Gün ve an;Ölçülen\n1;14.05.2026 07:10;5,4\n2;14.05.2026 19:00;6,1\n3;15.05.2026 07:00;5,9',
    inMay('14 07:10 other 5.4', '14 19:00 other 6.1', '15 07:00 other 5.9'),
  ],
  'numbers unlike the readings': [
    'Date,Glucose,Passi,Chili\n2026-05-14 07:00,5.5,9120,81.5\n2026-05-15 07:00,6.5,4300,81.2',
    inMay('14 07:00 other 5.5', '15 07:00 other 6.5'),
  ],
  'a row for each meal, with a column for each side of it': [
    'Date,Meal,Before,After\n2026-05-14,Breakfast,100,150\n,Dinner,110,160\n2026-05-15,Lunch,,151\n,Dinner,99,',
    inMay(
      '14 07:00 before_breakfast 100',
      '14 09:30 after_breakfast 150',
      '14 18:00 before_dinner 110',
      '14 20:30 after_dinner 160',
      '15 14:30 after_lunch 151',
      '15 18:00 before_dinner 99',
    ),
  ],
  'a row of doses under each row of readings': [
    'Datum;;Nüchtern;Abends\n14.05.2026;BZ;6,1;7,2\n14.05.2026;IE;8;6\n15.05.2026;BZ;5,9;\n15.05.2026;IE;8;6',
    inMay('14 07:00 before_breakfast 6.1', '14 19:00 other 7.2', '15 07:00 before_breakfast 5.9'),
  ],
  'an average that names its week by a date': [
    'Date,Fasting\n2026-05-14,101\n2026-05-15,111\nWeek of 5/14/2026 average,106',
    inMay('14 07:00 before_breakfast 101', '15 07:00 before_breakfast 111'),
  ],
  'whole hours among the times': [
    'Pvm;Klo;Verensokeri\n14.05.2026;7.05;5,8\n14.05.2026;21;7,9\n15.05.2026;7 Uhr;6,0',
    inMay('14 07:05 other 5.8', '14 21:00 other 7.9', '15 07:00 other 6.0'),
  ],
  'AM and PM in other scripts': [
    'Date,Glucose\n2026. 5. 14 오후 8:10:00,101\n2026/5/15 上午7:30,102\n2026/5/16 午後9:30,103\n17/5/2026 9:30 μ.μ.,104',
    inMay('14 20:10 other 101', '15 07:30 other 102', '16 21:30 other 103', '17 21:30 other 104'),
  ],
  'numbered tests': [
    'Date,Time,Glucose\n2026-05-14,1,110\n2026-05-14,2,110\n2026-05-14,3,131\n2026-05-14,4,140',
    inMay('14 07:00 other 110', '14 12:00 other 110', '14 18:00 other 131', '14 22:00 other 140'),
  ],
  'times with a comma, and the end of the day': [
    'Datum;Zeit;Wert\n14.05.2026;7,3;101\n14.05.2026;18,45;102\n14.05.2026;24:00;103\n15.05.2026;midnight;104',
    inMay('14 07:30 other 101', '14 18:45 other 102', '15 00:00 other 103', '16 00:00 other 104'),
  ],
  'small hours after the evening, under one date': [
    'Date,Time,Glucose\n2026-05-14,07:00,101\n,22:30,140\n,02:10,60\n2026-05-15,07:00,99',
    inMay('14 07:00 other 101', '14 22:30 other 140', '15 02:10 other 60', '15 07:00 other 99'),
  ],
  'words that are no people': [
    'Date,Time,Glucose,Activity,Tag\n2026-05-14,07:00,101,Walk,Walk\n2026-05-14,19:00,140,Rest,Rest',
    inMay('14 07:00 other 101', '14 19:00 other 140'),
  ],
  'a remark within a day': [
    'Date,Glucose\n2026-05-14 07:00,101\nNew meter\n2026-05-14 19:00,141',
    inMay('14 07:00 other 101', '14 19:00 other 141'),
  ],
  'a weekday beside the date': [
    'Tag;Datum;Nüchtern;Abends\nDo;14.05.2026;101;150\nFr;15.05.2026;99;',
    inMay('14 07:00 before_breakfast 101', '14 19:00 other 150', '15 07:00 before_breakfast 99'),
  ],
  'periods in Russian': [
    'Дата;Натощак;После обеда;Перед сном;Ночью\n14.05.2026;5,5;8,1;7,0;3,9',
    inMay('14 07:00 before_breakfast 5.5', '14 14:30 after_lunch 8.1', '14 22:00 bedtime 7.0', '15 03:00 other 3.9'),
  ],
  'periods in Japanese': [
    '日付,朝食前,夕食後,就寝前\n2026年5月14日,101,160,130',
    inMay('14 07:00 before_breakfast 101', '14 20:30 after_dinner 160', '14 22:00 bedtime 130'),
  ],
  'only clock times as names': [
    'Datum;07:00;12 Uhr;18h;22.30\n14.05.2026;101;120;130;140',
    inMay('14 07:00 other 101', '14 12:00 other 120', '14 18:00 other 130', '14 22:30 other 140'),
  ],
  'a period and a time in one name': [
    'Date,Fasting (6:30 am),Night 2am\n2026-05-14,101,70',
    inMay('14 02:00 other 70', '14 06:30 before_breakfast 101'),
  ],
  'numbered columns without times': [
    'Date,Reading 1,Reading 2\n2026-05-14,110,110',
    inMay('14 07:00 other 110', '14 12:00 other 110'),
  ],
  'zeros where no test was made': ['Date,Fasting,Bedtime\n2026-05-14,101,0', inMay('14 07:00 before_breakfast 101')],
  'two header rows, with the date in the upper': [
    'Datum;Frühstück;;Abendessen;;Notiz\n;vor;nach;vor;nach;\n14.05.2026;90;130;95;150;gut',
    inMay(
      '14 07:00 before_breakfast 90',
      '14 09:30 after_breakfast 130',
      '14 18:00 before_dinner 95',
      '14 20:30 after_dinner 150',
    ),
  ],
  'two header rows, with a time and a dose for each period': [
    'My log,,,,,,\n,Before breakfast,,,Bedtime,,\nDate,Time,BG,Insulin,Time,BG,Insulin\n2026-05-14,06:40,5.5,8,22:50,7.1,14',
    inMay('14 06:40 before_breakfast 5.5', '14 22:50 bedtime 7.1'),
  ],
  'two header rows, with parts of the day above the sides': [
    ';Matin;;Soir;\nDate;Avant;Après;Avant;Après\n14/05/2026;90;130;;150',
    inMay('14 07:00 before_breakfast 90', '14 09:30 after_breakfast 130', '14 20:30 after_dinner 150'),
  ],
  'units under the names': [
    'Date,Time,Glucose,Weight\n,,mmol/L,kg\n2026-05-14,07:00,25,80',
    inMay('14 07:00 other 25.0'),
  ],
  'a time after each reading, and one missing': [
    'Fecha,Ayunas,Hora,Al acostarse,Hora,Noche\n14/05/2026,98,06:45,120,,66',
    inMay('14 06:45 before_breakfast 98', '14 22:00 bedtime 120', '15 03:00 other 66'),
  ],
  'two months side by side': [
    'Date,Glucose,,Date,Glucose\n2026-04-14,101,,2026-05-14,120\n2026-04-15,102,,,',
    ['2026-04-14 15:00 other 101', '2026-04-15 15:00 other 102', '2026-05-14 15:00 other 120'],
  ],
  'a date on a row of its own': [
    'Date,Time,Glucose\n2026-05-14,,\n,07:00,98\n,19:00,120\n2026-05-15,,\n,07:05,99',
    inMay('14 07:00 other 98', '14 19:00 other 120', '15 07:05 other 99'),
  ],
  'dates with a spreadsheet’s midnight': [
    'Date,Fasting,Bedtime\n2026-05-14 00:00:00,98,120',
    inMay('14 07:00 before_breakfast 98', '14 22:00 bedtime 120'),
  ],
  'a ditto for the date': [
    'Date,When,Glucose\n2026-05-14,Fasting,98\n〃,Bedtime,120',
    inMay('14 07:00 before_breakfast 98', '14 22:00 bedtime 120'),
  ],
  'a month name and a year written once': [
    'Tag;Monat;Jahr;Wert\n4;Mai;2026;131\n5;;;97',
    inMay('04 15:00 other 131', '05 15:00 other 97'),
  ],
  'day numbers under month titles': [
    'April 2026,,\nDay,Fasting,Bedtime\n30,101,\nAverage,101,\nMay,,\nDay,Fasting,Bedtime\n1,99,140',
    ['2026-04-30 07:00 before_breakfast 101', ...inMay('01 07:00 before_breakfast 99', '01 22:00 bedtime 140')],
  ],
  'the year only in a month title': [
    'Datum;Wert\nDezember 2025;\n31.12.;101\n01.01.;102',
    ['2025-12-31 15:00 other 101', '2026-01-01 15:00 other 102'],
  ],
  'the year only in the first date': [
    'Date,Glucose\n31 Dec 2025,101\n1 Jan,102',
    ['2025-12-31 15:00 other 101', '2026-01-01 15:00 other 102'],
  ],
  'a yes or no in another language': [
    'Datum;Zeit;Wert;Nüchtern\n14.05.2026;07:50;104;ja\n14.05.2026;19:10;126;nein',
    inMay('14 07:50 before_breakfast 104', '14 19:10 other 126'),
  ],
  'a one or a zero for fasting': [
    'Date,Result,Fasting\n2026-05-14 07:50,5.4,1\n2026-05-14 19:10,7.0,0',
    inMay('14 07:50 before_breakfast 5.4', '14 19:10 other 7.0'),
  ],
  'tags under an unknown name': [
    'Fecha,Cuándo fue,Valor\n14/05/2026,Antes del desayuno,98\n14/05/2026,Después de la cena,150',
    inMay('14 07:00 before_breakfast 98', '14 20:30 after_dinner 150'),
  ],
  'a later table of doses': [
    'Date,Time,Glucose\n2026-05-14,07:00,5.6\n\nDate,Time,Insulin\n2026-05-14,07:05,12',
    inMay('14 07:00 other 5.6'),
  ],
  'a remark that starts like a header': [
    'Date;Time;Glucose;Note\n14.05.2026;07:00;5,7;\nDate;;;of new insulin\n15.05.2026;07:00;5,8;',
    inMay('14 07:00 other 5.7', '15 07:00 other 5.8'),
  ],
  'a time or a remark in the value’s cell': [
    'Date,Fasting (70-100),Bedtime\n2026-05-14,98 @ 6:40am,120 (cake)\n2026-05-15,(6:50 AM) 99,121*',
    inMay(
      '14 06:40 before_breakfast 98',
      '14 22:00 bedtime 120',
      '15 06:50 before_breakfast 99',
      '15 22:00 bedtime 121',
    ),
  ],
  'a word in place of a time': [
    'Date,Time,Glucose\n2026-05-14,07:10,98\n2026-05-14,13:00,99\n2026-05-14,bedtime,120',
    inMay('14 07:10 other 98', '14 13:00 other 99', '14 22:00 bedtime 120'),
  ],
  'an "after" that follows its meal': [
    'Date,Fasting,2 h after,Before dinner,2 h after\n2026-05-14,90,130,95,150',
    inMay(
      '14 07:00 before_breakfast 90',
      '14 09:30 after_breakfast 130',
      '14 18:00 before_dinner 95',
      '14 20:30 after_dinner 150',
    ),
  ],
  'AM and PM as columns': ['Date,AM,PM\n2026-05-14,110,110', inMay('14 07:30 other 110', '14 19:00 other 110')],
  'AM and PM as rows': [
    'Date,AM/PM,Glucose\n2026-05-14,AM,110\n2026-05-14,PM,110',
    inMay('14 07:30 other 110', '14 19:00 other 110'),
  ],
  'doses under a name of their own': [
    ',Blood sugar,,Insulin,\nDate,Fasting,Bedtime,Morning,Evening\n2026-05-14,5.5,7.5,8,12',
    inMay('14 07:00 before_breakfast 5.5', '14 22:00 bedtime 7.5'),
  ],
  'a title like a header': ['Blood sugar,Date:\nDate,Time,Glucose\n2026-05-14,07:10,98', inMay('14 07:10 other 98')],
  'one name in the header': [',Glucose\n2026-05-14,98', inMay('14 15:00 other 98')],
  'the finger that was pricked': [
    'Date,Glucose,Finger,Tag\n2026-05-14 07:00,98,Left,N/A\n2026-05-14 19:00,99,Right,Bedtime\n2026-05-15 07:00,97,Left,NA',
    inMay('14 07:00 other 98', '14 19:00 bedtime 99', '15 07:00 other 97'),
  ],
  'numbers with exponents': [
    'Date,Fasting,Bedtime\n2026-05-14,1.01E+02,140',
    inMay('14 07:00 before_breakfast 101', '14 22:00 bedtime 140'),
  ],
  'hours and minutes in two columns': [
    'Year,Month,Day,Hour,Minute,Glucose\n2026,5,14,8,5,112\n2026,5,14,20,0,99',
    inMay('14 08:05 other 112', '14 20:00 other 99'),
  ],
  'one time for several periods': [
    'Date,Time,Fasting,Bedtime\n2026-05-14,06:40,98,120\n2026-05-15,23:10,,121',
    inMay('14 06:40 before_breakfast 98', '14 22:00 bedtime 120', '15 23:10 bedtime 121'),
  ],
  'weekdays that recur': [
    'Wd,Date,Glucose\nThu,2026-05-07,98\nFri,2026-05-08,99\nThu,2026-05-14,97',
    inMay('07 15:00 other 98', '08 15:00 other 99', '14 15:00 other 97'),
  ],
  'mornings only': [
    'Date,Time,Glucose\n2026-05-14,07:05,98\n2026-05-14,09:10,140',
    inMay('14 07:05 other 98', '14 09:10 other 140'),
  ],
  'mornings only, newest first': [
    'Date,Time,Glucose\n2026-05-15,09:00,130\n2026-05-15,07:00,99\n2026-05-14,09:10,140\n2026-05-14,07:05,98',
    inMay('14 07:05 other 98', '14 09:10 other 140', '15 07:00 other 99', '15 09:00 other 130'),
  ],
  'past the meter’s range': [
    'Date,Fasting,Bedtime\n2026-05-14,lo,Hi!\n2026-05-15,<1.1,>600',
    inMay(
      '14 07:00 before_breakfast low',
      '14 22:00 bedtime high',
      '15 07:00 before_breakfast low',
      '15 22:00 bedtime high',
    ),
  ],
};

test.each(Object.entries(SHAPES))('%s', async (_, [file, readings]) => {
  const { lines, skipped } = await imported(file);
  expect({ lines, skipped }).toEqual({ lines: readings, skipped: {} });
});

const QUESTIONS: Record<string, [about: string, file: string, answer: Given, readings: string[]]> = {
  'a log that passes New Year, newest first': [
    'year',
    'Date,Glucose\nJan 2,103\nDec 31,102\nDec 30,101',
    { year: 2025 },
    ['2024-12-30 15:00 other 101', '2024-12-31 15:00 other 102', '2025-01-02 15:00 other 103'],
  ],
  'days and months that look like numbers': [
    'year',
    'Datum;Wert\n28.02;5,1\n29.02;5,2',
    { year: 2024 },
    ['2024-02-28 15:00 other 5.1', '2024-02-29 15:00 other 5.2'],
  ],
  'rows of an unknown kind in a grid': [
    'columns',
    'Date,,Fasting,Bedtime\n2026-05-14,BG,6.1,\n2026-05-14,jab,8,6\n2026-05-15,BG,,5.9\n2026-05-15,jab,8,6',
    { confirms: true },
    inMay('14 07:00 before_breakfast 6.1', '15 22:00 bedtime 5.9'),
  ],
  'pairs of unknown names': [
    'columns',
    'Siku,Saa,Kipimo,Saa,Kipimo\n2026-05-14,06:45,98,20:10,141',
    { confirms: true },
    inMay('14 06:45 other 98', '14 20:10 other 141'),
  ],
  'rows of a type that is not known': [
    'columns',
    'Date,Type,Value\n2026-05-14,Glucose,5.6\n2026-05-15,Pre-gym,4.1\n2026-05-15,Insulin,12',
    { roles: { 1: { role: 'kind', takesUnknown: true } } },
    inMay('14 15:00 other 5.6', '15 15:00 other 4.1'),
  ],
  'a date in three unknown columns': [
    'columns',
    'Mwaka,Mwezi,Siku,Kipimo\n2026,5,4,131\n2026,5,6,97',
    { roles: ['year', 'month', 'day', 'glucose'].map((role) => ({ role })) },
    inMay('04 15:00 other 131', '06 15:00 other 97'),
  ],
  'night as the day’s last test': [
    'columns',
    'Jour;Matin;Midi;Nuit\n14/05/2026;110;110;64',
    { confirms: true },
    inMay('14 07:30 other 110', '14 12:15 other 110', '14 22:00 bedtime 64'),
  ],
  'night as the small hours': [
    'columns',
    'Jour;Matin;Soir;Nuit\n14/05/2026;110;110;64',
    { roles: { 3: { role: 'glucose', slot: 'night' } } },
    inMay('14 07:30 other 110', '14 19:00 other 110', '15 03:00 other 64'),
  ],
  'meals with no before or after': [
    'columns',
    'Date,Breakfast,Dinner\n2026-05-14,101,140',
    { roles: { 2: { role: 'glucose', slot: 'after_dinner' } }, confirms: true },
    inMay('14 07:00 before_breakfast 101', '14 20:30 after_dinner 140'),
  ],
  'a column for each of two people': [
    'columns',
    'Date,Glucose Anna,Glucose Bob\n2026-05-14,101,201',
    { roles: { 1: { role: 'unused' } }, confirms: true },
    inMay('14 15:00 other 201'),
  ],
  'a name written once': [
    'person',
    'Patient,Date,Glucose\nAnn,2026-05-14,101\n,2026-05-15,102\n,2026-05-16,103\nBo,2026-05-14,201\n,2026-05-15,202',
    { person: 'bo' },
    inMay('14 15:00 other 201', '15 15:00 other 202'),
  ],
  'names that are not people': [
    'person',
    'Name,Date,Glucose\nMeter A,2026-05-14,101\nMeter B,2026-05-15,102',
    { person: EVERYONE },
    inMay('14 15:00 other 101', '15 15:00 other 102'),
  ],
  'times that fall within a day': [
    'clock',
    'Date,Time,Glucose\n2026-05-14,7:05,101\n2026-05-14,1:30,102\n2026-05-14,9:45,103',
    { clock: '12' },
    inMay('14 07:05 other 101', '14 13:30 other 102', '14 21:45 other 103'),
  ],
  'a bedtime in the morning': [
    'clock',
    'Date,Time,Period,Glucose\n2026-05-14,7:05,Fasting,101\n2026-05-14,10:15,Bedtime,103',
    { clock: '12' },
    inMay('14 07:05 before_breakfast 101', '14 22:15 bedtime 103'),
  ],
  'a night reading written last': [
    'clock',
    'Date,Time,Glucose\n2026-05-14,7:05,101\n2026-05-14,3:00,60',
    { clock: '24' },
    inMay('14 03:00 other 60', '14 07:05 other 101'),
  ],
  'one date the other way round': [
    'dateOrder',
    'Date,Glucose\n5/1/2026,101\n5/2/2026,102\n13/5/2026,113\n5/4/2026,104',
    { dateOrder: 'mdy' },
    inMay('01 15:00 other 101', '02 15:00 other 102', '04 15:00 other 104'),
  ],
  'grams per litre, all under 1.1': [
    'unit',
    'Date;Glycémie\n14/05/2026;0,92\n15/05/2026;1,05',
    { unit: 'gl' },
    inMay('14 15:00 other 92', '15 15:00 other 105'),
  ],
};

test.each(Object.entries(QUESTIONS))('asks about %s', async (_, [about, file, answer, readings]) => {
  expect(await preview(await newStore(), file)).toHaveProperty('unsure.0', about);
  expect((await imported(file, answer)).lines).toEqual(readings);
});

test.each([
  'Date,Fasting,Sugar before insulin\n2026-05-14,101,140',
  'Date,Fasting,Before dinner,Bedtime\n2026-05-14,101,140,12',
  'Date,Glucose,Meal\n2026-05-14,101,60',
  'Date,Glucose,Usiku\n2026-05-14,5.5,4\n2026-05-15,5.6,4',
])('asks about the numbers in %j', async (file) => {
  expect(await preview(await newStore(), file)).toMatchObject({
    unsure: expect.arrayContaining(['columns']),
    unsureColumns: { length: 1 },
  });
});

test.each(['110/145', '05. Jun'])('a column of values like %s is listed as skipped, and not lost', async (cell) => {
  expect((await imported(`Date,Fasting,Bedtime\n2026-05-14,101,${cell}`)).skipped).toEqual({ unreadable: [2] });
});

test('unlabelled averages in a grid are skipped, and not put on the day above', async () => {
  const { lines, skipped } = await imported(
    'Date,Fasting,Bedtime\n2026-05-14,101,140\n2026-05-15,111,150\n,106,145\n2026-05-21,99,130\n,98,131',
  );
  expect(lines.map((line) => line.split(' ').pop())).toEqual(['101', '140', '111', '150', '99', '130']);
  expect(skipped).toEqual({ badDate: [4, 6] });
});

test('a doubt about the times does not hide one about the readings', async () => {
  const file = 'Tanggal,Jam,Gula,Berat\n13/05/2026,06.30,118,72\n14/05/2026,20.15,167,71';
  expect(await preview(await newStore(), file)).toMatchObject({
    unsureColumns: [{ doubt: 'time' }, { doubt: 'unknown' }, { doubt: 'unknown' }],
  });
});

test('a name that the file lacks is asked again, and does not import someone else', async () => {
  const file = 'Name,Date,Glucose\nAnn,2026-05-14,101\nBo,2026-05-14,201';
  expect(await preview(await newStore(), file, { person: 'Cy' })).toMatchObject({ unsure: ['person'] });
});

test('numbers like readings are asked about, however late and seldom they occur, and can be given a period', async () => {
  const days = Array.from({ length: 900 }, (_, day) => new Date(Date.UTC(2023, 0, 1 + day)).toISOString().slice(0, 10));
  const file = ['Date,Fasting,Usiku', ...days.map((day, at) => `${day},5.${at % 10},${at === 777 ? '3.1' : ''}`)].join(
    '\n',
  );
  const question = await preview(await newStore(), file);
  expect(question.unsureColumns).toEqual([{ header: 0, column: 2, doubt: 'unknown' }]);
  const { lines } = await imported(file, { roles: { 2: { role: 'glucose', slot: 'bedtime' } } });
  expect(lines).toHaveLength(901);
  expect(lines).toContain(`${days[777]} 22:00 bedtime 3.1`);
});

test('every row and column that is not stored is named, with its lines and its reason', async () => {
  const { lines, leftOut, passedOver, skipped, remarks } = await imported(`My log
Date,Time,Tag,Glucose,Insulin (u),Carbs,Empty,Weight (kg)
May 2026,,,,,,,
2026-05-14,07:00,Tired,101,6,,,
2026-05-14,07:05,Control test,120,,,,
2026-05-14,12:00,,,,45,,
2026-05-14,13:00,,,,,,80
on holiday,,,,,,,
2026-05-32,07:00,,102,,,,
,19:00,,103,,,,
Average,,,101,,,,`);
  expect({ lines, leftOut, skipped, remarks }).toEqual({
    lines: inMay('14 07:00 other 101'),
    leftOut: ['Carbs'],
    skipped: { badDate: [9, 10] },
    remarks: { unknownTag: [4] },
  });
  expect(passedOver).toEqual({ controlTest: [5], nothing: [6], remark: [8], summary: [11] });
});

test('one missing date in a log that dates every row is skipped, not guessed', async () => {
  const file =
    'Date,Time,Glucose\n2026-05-14,07:00,101\n2026-05-14,19:00,102\n,07:00,103\n2026-05-15,19:00,104\n2026-05-15,22:00,105';
  expect((await imported(file)).skipped).toEqual({ badDate: [4] });
});

test('a column can be kept in the note, with its name', async () => {
  const { readings, leftOut } = await imported('Date,Glucose,Carbs,Note\n2026-05-14,5.5,40,long day', {
    roles: { 2: { role: 'labelledNote' } },
  });
  expect([readings[0].note, leftOut]).toEqual(['Carbs: 40; long day', []]);
});

test('of two logs under one header, one can be switched off, and stays off the next time', async () => {
  const file = 'Mum\nDate,Fasting\n2026-05-14,101\nDad\nDate,Fasting\n2026-05-14,141';
  const { tables } = (await preview(await newStore(), file)).recipe;
  expect(tables.map(({ title }) => title)).toEqual(['Mum', 'Dad']);
  const { store, lines } = await imported(file, { tablesOff: [tables[0].key] });
  expect(lines).toEqual(inMay('14 07:00 before_breakfast 141'));
  expect((await preview(store, `${file}\n2026-05-15,142`)).counts).toMatchObject({ readings: 1, changed: 0 });
});

test('any column can be given the role of a person, and then asks whose', async () => {
  const [file, roles] = ['Nani,Date,Glucose\nBibi,2026-05-14,101\nBabu,2026-05-16,201', [{ role: 'person' }]];
  expect(await preview(await newStore(), file, { roles })).toMatchObject({
    unsure: ['person'],
    people: ['Bibi', 'Babu'],
  });
  expect((await imported(file, { roles, person: 'Babu' })).lines).toEqual(inMay('16 15:00 other 201'));
});

test('a row from bedtime through the night asks whose morning ends it', async () => {
  const file = 'Date,Bedtime,2am,Fasting\n2026-05-14,9.1,5.1,6.0';
  const night = ['2026-05-14 22:00 bedtime 9.1', '2026-05-15 02:00 other 5.1'];
  expect((await preview(await newStore(), file)).unsureColumns).toMatchObject([{ column: 3, doubt: 'morning' }]);
  const { store, lines } = await imported(file, { confirms: true });
  expect(lines).toEqual([...night, '2026-05-15 07:00 before_breakfast 6.0']);
  expect(await preview(store, file)).toMatchObject({ unsure: [], skipped: 3 });
  const roles = { 3: { role: 'glucose', slot: 'before_breakfast', isLate: false } };
  expect((await imported(file, { roles })).lines).toEqual(['2026-05-14 07:00 before_breakfast 6.0', ...night]);
});

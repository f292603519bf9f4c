// What files call things. Case, accents, spaces and punctuation do not count. A new layout or language is added here.

/** Names of columns, best first: where a file has several, the earliest in the list is used. */
export const COLUMN_NAMES = {
  date: `device time, device timestamp, meter timestamp, local time, date and time, date time, datum und zeit,
    datum und uhrzeit, datum zeit, datum uhrzeit, datum en tijd, dato og tid, datum och tid, data i godzina,
    date et heure, fecha y hora, data e ora, data e hora, date, datum, dato, data, fecha, дата, date text, date string,
    reading date, measurement date, test date, log date, entry date, date of reading, timestamp, start date, start,
    start time, taken at, measured at, recorded at, logged at, when, created at, creation date, created, day, dag`,
  time: `time, zeit, uhrzeit, tid, tijd, heure, hora, ora, godzina, czas, klokkeslæt, время, time text, reading time,
    measurement time, test time, time of reading, time taken, time of day, hour, clock`,
  meridiem: 'am pm',
  unit: `unit, units, glucose unit, glucose units, preferred glucose unit, bg unit, bg units, unit of measure,
    unit of measurement, measurement unit, uom, einheit, enhed, enhet, eenheid, unité, unidad, unidade, jednostka`,
  period: `period, meal period, tag, tags, meal marker, meal mark, meal tag, meal, meal time, meal timing, meal type,
    meal context, meal relation, relation to meal, timing, measured, event, context, category, label, slot, time slot,
    additional, additional value, additional info, mahlzeit markierung, mahlzeit, markierung, markierungen, zeitpunkt,
    znacznik posiłku, mærker, etiketter, période, moment, repère repas, marqueur de repas, periodo, momento, etiquetas`,
  kind: `type, item type, event type, data type, tidepool data type, entry type, reading type, measurement type,
    test type, kind, typ, ereignisart, ereignistyp, elementtyp, tipo, type d'événement, tipo de evento`,
  weight: `weight, body weight, body mass, gewicht, körpergewicht, kropsvægt, vægt, vikt, poids, poids corporel, peso,
    waga, вес`,
  weightUnit: 'weight unit, weight units, gewichtseinheit',
  pills: `pills, pill, medication, medications, medicine, medicines, meds, medikamente, medikation, medicin,
    médicaments, medicamentos, leki`,
  note: `note, notes, comment, comments, remark, remarks, memo, notiz, notizen, bemerkung, bemerkungen, kommentar,
    anmerkungen, notat, noter, notities, opmerkingen, remarques, commentaire, commentaires, nota, notas, notatki,
    uwagi, anteckningar, заметки`,
};

/** A name that holds one of these is the date and time, whatever else the translation adds. */
export const TIMESTAMP_WORDS = `timestamp, zeitstempel, horodatage, tijdstempel, tidsstempel, tidsstämpel,
  sello de tiempo, marca temporal, marca de tiempo, carimbo de data, znacznik czasu`;

/** The parts that the name of a glucose column, or a meal tag, is made of. */
export const PHRASES = {
  glucose: `glucose, glukose, glukos, glucosa, glucosio, glicose, glukoza, glukozy, glycémie, glycemia, glycaemia,
    glucemia, glicemia, glikemia, sugar, blutzucker, blodsukker, blodsocker, bloedsuiker, cukier, глюкоза, сахар,
    bg, bgl, bs, bsl, bz, sg, sgv, egv, smbg, cbg, cgm, udt cgms`,
  value: `value, values, result, results, reading, readings, measurement, measurements, level, levels, concentration,
    wert, messung, messungen, messwert, ergebnis, måling, målinger, værdi, waarde, meetwaarde, valeur, résultat,
    mesure, mesures, valor, valore, resultado, lectura, nivel, wynik, wyniki, wartość, odczyt, odczyty, pomiar, pomiary`,
  filler: `blood, blut, blod, bloed, sang, sanguine, sangre, historic, historical, history, historique, histórico,
    historial, historische, historisk, storico, verlauf, scan, scanned, numérisation, escaneada, scansione, strip,
    teststreifen, bandelette, tira, striscia, sensor, meter, finger, fingerstick, test, the, a, in, of, de, la, le, du,
    par, del, el, dem, der, het, 1, 2, h, hr, hrs, hour, hours, one, two`,
  before: 'before, pre, vor, før, före, voor, avant, antes, prima, przed, до',
  after: 'after, post, nach, efter, na, après, después, depois, dopo, po, после',
  meal: `meal, meals, food, eating, prandial, mahlzeit, essen, måltid, måltidet, maaltijd, repas, comer, pasto,
    posiłkiem, posiłku, еды`,
  breakfast:
    'breakfast, frühstück, morgenmad, frukost, ontbijt, petit déjeuner, desayuno, colazione, śniadaniem, śniadaniu',
  lunch: 'lunch, mittagessen, frokost, déjeuner, almuerzo, pranzo, obiadem, obiedzie',
  dinner: 'dinner, supper, evening meal, abendessen, aftensmad, avondeten, dîner, cena, kolacją, kolacji',
  fasting: `fasting, fasted, fbs, fbg, out of bed, foot on the floor, waking, wake up, on waking, nüchtern, fastende,
    fastande, nuchter, à jeun, ayunas, en ayunas, a digiuno, jejum, na czczo, натощак`,
  bedtime: `bedtime, at bedtime, bed, sleep, schlafenszeit, schlafengehen, sengetid, läggdags, bedtijd, coucher,
    au coucher, dormir, snem`,
  night: 'night, at night, overnight, nighttime, nacht, nachts',
  snack: 'snack, zwischenmahlzeit, mellemmåltid',
  other: 'other',
  control: `control, control solution, kontrolle, kontrolllösung, kontrollmessung, funktionskontrolle,
    solution de contrôle, kontrolopløsning, roztwór kontrolny`,
};

/** A column or kind of row that mentions one of these holds no readings, though it may mention glucose. */
export const NOT_GLUCOSE_WORDS = `target, ziel, doel, cible, bwz, wizard, input, rate of change, change, trend, delta,
  änderung, variation, average, avg, mean, median, minimum, maximum, estimate, predict, threshold, limit, alert, alarm,
  a1c, keto, céton, cholest, triglyc, insulin, bolus, basal, carb, dietary, sensitiv, correction, pressure, source`;

/** A pump repeats a meter reading in its calibration column, but a sensor's calibration row is the only copy. */
export const CALIBRATION_WORDS = 'calibra, kalibr, étalonnage';

export const BELOW_SENSOR_WORDS = 'low, niedrig, bas, basse, bajo, basso, laag, lav, låg';
export const ABOVE_SENSOR_WORDS = 'high, hoch, haut, élevé, élevée, alto, hoog, høj, hög';

/** What some layouts mean without saying so, each known by a column that only it has. */
export const HABITS = {
  isMgdl: /^udtcgms$/,
  zeroIsBlank: /^(start|startdate|udtcgms)$/,
  /** Dexcom: settings sit on undated rows, and Low and High stand for values past the sensor's range. */
  isSensorReport: /thhmmss$|^eventsubtype$|^transmitter(id|time)/,
};

/** The start of each month's name, January first. */
export const MONTH_NAMES = [
  'jan, ene, gen, sty',
  'feb, fev, lut',
  'mar, mrz, mrt, maa',
  'apr, avr, abr, kwi',
  'may, mai, maj, mei, mag',
  'jun, juin, giu, cze',
  'jul, juil, lug, lip',
  'aug, aou, ago, sie',
  'sep, set, wrz',
  'oct, okt, ott, out, paz',
  'nov, lis',
  'dec, dez, dic, gru',
];

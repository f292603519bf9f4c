// What files call things. Case, accents, spaces and punctuation do not count. What a column holds decides its role;
// these words settle what its cells cannot, such as which numbers are glucose, and spare the user a question.

/** Names of columns, best first: where a file has several, the earliest in the list is used. */
export const COLUMN_NAMES = {
  date: `device time, device timestamp, meter timestamp, local time, date and time, date time, datum und zeit,
    datum und uhrzeit, datum zeit, datum uhrzeit, datum en tijd, dato og tid, datum och tid, data i godzina,
    date et heure, fecha y hora, data e ora, data e hora, date, datum, dato, data, fecha, дата, date text, date string,
    reading date, measurement date, test date, log date, entry date, date of reading, timestamp, start date, start,
    start time, taken at, measured at, recorded at, logged at, when, created at, creation date, created, pvm,
    päivämäärä, tarih, tanggal, ημερομηνία, 日付, 日時, 日期, 날짜`,
  day: 'day, dd, dag, jour, día, giorno, dzień, den, nap, päivä, gün, день, число, 日, 일',
  month: 'month, mm, monat, mois, mes, mese, maand, måned, månad, miesiąc, měsíc, hónap, kuukausi, ay, месяц, 月, 월',
  year: 'year, yyyy, yy, jahr, année, año, anno, jaar, år, rok, év, vuosi, yıl, год, 年, 년',
  time: `time, zeit, uhrzeit, tid, tijd, heure, hora, ora, godzina, czas, klokkeslæt, klockan, kl, klo, aika, saat,
    время, ώρα, 時刻, 時間, 时间, 시간, time text, reading time, measurement time, test time, time of reading, time taken,
    time of day, hour, stunde, clock`,
  minute: 'minute, minutes, minuto, minuut, minut',
  meridiem: 'am pm',
  unit: `unit, units, glucose unit, glucose units, preferred glucose unit, bg unit, bg units, unit of measure,
    unit of measurement, measurement unit, uom, einheit, enhed, enhet, eenheid, unité, unidad, unidade, jednostka`,
  period: `period, meal period, tag, tags, meal marker, meal mark, meal tag, meal, meal time, meal timing, meal type,
    meal context, meal relation, relation to meal, timing, measured, event, context, category, label, slot, time slot,
    additional, additional value, additional info, mahlzeit markierung, mahlzeit, markierung, markierungen, zeitpunkt,
    znacznik posiłku, mærker, etiketter, période, moment, repère repas, marqueur de repas, periodo, momento, etiquetas`,
  kind: `type, item type, event type, data type, tidepool data type, entry type, reading type, measurement type,
    test type, kind, typ, art, ereignisart, ereignistyp, elementtyp, tipo, type d'événement, tipo de evento`,
  person: `name, first name, full name, patient name, person, patient, who, user, user name, profile, member,
    family member, child, patient id, person id, user id, subject, subject id, participant, vorname, wer, nom, prénom,
    personne, qui, nombre, persona, paciente, quién, nome, paziente, pessoa, naam, persoon, wie, navn, namn, hvem, vem,
    nimi, imię, osoba, pacjent, jméno, isim, kişi, имя, кто, пациент, 名前, 氏名, 姓名, 이름`,
  weight: `weight, body weight, body mass, wt, gewicht, körpergewicht, kropsvægt, vægt, vekt, vikt, poids,
    poids corporel, peso, waga, paino, hmotnost, váha, súly, вес, βάρος, 体重, 체중`,
  weightUnit: 'weight unit, weight units, gewichtseinheit',
  pills: `pills, pill, medication, medications, medicine, medicines, meds, tablet, tablets, drug, drugs, medikament,
    medikamente, medikation, tabletten, medicin, medisin, tabletter, medicijnen, medicatie, médicament, médicaments,
    comprimés, traitement, medicamento, medicamentos, medicación, pastillas, farmaci, remédios, leki, léky, lääkkeet,
    ilaç, лекарства, таблетки, 薬`,
  note: `note, notes, comment, comments, remark, remarks, memo, details, description, observations, notiz, notizen,
    bemerkung, bemerkungen, kommentar, anmerkungen, notat, noter, notities, opmerking, opmerkingen, remarque, remarques,
    commentaire, commentaires, nota, notas, comentarios, observaciones, observações, notatki, uwagi, poznámka,
    anteckningar, huomiot, notlar, заметки, примечание, комментарий, メモ, 備考, 备注, 메모`,
};

/** A name that holds one of these is the date and time, whatever else the translation adds. */
export const TIMESTAMP_WORDS = `timestamp, zeitstempel, horodatage, tijdstempel, tidsstempel, tidsstämpel,
  sello de tiempo, marca temporal, marca de tiempo, marca de hora, carimbo de data, znacznik czasu`;

/** The parts that the name of a glucose column, or a meal tag, is made of. */
export const PHRASES = {
  glucose: `glucose, glukose, glukos, glucosa, glucosio, glicose, glukoza, glukozy, glycémie, glycemia, glycaemia,
    glucemia, glicemia, glicemie, glikemia, glykemie, sugar, blutzucker, zucker, blodsukker, blodsocker, bloedsuiker,
    azúcar, cukier, verensokeri, vércukor, şeker, şekeri, глюкоза, глюкозы, сахар, σάκχαρο, γλυκόζη, 血糖, 血糖値, 血糖值, 혈당,
    bg, bgl, bs, bsl, bz, sg, sgv, mbg, egv, smbg, cbg, cgm, udt cgms`,
  value: `value, values, result, results, reading, readings, measurement, measurements, level, levels, concentration,
    wert, messung, messungen, messwert, ergebnis, måling, målinger, værdi, verdi, värde, waarde, meetwaarde, valeur,
    résultat, mesure, mesures, taux, valor, valore, resultado, lectura, nivel, wynik, wyniki, wartość, odczyt, odczyty,
    pomiar, pomiary, hodnota, arvo, значение`,
  filler: `blood, blut, blod, bloed, sang, sanguine, sangre, kan, historic, historical, history, historique, histórico,
    historial, historische, historisk, storico, verlauf, scan, scanned, numérisation, escaneada, escanear, scansione,
    strip, teststreifen, bandelette, tira, banda, striscia, sensor, meter, finger, fingerstick, test, the, a, in, of, at,
    during, early, late, mid, middle, de, la, le, du, par, del, el, dem, der, het, da, do, di, il, por, 1, 2, 3, 4,
    h, hr, hrs, hour, hours, std, one, two`,
  before:
    'before, pre, vor, vorher, før, före, voor, avant, antes, prima, przed, před, ennen, önce, öncesi, до, перед, 前, 전',
  after: `after, post, nach, nachher, efter, etter, na, après, después, depois, após, dopo, po, jälkeen, sonra, sonrası,
    после, 後, 后, 후`,
  meal: `meal, meals, food, eating, prandial, mahlzeit, essen, måltid, måltidet, maaltijd, eten, repas, comer, pasto,
    refeição, posiłkiem, posiłku, jídlem, jídle, ateriaa, aterian, yemek, yemekten, еды, едой, 食, 餐, 식`,
  breakfast: `breakfast, bfast, frühstück, morgenmad, frukost, ontbijt, petit déjeuner, desayuno, desayunar, colazione,
    café da manhã, pequeno almoço, śniadanie, śniadaniem, śniadaniu, snídaně, snídaní, aamiainen, aamiaista, aamiaisen,
    kahvaltı, kahvaltıdan, завтрак, завтрака, завтраком, 朝食, 早餐`,
  lunch: `lunch, mittagessen, frokost, lunsj, middageten, déjeuner, almuerzo, comida, pranzo, almoço, obiad, obiadem,
    obiedzie, oběd, obědem, obědě, lounas, lounasta, lounaan, обед, обеда, обедом, 昼食, 午餐`,
  dinner: `dinner, supper, evening meal, abendessen, abendbrot, aftensmad, avondeten, dîner, souper, cena, cenar, jantar,
    kolacja, kolacją, kolacji, večeře, večeří, päivällinen, päivällistä, päivällisen, ужин, ужина, ужином, 夕食, 晚餐`,
  fasting: `fasting, fasted, fbs, fbg, out of bed, foot on the floor, waking, wake, wake up, on waking, nüchtern, fastende,
    fastande, nuchter, à jeun, réveil, au réveil, ayunas, en ayunas, a digiuno, digiuno, jejum, em jejum, na czczo, nalačno,
    paasto, éhgyomri, açlık, натощак, 空腹, 空腹時, 공복`,
  bedtime: `bedtime, at bedtime, bed, sleep, schlafenszeit, schlafen, schlafengehen, sengetid, leggetid, läggdags, bedtijd,
    slapen, coucher, au coucher, dormir, acostarse, al acostarse, dormire, deitar, snem, spaním, nukkumaanmenoa, yatmadan,
    сном, 就寝, 睡前`,
  night: `night, overnight, nighttime, nocturnal, nacht, nachts, s nachts, nuit, noche, madrugada, notte, noite, nat, natt,
    natten, noc, nocy, w nocy, yö, éjjel, gece, ночь, ночью, νύχτα, 夜間, 深夜, 夜间`,
  morning: `morning, am, morgen, morgens, früh, vormittag, vormittags, ochtend, s ochtends, matin, mañana, mattina, mattino,
    manhã, morgon, rano, aamu, reggel, sabah, утро, утром, πρωί, 朝, 早上, 아침`,
  noon: `noon, midday, mittag, am mittag, mittags, middag, s middags, midi, mediodía, mezzogiorno, meio dia, południe, poledne, päivä,
    dél, öğle, öğlen, день, днём, μεσημέρι, 昼, 中午, 점심`,
  afternoon: `afternoon, nachmittag, am nachmittag, nachmittags, namiddag, après midi, tarde, pomeriggio, eftermiddag, ettermiddag,
    popołudnie, odpoledne, iltapäivä, délután, απόγευμα, 下午`,
  evening: `evening, pm, abend, am abend, abends, avond, s avonds, soir, sera, aften, kveld, kväll, wieczór, wieczorem, večer, ilta, este,
    akşam, вечер, вечером, βράδυ, 夕, 夕方, 夜, 晚上, 저녁`,
  snack: 'snack, zwischenmahlzeit, mellemmåltid, goûter, merienda',
  other: 'other',
  occasion: 'random, general, recheck, retest, no mark, hypo, hyper',
  control: `control, control solution, kontrolle, kontrolllösung, kontrollmessung, funktionskontrolle,
    solution de contrôle, kontrolopløsning, roztwór kontrolny`,
};

/** A column or kind of row that mentions one of these holds no readings, though it may mention glucose. */
export const NOT_GLUCOSE_WORDS = `target, ziel, doel, cible, objetivo, bwz, wizard, input, rate, change, trend, delta,
  änderung, variation, average, avg, mean, median, minimum, maximum, total, durchschnitt, mittelwert, moyenne, promedio,
  gemiddeld, estimate, predict, threshold, limit, alert, alarm, a1c, hba1c, keto, céton, cholest, triglyc, insul, инсулин,
  bolus, basal, dose, dosis, lantus, levemir, tresiba, toujeo, humalog, novorapid, novolog, fiasp, apidra, carb,
  kohlenhydr, koolhydra, kulhydrat, kolhydrat, glucides, dietary, calori, sensitiv, correction, korrektur, pressure,
  blutdruck, systol, diastol, sistol, pulse, puls, heart, steps, schritte, temperature, duration, dauer, offset, source,
  isig, rssi, noise, filtered, slope, intercept`;

/** Names of columns whose numbers count or identify something: stems, and then whole names. */
export const IDENTIFIER_WORDS = `index, serial, serie, transmitter, record type, aufzeichnungstyp, tipo de regist,
  type d'enregistrement, version`;
export const IDENTIFIER_NAMES = 'no, nr, row, week, age, sys, dia, bp, bmi, be, ke, kh, ch gr, scale';

/** Names of columns whose words are neither people nor notes. */
export const CIRCUMSTANCE_WORDS = `device, dispositivo, appareil, gerät, apparaat, urządzenie, model, meter, direction,
  weekday, wochentag, location, place, site, hand, finger, zone, status, manual, mood, feeling, activity, exercise, food`;

export const OTHER_UNITS = `u, iu, ie, ui, unit, units, einheiten, unités, unidades, g, gram, grams, mg, kg, lb, lbs, min,
  minutes, mmhg, bpm, steps, kcal, mmol mol, percent, cm, km, ml`;

/** A pump repeats a meter reading in its calibration column, but a sensor's calibration row is the only copy. */
export const CALIBRATION_WORDS = 'calibra, kalibr, étalonnage';

/** One person's sensor and meter cover the same days with different values. */
export const SENSOR_WORDS = 'sensor, capteur, cgm, sgv, histor, verlauf, scan';
export const BELOW_SENSOR_WORDS = 'low, niedrig, bas, basse, bajo, basso, laag, lav, låg';
export const ABOVE_SENSOR_WORDS = 'high, hoch, haut, élevé, élevée, alto, hoog, høj, hög';

export const YES_WORDS =
  'x, 1, y, yes, true, j, ja, wahr, waar, oui, vrai, sí, sim, verdadero, vero, tak, prawda, ano, kyllä, igen, evet, да, はい, 是';
export const NO_WORDS =
  '0, n, no, false, nein, nee, nej, nei, falsch, onwaar, non, faux, não, falso, nie, fałsz, ne, ei, nem, hayır, нет, いいえ, 否';

export const AVERAGE_WORDS = `average, avg, mean, median, durchschnitt, mittel, schnitt, moyenne, promedio, media,
  gemiddeld, gennemsnit, medel, średnia, průměr, keskiarvo, ortalama, средн, 平均`;
export const SUMMARY_WORDS = `${AVERAGE_WORDS}, total, sum, min, max, count, lowest, highest, gesamt, итого`;

/** What some apps' files mean without saying so, each known by the name of a column that only it has. */
export const APP_CONVENTIONS = {
  isMgdl: /^(udtcgms|sgv|mbg)$/,
  zeroIsBlank: /^(start|startdate|udtcgms)$/,
  /** Dexcom: settings sit on undated rows, and Low and High stand for values past the sensor's range. */
  isSensorReport: /thhmmss$|^eventsubtype$|^transmitter(id|time)/,
};

export const WEEKDAY_NAMES = `monday, tuesday, wednesday, thursday, friday, saturday, sunday, montag, dienstag, mittwoch,
  donnerstag, freitag, samstag, sonntag, lundi, mardi, mercredi, jeudi, vendredi, samedi, dimanche, lunes, martes,
  miércoles, jueves, viernes, sábado, domingo, lunedì, martedì, mercoledì, giovedì, venerdì, sabato, domenica, maandag,
  dinsdag, woensdag, donderdag, vrijdag, zaterdag, zondag`;

/** January first. Any start of a name, of three letters or more, is read too. */
export const MONTH_NAMES = [
  'january, januari, jänner, janvier, enero, gennaio, janeiro, styczeń, stycznia, leden, ledna, tammikuu, ocak, январь, ιανουάριος',
  'february, februari, février, febrero, febbraio, fevereiro, luty, lutego, únor, helmikuu, şubat, февраль, φεβρουάριος',
  'march, märz, maerz, mrz, mrt, maart, mars, marts, marzo, março, marzec, marca, březen, března, maaliskuu, март, μάρτιος, március',
  'april, avril, abril, kwiecień, kwietnia, duben, dubna, huhtikuu, nisan, апрель, απρίλιος',
  'may, mai, maj, mei, mayo, maio, maja, maggio, květen, května, toukokuu, mayıs, май, мая, μάιος, május',
  'june, juni, juin, junio, junho, giugno, czerwiec, czerwca, červen, června, kesäkuu, haziran, июнь, ιούνιος',
  'july, juli, juillet, julio, julho, luglio, lipiec, lipca, červenec, července, heinäkuu, temmuz, июль, ιούλιος',
  'august, augustus, augusti, août, agosto, sierpień, sierpnia, srpen, srpna, elokuu, ağustos, август, αύγουστος, augusztus',
  'september, septembre, septiembre, settembre, setembro, wrzesień, września, září, syyskuu, eylül, сентябрь, σεπτέμβριος, szeptember',
  'october, oktober, octobre, octubre, ottobre, outubro, październik, říjen, října, lokakuu, ekim, октябрь, οκτώβριος',
  'november, novembre, noviembre, novembro, listopad, marraskuu, kasım, ноябрь, νοέμβριος',
  `december, dezember, desember, décembre, diciembre, dicembre, dezembro, grudzień, grudnia, prosinec, prosince, joulukuu,
    aralık, декабрь, δεκέμβριος`,
];

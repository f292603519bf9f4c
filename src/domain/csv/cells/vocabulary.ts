// What files call things. Case, accents, spaces and punctuation do not count. What a column holds decides its role;
// these words settle what its cells cannot, such as which numbers are glucose, and spare the user a question.

/** Names of columns, best first: where a file has several, the earliest in the list is used. */
export const COLUMN_NAMES = {
  date: `device time, device timestamp, meter timestamp, local time, date and time, date time, datum und zeit,
    datum und uhrzeit, datum zeit, datum uhrzeit, datum en tijd, dato og tid, datum och tid, data i godzina,
    date et heure, fecha y hora, data e ora, data e hora, date, datum, dato, data, fecha, дата, date text,
    date string, reading date, measurement date, test date, log date, entry date, date of reading, timestamp,
    start date, start, start time, taken at, measured at, recorded at, logged at, when, created at, creation date,
    created, pvm, päivämäärä, tarih, tanggal, ημερομηνία, 日付, 日時, 日期, 날짜, fecha de la medición, fecha de registro,
    fecha hora, data hora, data da medição, 日期时间, 测量日期, 记录日期, 检测日期`,
  day: 'day, dd, dag, jour, día, giorno, dzień, den, nap, päivä, gün, день, число, 日, 일',
  month: 'month, mm, monat, mois, mes, mese, maand, måned, månad, miesiąc, měsíc, hónap, kuukausi, ay, месяц, 月, 월',
  year: 'year, yyyy, yy, jahr, année, año, anno, jaar, år, rok, év, vuosi, yıl, год, 年, 년',
  time: `time, zeit, uhrzeit, tid, tijd, heure, hora, ora, godzina, czas, klokkeslæt, klockan, kl, klo, aika, saat,
    время, ώρα, 時刻, 時間, 时间, 시간, time text, reading time, measurement time, test time, time of reading, time taken,
    time of day, hour, stunde, clock, horário, hora de la medición, hora da medição, 测量时间, 记录时间, 检测时间`,
  minute: 'minute, minutes, minuto, minuut, minut',
  testNumber: 'test, test no, test nr, test number, reading no, reading number, prueba, toma, teste, 次数',
  meridiem: 'am pm',
  unit: `unit, units, glucose unit, glucose units, preferred glucose unit, bg unit, bg units, unit of measure,
    unit of measurement, measurement unit, uom, einheit, enhed, enhet, eenheid, unité, unidad, unidade, jednostka,
    unidades, unidad de medida, unidade de medida, 单位`,
  period: `period, meal period, tag, tags, meal marker, meal mark, meal tag, meal, meal time, meal timing, meal type,
    meal context, meal relation, relation to meal, timing, measured, event, context, category, label, slot,
    time slot, additional, additional value, additional info, mahlzeit markierung, mahlzeit, markierung,
    markierungen, zeitpunkt, znacznik posiłku, mærker, etiketter, période, moment, repère repas, marqueur de repas,
    periodo, momento, etiquetas, momento del día, momento do dia, comida, refeição, marcador de comida,
    marcador de refeição, marcação, turno, 时段, 时间段, 测量时段, 时间点, 用餐状态, 标签, 餐别`,
  kind: `type, item type, event type, data type, tidepool data type, entry type, reading type, measurement type,
    test type, kind, typ, art, ereignisart, ereignistyp, elementtyp, tipo, type d'événement, tipo de evento, 类型,
    记录类型`,
  person: `name, first name, full name, patient name, person, patient, who, user, user name, profile, member,
    family member, child, patient id, person id, user id, subject, subject id, participant, vorname, wer, nom,
    prénom, personne, qui, nombre, persona, paciente, quién, nome, paziente, pessoa, naam, persoon, wie, navn, namn,
    hvem, vem, nimi, imię, osoba, pacjent, jméno, isim, kişi, имя, кто, пациент, 名前, 氏名, 姓名, 이름, 患者`,
  weight: `weight, body weight, body mass, wt, gewicht, körpergewicht, kropsvægt, vægt, vekt, vikt, poids,
    poids corporel, peso, waga, paino, hmotnost, váha, súly, вес, βάρος, 体重, 체중, peso corporal`,
  weightUnit: `weight unit, weight units, gewichtseinheit, unidad de peso, unidade de peso, 体重单位`,
  a1cUnit: 'a1c unit, hba1c unit',
  medicine: 'medicine name, insulin type, insulin name, event subtype, tipo de insulina, 胰岛素类型, 胰岛素种类',
  pills: `pills, pill, medication, medications, medicine, medicines, meds, tablet, tablets, drug, drugs, medikament,
    medikamente, medikation, tabletten, medicin, medisin, tabletter, medicijnen, medicatie, médicament, médicaments,
    comprimés, traitement, medicamento, medicamentos, medicación, pastillas, farmaci, remédios, leki, léky, lääkkeet,
    ilaç, лекарства, таблетки, 薬, medicina, medicinas, medicação, remédio, comprimidos, 用药, 药物, 药品, 服药`,
  note: `note, notes, comment, comments, remark, remarks, memo, details, description, observations, notiz, notizen,
    bemerkung, bemerkungen, kommentar, anmerkungen, notat, noter, notities, opmerking, opmerkingen, remarque,
    remarques, commentaire, commentaires, nota, notas, comentarios, observaciones, observações, notatki, uwagi,
    poznámka, anteckningar, huomiot, notlar, заметки, примечание, комментарий, メモ, 備考, 备注, 메모, comentario,
    comentários, observación, observação, obs, anotações, 说明, 注释`,
};

/** A name that holds one of these is the date and time, whatever else the translation adds. */
export const TIMESTAMP_WORDS = `timestamp, zeitstempel, horodatage, tijdstempel, tidsstempel, tidsstämpel,
  sello de tiempo, marca temporal, marca de tiempo, marca de hora, carimbo de data, znacznik czasu, 时间戳`;

/** The parts that the name of a glucose column, or a meal tag, is made of. */
export const PHRASES = {
  glucose: `glucose, glukose, glukos, glucosa, glucosio, glicose, glukoza, glukozy, glycémie, glycemia, glycaemia,
    glucemia, glicemia, glicemie, glikemia, glykemie, sugar, blutzucker, zucker, blodsukker, blodsocker, bloedsuiker,
    azúcar, cukier, verensokeri, vércukor, şeker, şekeri, глюкоза, глюкозы, сахар, σάκχαρο, γλυκόζη, 血糖, 血糖値, 血糖值,
    혈당, bg, bgl, bs, bsl, bz, sg, sgv, mbg, egv, smbg, cbg, cgm, udt cgms, glucometría, glicemia capilar, dextro,
    hgt, 葡萄糖`,
  value: `value, values, result, results, reading, readings, measurement, measurements, level, levels, concentration,
    wert, messung, messungen, messwert, ergebnis, måling, målinger, værdi, verdi, värde, waarde, meetwaarde, valeur,
    résultat, mesure, mesures, taux, valor, valore, resultado, lectura, nivel, wynik, wyniki, wartość, odczyt,
    odczyty, pomiar, pomiary, hodnota, arvo, значение, medición, medida, medição, leitura, nível, 值, 数值, 结果, 读数`,
  filler: `blood, blut, blod, bloed, sang, sanguine, sangre, kan, historic, historical, history, historique,
    histórico, historial, historische, historisk, storico, verlauf, scan, scanned, numérisation, escaneada, escanear,
    scansione, strip, teststreifen, bandelette, tira, banda, striscia, sensor, meter, finger, fingerstick, test, the,
    a, in, of, at, during, early, late, mid, middle, de, la, le, du, par, del, el, dem, der, het, da, do, di, il,
    por, h, hr, hrs, hour, hours, std, one, two, en, al, a las, los, o, ao, às, no, e, y, capilar, sangue, sanguínea,
    hora de, horas, hs, dos, duas, min, minutes, mins, minutos, 小时, 个小时, 两, 二, 一, 分钟, 时, 测量, 历史, 扫描, 指尖`,
  before: `before, pre, vor, vorher, før, före, voor, avant, antes, prima, przed, před, ennen, önce, öncesi, до,
    перед, 前, 전, previo, ac`,
  after: `after, post, nach, nachher, efter, etter, na, après, después, depois, após, dopo, po, jälkeen, sonra,
    sonrası, после, 後, 后, 후, tras, pos, pp, pc`,
  meal: `meal, meals, food, eating, prandial, mahlzeit, essen, måltid, måltidet, maaltijd, eten, repas, comer, pasto,
    refeição, posiłkiem, posiłku, jídlem, jídle, ateriaa, aterian, yemek, yemekten, еды, едой, 食, 餐, 식, comidas,
    alimentos, refeições, 饭`,
  breakfast: `breakfast, bfast, frühstück, morgenmad, frukost, ontbijt, petit déjeuner, desayuno, desayunar,
    colazione, café da manhã, pequeno almoço, śniadanie, śniadaniem, śniadaniu, snídaně, snídaní, aamiainen,
    aamiaista, aamiaisen, kahvaltı, kahvaltıdan, завтрак, завтрака, завтраком, 朝食, 早餐, café, desjejum, 早饭`,
  lunch: `lunch, mittagessen, frokost, lunsj, middageten, déjeuner, almuerzo, comida, pranzo, almoço, obiad, obiadem,
    obiedzie, oběd, obědem, obědě, lounas, lounasta, lounaan, обед, обеда, обедом, 昼食, 午餐, almorzar, almoçar, 午饭, 中餐,
    中饭`,
  dinner: `dinner, supper, evening meal, abendessen, abendbrot, aftensmad, avondeten, dîner, souper, cena, cenar,
    jantar, kolacja, kolacją, kolacji, večeře, večeří, päivällinen, päivällistä, päivällisen, ужин, ужина, ужином,
    夕食, 晚餐, janta, tea time, 晚饭`,
  fasting: `fasting, fasted, fbs, fbg, out of bed, foot on the floor, waking, wake, wake up, on waking, nüchtern,
    fastende, fastande, nuchter, à jeun, réveil, au réveil, ayunas, en ayunas, a digiuno, digiuno, jejum, em jejum,
    na czczo, nalačno, paasto, éhgyomri, açlık, натощак, 空腹, 空腹時, 공복, ayuno, glucemia basal, glucosa basal,
    al despertar, despertar, al levantarse, levantarse, ao acordar, acordar, 晨起, 起床`,
  bedtime: `bedtime, at bedtime, bed, sleep, schlafenszeit, schlafen, schlafengehen, sengetid, leggetid, läggdags,
    bedtijd, slapen, coucher, au coucher, dormir, acostarse, al acostarse, dormire, deitar, snem, spaním,
    nukkumaanmenoa, yatmadan, сном, 就寝, 睡前, acostar, 临睡前, 睡觉前, 就寝前, 睡觉`,
  night: `night, overnight, nighttime, nocturnal, nacht, nachts, s nachts, nuit, noche, madrugada, notte, noite, nat,
    natt, natten, noc, nocy, w nocy, yö, éjjel, gece, ночь, ночью, νύχτα, 夜間, 深夜, 夜间, nocturna, nocturno, noturna,
    凌晨, 半夜, 夜里`,
  morning: `morning, am, morgen, morgens, früh, vormittag, vormittags, ochtend, s ochtends, matin, mañana, mattina,
    mattino, manhã, morgon, rano, aamu, reggel, sabah, утро, утром, πρωί, 朝, 早上, 아침, 上午, 早晨, 早`,
  noon: `noon, midday, mittag, am mittag, mittags, middag, s middags, midi, mediodía, mezzogiorno, meio dia,
    południe, poledne, päivä, dél, öğle, öğlen, день, днём, μεσημέρι, 昼, 中午, 점심, 午`,
  afternoon: `afternoon, nachmittag, am nachmittag, nachmittags, namiddag, après midi, tarde, pomeriggio,
    eftermiddag, ettermiddag, popołudnie, odpoledne, iltapäivä, délután, απόγευμα, 下午`,
  evening: `evening, pm, abend, am abend, abends, avond, s avonds, soir, sera, aften, kveld, kväll, wieczór,
    wieczorem, večer, ilta, este, akşam, вечер, вечером, βράδυ, 夕, 夕方, 夜, 晚上, 저녁, 傍晚, 晚`,
  snack: `snack, zwischenmahlzeit, mellemmåltid, goûter, merienda, colación, lanche, ceia, 加餐, 零食`,
  other: `other, otro, otros, otra, outro, outros, 其他`,
  occasion: `random, general, recheck, retest, no mark, hypo, hyper, al azar, aleatoria, casual, 随机`,
  control: `control, control solution, kontrolle, kontrolllösung, kontrollmessung, funktionskontrolle, control test,
    solution de contrôle, kontrolopløsning, roztwór kontrolny, solución de control, solução de controle,
    solução controle, 质控, 质控液`,
};

/** A column or kind of row that mentions one of these holds no readings, though it may mention glucose. */
export const NOT_GLUCOSE_WORDS = `target, ziel, doel, cible, objetivo, bwz, wizard, input, rate, change, trend,
  delta, änderung, variation, average, avg, mean, median, minimum, maximum, total, durchschnitt, mittelwert, moyenne,
  promedio, gemiddeld, estimate, predict, threshold, limit, alert, alarm, keto, céton, cholest, triglyc, carb,
  hidratos, raciones, kohlenhydr, koolhydra, kulhydrat, kolhydrat, glucides, dietary, calori, sensitiv, pressure,
  presión, pressão, blutdruck, systol, diastol, sistol, pulse, puls, heart, steps, schritte, pasos, passos,
  temperature, duration, dauer, offset, source, isig, rssi, noise, filtered, slope, intercept, index, serial, serie,
  transmitter, record type, aufzeichnungstyp, tipo de regist, type d'enregistrement, version, 目标, 平均, 碳水, 血压, 心率, 步数,
  酮, 序号, 序列号, 记录类型`;
/** Whole names of the same kind. */
export const NOT_GLUCOSE_NAMES = 'no, nr, row, week, age, sys, dia, bp, bmi, be, ke, kh, ch gr, scale, média';

export const INSULIN_WORDS = `insul, инсулин, ινσουλ, 胰岛素, インスリン, 인슐린, bolus, bolo, basal, correction, korrektur,
  corrección, correção, rapid, lenta, nph, regular, lantus, levemir, tresiba, toujeo, basaglar, glargin, detemir, degludec,
  humalog, humulin, novolin, novorapid, novolog, novomix, fiasp, apidra, lispro, aspart, lyumjev, actrapid, 诺和, 来得时,
  优泌, 甘精, 门冬`;
export const DOSE_WORDS = 'dose, dosis, dosage, dawka, доза, 剂量, 用量';
export const MEDICINE_WORDS =
  'metformin, gliclazid, glipizid, glimepirid, glibenclamid, glyburid, gliptin, gliflozin, glutid, jardiance, januvia, ozempic, glifage, 二甲双胍, 阿卡波糖, 格列';
/** Beside one of those, these name a setting or a plan, and not what was taken. */
export const NOT_TAKEN_WORDS =
  'selected, programmed, prime, temp, percent, ratio, active, on board, numer, nicht, cancel';
/** A pump or a calculator lists the parts of a dose beside their sum. */
export const DOSE_PART_WORDS = 'meal, mahlzeit, repas, comida, refeição, correct, korrekt, correc';
export const A1C_WORDS = 'a1c, hba1, glycated, glicosilada, glucosilada, glicada, glyquée, 糖化';

export const INSULIN_UNITS = 'u, iu, ie, ui, ei, unit, units, einheiten, unités, unidad, unidades, unidade, ед, 单位';
export const MEDICINE_UNITS = 'mg, mcg, µg, ml, tablet, tablets, pill, pills, comprimido, comprimidos, 片';
export const OTHER_UNITS = 'g, gram, grams, min, minutes, mmhg, bpm, steps, kcal, cm, km, u/h';

/** A pump repeats a meter reading in its calibration column, but a sensor's calibration row is the only copy. */
export const CALIBRATION_WORDS = 'calibra, kalibr, étalonnage';
export const BELOW_SENSOR_WORDS = 'low, niedrig, bas, basse, bajo, baixo, basso, laag, lav, låg, 低';
export const ABOVE_SENSOR_WORDS = 'high, hoch, haut, élevé, élevée, alto, hoog, høj, hög, 高';
/** Unlike "night", these never mean the day's last test. */
export const SMALL_HOURS_WORDS = 'overnight, during, middle, madrugada, 凌晨, 半夜';
export const MIDNIGHT_WORDS =
  'midnight, 12 midnight, mitternacht, minuit, medianoche, meia noite, mezzanotte, middernacht, полночь, 午夜';

export const YES_WORDS = `x, 1, y, yes, true, j, ja, wahr, waar, oui, vrai, sí, sim, verdadero, vero, tak, prawda,
  ano, kyllä, igen, evet, да, はい, 是, ok, taken, tomado, 已服`;
export const NO_WORDS = `0, n, no, false, nein, nee, nej, nei, falsch, onwaar, non, faux, não, falso, nie, fałsz, ne,
  ei, nem, hayır, нет, いいえ, 否, skipped, missed, 未服`;

export const SUMMARY_WORDS = `average, avg, mean, median, durchschnitt, mittel, schnitt, moyenne, promedio, media,
  gemiddeld, gennemsnit, medel, średnia, průměr, keskiarvo, ortalama, средн, 平均, 合计, total, sum, min, max, count,
  lowest, highest, gesamt, итого`;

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

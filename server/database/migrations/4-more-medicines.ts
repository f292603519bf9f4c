import { addMedicines, type MigratingDb } from './support';

const DIABETES_BRANDS = `Ozempic, Rybelsus, Wegovy, Mounjaro, Zepbound, Trulicity, Victoza, Byetta, Bydureon, Jardiance,
  Farxiga, Forxiga, Invokana, Steglatro, Januvia, Janumet, Tradjenta, Trajenta, Jentadueto, Onglyza, Nesina, Galvus,
  Synjardy, Xigduo, Glyxambi, Glucophage, Glumetza, Amaryl, Glucotrol, Diamicron, Actos, Prandin, Starlix, Precose,
  Lantus, Basaglar, Semglee, Toujeo, Levemir, Tresiba, Humalog, Admelog, Lyumjev, NovoLog, NovoRapid, NovoMix, Fiasp,
  Apidra, Humulin, Novolin, Afrezza, Soliqua, Xultophy, Baqsimi, Gvoke, GlucaGen`;

const OFTEN_TAKEN_WITH_THEM = `Atorvastatin, Rosuvastatin, Simvastatin, Pravastatin, Ezetimibe, Fenofibrate, Lisinopril,
  Ramipril, Enalapril, Perindopril, Losartan, Valsartan, Candesartan, Irbesartan, Telmisartan, Amlodipine,
  Hydrochlorothiazide, Chlorthalidone, Indapamide, Furosemide, Spironolactone, Finerenone, Metoprolol, Bisoprolol,
  Carvedilol, Atenolol, Aspirin, Clopidogrel, Apixaban, Rivaroxaban, Warfarin, Levothyroxine, Gabapentin, Pregabalin,
  Duloxetine, Omeprazole, Pantoprazole, Allopurinol, Vitamin B12, Vitamin D`;

export const addMoreMedicines = (db: MigratingDb): Promise<void> =>
  addMedicines(db, `${DIABETES_BRANDS}, ${OFTEN_TAKEN_WITH_THEM}`);

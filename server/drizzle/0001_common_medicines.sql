-- Generic names of common diabetes medicines, so that lookup works before any labels are loaded.
INSERT INTO "drugs" ("key", "name")
SELECT lower("name"), "name" FROM unnest(ARRAY[
	'Metformin', 'Gliclazide', 'Glimepiride', 'Glipizide', 'Glyburide', 'Glibenclamide', 'Repaglinide', 'Nateglinide',
	'Pioglitazone', 'Rosiglitazone', 'Acarbose', 'Miglitol', 'Alogliptin', 'Linagliptin', 'Saxagliptin', 'Sitagliptin',
	'Vildagliptin', 'Canagliflozin', 'Dapagliflozin', 'Empagliflozin', 'Ertugliflozin', 'Dulaglutide', 'Exenatide',
	'Liraglutide', 'Lixisenatide', 'Semaglutide', 'Tirzepatide', 'Pramlintide', 'Glucagon', 'Insulin aspart',
	'Insulin degludec', 'Insulin detemir', 'Insulin glargine', 'Insulin glulisine', 'Insulin human', 'Insulin isophane',
	'Insulin lispro'
]) AS "name";

import { addMedicines, COLUMN_TYPES, type Engine, type MigratingDb, runEach } from './support';

/** So that lookup works before any labels are loaded. */
const COMMON_MEDICINES = `Metformin, Gliclazide, Glimepiride, Glipizide, Glyburide, Glibenclamide, Repaglinide,
  Nateglinide, Pioglitazone, Rosiglitazone, Acarbose, Miglitol, Alogliptin, Linagliptin, Saxagliptin, Sitagliptin,
  Vildagliptin, Canagliflozin, Dapagliflozin, Empagliflozin, Ertugliflozin, Dulaglutide, Exenatide, Liraglutide,
  Lixisenatide, Semaglutide, Tirzepatide, Pramlintide, Glucagon, Insulin aspart, Insulin degludec, Insulin detemir,
  Insulin glargine, Insulin glulisine, Insulin human, Insulin isophane, Insulin lispro`;

/** The tables of release 0.2.0. A PostgreSQL database that it has used holds them already. */
export async function createFirstTables(db: MigratingDb, engine: Engine): Promise<void> {
  const { uuid, bytes } = COLUMN_TYPES[engine];
  const owner = `account_id ${uuid} not null references accounts on delete cascade`;
  await runEach(db, [
    `create table if not exists accounts (
      id ${uuid} not null primary key, email text not null unique, password_hash text not null,
      head bigint not null default 0, head_tag text not null default '')`,
    `create table if not exists sessions (token_hash text not null primary key, ${owner}, expires_at bigint not null)`,
    `create table if not exists attempts (
      subject_hash text not null primary key, count integer not null, expires_at bigint not null)`,
    `create table if not exists records (
      ${owner}, kind text not null, id ${uuid} not null, position bigint not null, body text not null,
      primary key (account_id, id, kind))`,
    `create table if not exists commits (
      ${owner}, position bigint not null, tag text not null, primary key (account_id, position))`,
    `create table if not exists backups (${owner} primary key, gzipped ${bytes} not null)`,
    `create table if not exists reports (
      token_hash text not null primary key, ${owner}, name text not null, mime_type text not null,
      content ${bytes} not null, expires_at bigint not null)`,
    'create table if not exists drugs (key text not null primary key, name text not null, label_ref text)',
    'create index if not exists records_account_id_position_index on records (account_id, position)',
    'create index if not exists sessions_account_id_index on sessions (account_id)',
  ]);
  await addMedicines(db, COMMON_MEDICINES);
}

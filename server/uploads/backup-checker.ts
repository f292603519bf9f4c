import { JSONParser, type ParsedElementInfo } from '@streamparser/json';

import type { BackupSummary } from '@/src/validators/api';
import { BACKUP_VERSION, BackupError, hasOrderedTargets, parseBackup } from '@/src/validators/backup/backup';
import { type OldRecord, oldSchemas, withoutPillLabels } from '@/src/validators/medicines/version-2';
import { byKind, isLiveRecord, parseRecord, RECORD_KINDS } from '@/src/validators/record-sets';
import type { Reading, RecordKind } from '@/src/validators/records';

import { HttpError } from '../errors';

/** Three times the largest record. It bounds what is held of a file that is not a backup. */
const MAX_BYTES_BETWEEN_RECORDS = 1_000_000;
const SLICE_BYTES = 65_536;

const invalid = (problem: string): HttpError => new HttpError('badRequest', `Backup: ${problem}`);
const newerVersion = (): HttpError => new HttpError('newerBackup', 'Backup: newerVersion');

const isCurrent = (file: unknown): boolean => (file as { version?: unknown }).version === BACKUP_VERSION;

/** What versions 1 and 2 held of medicines. */
function asOldRecord(
  kind: RecordKind,
  value: unknown,
): OldRecord<'pills' | 'reminders' | 'doses'> | Reading | undefined {
  if (kind === 'pills' || kind === 'reminders' || kind === 'doses') return oldSchemas[kind].safeParse(value).data;
  const isOldReading = kind === 'readings' && oldSchemas.readings.safeParse(value).success;
  return isOldReading ? parseRecord(kind, withoutPillLabels(value as Record<string, unknown>)).data : undefined;
}

interface RecordList {
  /** The parser's array, which is emptied as it fills. */
  source: unknown;
  ids: Set<string>;
  liveCount: number;
}

/** Checks a backup file as it arrives, a record at a time, and throws at the first thing that a restore would refuse. */
export class BackupChecker {
  private readonly parser = new JSONParser({ paths: ['$', '$.*.*'] });
  private readonly lists = new Map<RecordKind, RecordList>();
  private readonly ownerIds = new Set<string>();
  private bytesSinceRecord = 0;
  /** Why a record is not of today's version. The file may name its version last. */
  private oldRecordFault?: string;
  /** The file without its records, once it has ended. */
  private outline?: Record<string, unknown>;

  constructor() {
    this.parser.onValue = (element) => this.take(element);
  }

  write(bytes: Buffer): void {
    for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
      const slice = bytes.subarray(start, start + SLICE_BYTES);
      this.bytesSinceRecord += slice.length;
      try {
        this.parser.write(slice);
      } catch (error) {
        throw error instanceof HttpError ? error : invalid('it is not JSON');
      }
      if (this.bytesSinceRecord > MAX_BYTES_BETWEEN_RECORDS) throw invalid('it holds something other than records');
    }
  }

  end(): BackupSummary {
    const { outline, lists } = this;
    if (!outline) throw invalid('it is cut off');
    if (this.oldRecordFault && isCurrent(outline)) throw invalid(this.oldRecordFault);
    const exportedAt = exportDateOf(outline);
    for (const [kind, { source }] of lists) if (outline[kind] !== source) throw invalid(`${kind} is there twice`);
    for (const id of this.ownerIds) if (!lists.get('profiles')?.ids.has(id)) throw invalid(`profile ${id} is missing`);
    return { exportedAt, counts: byKind((kind) => lists.get(kind)?.liveCount ?? 0) };
  }

  private take({ value, parent, stack }: ParsedElementInfo): void {
    if (stack.length === 0) return void (this.outline = value as Record<string, unknown>);
    const { key, value: file } = stack[1];
    const kind = RECORD_KINDS.find((each) => each === key);
    if (!kind || !Array.isArray(parent)) return;
    if (Number((file as { version?: unknown }).version) > BACKUP_VERSION) throw newerVersion();
    parent.pop();
    this.bytesSinceRecord = 0;

    const list = this.lists.get(kind) ?? { source: parent, ids: new Set(), liveCount: 0 };
    this.lists.set(kind, list);
    if (list.source !== parent) throw invalid(`${kind} is there twice`);
    const { data, error } = parseRecord(kind, value);
    if (error)
      this.oldRecordFault ??= `${[kind, list.ids.size, ...error.issues[0].path].join('.')}: ${error.issues[0].message}`;
    const record = data ?? (isCurrent(file) ? undefined : asOldRecord(kind, value));
    if (!record) throw invalid(`${this.oldRecordFault}`);
    if ('targetLowMgdl' in record && !hasOrderedTargets(record)) throw invalid(`${record.id} has a target upside down`);
    if (list.ids.has(record.id)) throw invalid(`${record.id} is there twice`);
    list.ids.add(record.id);
    if (isLiveRecord(record)) list.liveCount += 1;
    if ('profileId' in record) this.ownerIds.add(record.profileId);
  }
}

/** What surrounds the records is checked by the app's own reader. */
function exportDateOf(outline: object): number {
  try {
    return parseBackup(JSON.stringify(outline)).exportedAt;
  } catch (error) {
    if (!(error instanceof BackupError)) throw invalid('notABackup');
    throw error.failure === 'newerVersion' ? newerVersion() : invalid(error.failure);
  }
}

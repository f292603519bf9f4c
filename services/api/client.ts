import type { OutgoingFile } from '@/services/files/types';
import {
  type BackupSummary,
  backupSummarySchema,
  type Credentials,
  type Drug,
  drugListSchema,
  linkListSchema,
  type ListedLink,
  MAX_REPORT_BYTES,
  namedVersionSchema,
  outdatedSide,
  type PasswordChange,
  type ReportLink,
  reportLinkSchema,
  type Session,
  sessionSchema,
  type SyncReply,
  syncReplySchema,
  type SyncRequest,
} from '@/src/validators/api';
import { SCHEMA_VERSION } from '@/src/validators/records';

import { ApiError, type Call, readReply, request } from './request';

const NO_CONTENT = 204;

/** The backend's routes. */
export class Api {
  constructor(
    readonly server: string,
    private readonly token: string | null = null,
    /** Stops whatever call is under way. */
    private readonly signal?: AbortSignal,
  ) {}

  async signUp(credentials: Credentials): Promise<Session> {
    return readReply(await this.post('/auth/signup', credentials), sessionSchema);
  }

  async signIn(credentials: Credentials): Promise<Session> {
    return readReply(await this.post('/auth/login', credentials), sessionSchema);
  }

  async signOut(): Promise<void> {
    await this.post('/auth/logout', {}, NO_CONTENT);
  }

  async changePassword(change: PasswordChange): Promise<void> {
    await this.post('/auth/password', change, NO_CONTENT);
  }

  async deleteAccount(password: string): Promise<void> {
    await this.post('/auth/delete', { password }, NO_CONTENT);
  }

  async sync(page: SyncRequest): Promise<SyncReply> {
    const text = await this.post('/sync', { schemaVersion: SCHEMA_VERSION, ...page });
    const reply = readReply(text, namedVersionSchema.loose());
    const outdated = outdatedSide(SCHEMA_VERSION, reply.schemaVersion);
    if (outdated) throw new ApiError(outdated);
    const parsed = syncReplySchema.safeParse(reply);
    if (!parsed.success) throw new ApiError('notOurServer');
    return parsed.data;
  }

  async putBackup(text: string): Promise<void> {
    await this.send({ method: 'PUT', path: '/backup', body: text, isLarge: true, status: NO_CONTENT });
  }

  getBackup(): Promise<string> {
    return this.send({ method: 'GET', path: '/backup', isLarge: true });
  }

  async backupSummary(): Promise<BackupSummary> {
    return readReply(await this.send({ method: 'GET', path: '/backup/summary' }), backupSummarySchema);
  }

  /** Its `url` is the whole address. The link ends with its profile. */
  async storeReport({ name, mimeType, content }: OutgoingFile, profileId?: string): Promise<ReportLink> {
    if (content.length > MAX_REPORT_BYTES) throw new ApiError('tooLarge');
    const path = `/media?name=${encodeURIComponent(name)}${profileId ? `&profileId=${profileId}` : ''}`;
    const reply = await this.send({ method: 'POST', path, body: content, mimeType, isLarge: true });
    const link = readReply(reply, reportLinkSchema);
    return { ...link, url: this.server + link.url };
  }

  async listLinks(): Promise<ListedLink[]> {
    return readReply(await this.send({ method: 'GET', path: '/links' }), linkListSchema).links;
  }

  async withdrawLink(id: string): Promise<void> {
    await this.send({ method: 'DELETE', path: `/links/${id}`, status: NO_CONTENT });
  }

  async findDrugs(prefix: string): Promise<Drug[]> {
    const reply = await this.send({ method: 'GET', path: `/drugs?prefix=${encodeURIComponent(prefix)}` });
    return readReply(reply, drugListSchema).drugs;
  }

  private post(path: string, value: object, status?: number): Promise<string> {
    return this.send({ method: 'POST', path, body: JSON.stringify(value), status });
  }

  private send(call: Call): Promise<string> {
    return request(this.server, this.token, { ...call, signal: this.signal });
  }
}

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
  reportLinkSchema,
  type Session,
  sessionSchema,
  type SyncReply,
  syncReplySchema,
  type SyncRequest,
} from '@/src/validators/api';
import { SCHEMA_VERSION } from '@/src/validators/records';

import { ApiError, type Call, readReply, request } from './request';

/** Some other site's page in reply must not count as done. */
function requireNoContent(reply: string): void {
  if (reply !== '') throw new ApiError('notOurServer');
}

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
    await this.post('/auth/logout', {});
  }

  async changePassword(change: PasswordChange): Promise<void> {
    requireNoContent(await this.post('/auth/password', change));
  }

  async deleteAccount(password: string): Promise<void> {
    await this.post('/auth/delete', { password });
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
    requireNoContent(await this.send({ method: 'PUT', path: '/backup', body: text, isLarge: true }));
  }

  getBackup(): Promise<string> {
    return this.send({ method: 'GET', path: '/backup', isLarge: true });
  }

  async backupSummary(): Promise<BackupSummary> {
    return readReply(await this.send({ method: 'GET', path: '/backup/summary' }), backupSummarySchema);
  }

  /** Gives the whole address of the stored file. The link ends with its profile. */
  async storeReport({ name, mimeType, content }: OutgoingFile, profileId?: string): Promise<string> {
    if (content.length > MAX_REPORT_BYTES) throw new ApiError('tooLarge');
    const path = `/media?name=${encodeURIComponent(name)}${profileId ? `&profileId=${profileId}` : ''}`;
    const reply = await this.send({ method: 'POST', path, body: content, mimeType, isLarge: true });
    return this.server + readReply(reply, reportLinkSchema).url;
  }

  async listLinks(): Promise<ListedLink[]> {
    return readReply(await this.send({ method: 'GET', path: '/links' }), linkListSchema).links;
  }

  async withdrawLink(id: string): Promise<void> {
    requireNoContent(await this.send({ method: 'DELETE', path: `/links/${id}` }));
  }

  async findDrugs(prefix: string): Promise<Drug[]> {
    const reply = await this.send({ method: 'GET', path: `/drugs?prefix=${encodeURIComponent(prefix)}` });
    return readReply(reply, drugListSchema).drugs;
  }

  private post(path: string, value: object): Promise<string> {
    return this.send({ method: 'POST', path, body: JSON.stringify(value) });
  }

  private send(call: Call): Promise<string> {
    return request(this.server, this.token, { ...call, signal: this.signal });
  }
}

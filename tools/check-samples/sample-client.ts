import fs from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import type { DocumentPreview, Session, Upload } from '@homestow/contract';
import { generateToken } from '../../server/src/features/sessions/token';
import { hashFile } from '../../server/src/storage/hash-file';

export const POLL_INTERVAL_MS = 50;

/** Calls the HTTP API of a drive as its owner. */
export class SampleClient {
  private accessToken = '';

  constructor(private readonly baseUrl: string) {}

  async claimDevice(): Promise<void> {
    const claim = { deviceName: 'Sample check', username: 'owner', password: generateToken() };
    const session = await this.fetchJson<Session>('POST', '/devices/claim', JSON.stringify(claim));
    this.accessToken = session.accessToken;
  }

  async fetchJson<Body>(method: string, url: string, body?: string | Buffer): Promise<Body> {
    const response = await this.sendRequest(method, url, body);
    if (!response.ok) {
      throw new Error(`${method} ${url} returned ${response.status} ${await response.text()}`);
    }
    return (await response.json()) as Body;
  }

  /** Returns undefined for the status 404. */
  async fetchBytes(url: string): Promise<Buffer | undefined> {
    let response: Response;
    let bodyBytes: Buffer;
    do {
      response = await this.sendRequest('GET', url);
      bodyBytes = Buffer.from(await response.arrayBuffer());
    } while (response.status === 202);
    if (!response.ok && response.status !== 404) {
      throw new Error(`GET ${url} returned ${response.status} ${bodyBytes}`);
    }
    return response.ok ? bodyBytes : undefined;
  }

  async fetchPreview(fileItemId: string): Promise<DocumentPreview | undefined> {
    const bodyBytes = await this.fetchBytes(`/files/${fileItemId}/preview`);
    return bodyBytes && JSON.parse(bodyBytes.toString());
  }

  /** Returns the id of the new file item. */
  async uploadFile(filePath: string): Promise<string> {
    const content = await fs.readFile(filePath);
    const fields = {
      name: path.basename(filePath),
      sizeBytes: content.length,
      contentHash: await hashFile(filePath),
    };
    const { id } = await this.fetchJson<Upload>('POST', '/uploads', JSON.stringify(fields));
    let upload = await this.fetchJson<Upload>('PUT', `/uploads/${id}?offset=0`, content);
    while (!upload.fileItem) {
      await delay(POLL_INTERVAL_MS);
      upload = await this.fetchJson<Upload>('GET', `/uploads/${id}`);
    }
    return upload.fileItem.id;
  }

  private sendRequest(method: string, url: string, body?: string | Buffer): Promise<Response> {
    const headers = {
      Authorization: `Bearer ${this.accessToken}`,
      'Content-Type': typeof body === 'string' ? 'application/json' : 'application/octet-stream',
    };
    return fetch(this.baseUrl + url, { method, headers, body });
  }
}

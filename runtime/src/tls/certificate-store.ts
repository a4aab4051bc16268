import { generateKeyPairSync } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { CertificateBundle } from './certificate-issuer';

const ACCOUNT_KEY_FILE_NAME = 'account-key.pem';

/** The files of one hostname at one certificate authority. All of them can be recreated. */
export class CertificateStore {
  constructor(
    private readonly directory: string,
    private readonly hostname: string,
  ) {}

  readCertificate(): Promise<CertificateBundle | null> {
    return this.readFile(`${this.hostname}.pem`);
  }

  writeCertificate(bundle: CertificateBundle): Promise<void> {
    return this.writeFile(`${this.hostname}.pem`, bundle);
  }

  async readOrderTimes(): Promise<number[]> {
    return JSON.parse((await this.readFile(`${this.hostname}.orders.json`)) ?? '[]');
  }

  writeOrderTimes(orderTimes: number[]): Promise<void> {
    return this.writeFile(`${this.hostname}.orders.json`, JSON.stringify(orderTimes));
  }

  /** Generates the key on the first call. */
  async loadAccountKey(): Promise<string> {
    const storedKey = await this.readFile(ACCOUNT_KEY_FILE_NAME);
    if (storedKey) {
      return storedKey;
    }
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const accountKey = String(privateKey.export({ type: 'pkcs8', format: 'pem' }));
    await this.writeFile(ACCOUNT_KEY_FILE_NAME, accountKey);
    return accountKey;
  }

  private async readFile(fileName: string): Promise<string | null> {
    const filePath = path.join(this.directory, fileName);
    return existsSync(filePath) ? fs.readFile(filePath, 'utf8') : null;
  }

  private async writeFile(fileName: string, content: string): Promise<void> {
    const filePath = path.join(this.directory, fileName);
    await fs.mkdir(this.directory, { recursive: true, mode: 0o700 });
    await fs.writeFile(`${filePath}.tmp`, content, { mode: 0o600, flush: true });
    await fs.rename(`${filePath}.tmp`, filePath);
  }
}

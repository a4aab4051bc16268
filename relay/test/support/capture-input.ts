// Preloaded into a relay process. Appends all that the process receives to CAPTURE_PATH: the bytes
// of its TCP sockets, the plaintext of the TLS connections that it terminates, and HTTP requests.
import fs from 'node:fs';
import { IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';

const { push } = Readable.prototype;

Readable.prototype.push = function captureChunk(chunk, encoding) {
  if (this instanceof IncomingMessage) {
    fs.appendFileSync(process.env.CAPTURE_PATH, [this.url, ...this.rawHeaders].join('\n'));
  }
  if (chunk instanceof Uint8Array) {
    fs.appendFileSync(process.env.CAPTURE_PATH, chunk);
  }
  return push.call(this, chunk, encoding);
};

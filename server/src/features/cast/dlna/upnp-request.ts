import { once } from 'node:events';
import http, { type IncomingMessage, type RequestOptions } from 'node:http';
import { escapeXml } from '../../../xml';

const MAX_RESPONSE_LENGTH = 500_000;

export interface UpnpResponse {
  isSuccess: boolean;
  xml: string;
}

export interface UpnpAction {
  controlUrl: string;
  serviceName: 'AVTransport' | 'ConnectionManager';
  actionName: string;
  /** UPnP requires the order of the service's specification. */
  parameters?: Record<string, string>;
}

/** Follows no redirect, and uses one connection for each request, as the servers of TVs expect. */
export async function sendUpnpRequest(
  url: string,
  options: RequestOptions,
  body?: string,
): Promise<UpnpResponse> {
  const request = http.request(url, { ...options, agent: false }).end(body);
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  // From here on, an abort or a network failure also ends the response stream with an error.
  request.on('error', () => undefined);
  let xml = '';
  for await (const chunk of response.setEncoding('utf8')) {
    xml += chunk;
    if (xml.length > MAX_RESPONSE_LENGTH) {
      throw new Error(`the UPnP response exceeds ${MAX_RESPONSE_LENGTH} characters`);
    }
  }
  return { isSuccess: response.statusCode === 200, xml };
}

export function invokeAction(action: UpnpAction, signal: AbortSignal): Promise<UpnpResponse> {
  const { controlUrl, serviceName, actionName, parameters = {} } = action;
  const serviceType = `urn:schemas-upnp-org:service:${serviceName}:1`;
  const envelope = [
    '<?xml version="1.0" encoding="utf-8"?>',
    '<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/"',
    ' s:encodingStyle="http://schemas.xmlsoap.org/soap/encoding/">',
    `<s:Body><u:${actionName} xmlns:u="${serviceType}">`,
    ...Object.entries(parameters).map(([name, value]) => `<${name}>${escapeXml(value)}</${name}>`),
    `</u:${actionName}></s:Body></s:Envelope>`,
  ].join('');
  const headers = {
    'Content-Type': 'text/xml; charset="utf-8"',
    'Content-Length': Buffer.byteLength(envelope),
    SOAPACTION: `"${serviceType}#${actionName}"`,
  };
  return sendUpnpRequest(controlUrl, { method: 'POST', headers, signal }, envelope);
}

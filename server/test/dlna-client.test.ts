import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { XMLParser } from 'fast-xml-parser';
import { describe, expect, it, onTestFinished } from 'vitest';
import { DlnaClient } from '../src/features/cast/dlna/dlna-client';
import { describeRenderer } from '../src/features/cast/dlna/renderer-description';

const IMAGE_URL = 'http://127.0.0.1/photo.jpg?a=1&b=2';

/** `respond` receives the SOAP action's name, or GET, and returns XML or a UPnP error code. */
async function startRenderer(respond = () => '') {
  const requests = [];
  const listener = http.createServer(async (request, response) => {
    const actionName = /#(\w+)/.exec(request.headers.soapaction)?.[1] ?? request.method;
    requests.push({ actionName, body: await text(request) });
    const result = respond(actionName, requests.length) ?? '';
    const isError = typeof result === 'number';
    response
      .writeHead(isError ? 500 : 200)
      .end(isError ? `<errorCode>${result}</errorCode>` : result);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => listener.close());
  const url = `http://127.0.0.1:${listener.address().port}`;
  const showImage = () => new DlnaClient().showImage({ id: 'tv', controlUrl: url }, IMAGE_URL);
  const listActionNames = () => requests.map(request => request.actionName);
  return { url, listener, requests, showImage, listActionNames };
}

function formatDescription(controlUrl = 'control') {
  const services = ['AVTransport', 'ConnectionManager'].map(
    name => `<service><serviceType>urn:schemas-upnp-org:service:${name}:1</serviceType>
      <controlURL>${controlUrl}</controlURL></service>`,
  );
  return `<root xmlns="urn:schemas-upnp-org:device-1-0"><device>
    <UDN>uuid:1</UDN><friendlyName>Den &amp; study 55&#34;</friendlyName>
    <serviceList>${services.join('')}</serviceList></device></root>`;
}

describe('discovery', () => {
  it('reads the name and resolves a relative control URL', async () => {
    const { url } = await startRenderer(() => formatDescription());

    expect(await describeRenderer(`${url}/upnp/device.xml`, '127.0.0.1')).toMatchObject({
      name: 'Den & study 55"',
      controlUrl: `${url}/upnp/control`,
    });
  });

  it('omits a speaker', async () => {
    const { url } = await startRenderer(actionName =>
      actionName === 'GET' ? formatDescription() : '<Sink>http-get:*:audio/mpeg:*</Sink>',
    );

    expect(await describeRenderer(url, '127.0.0.1')).toBeUndefined();
  });

  it('sends nothing to a control URL with another host', async () => {
    const otherHost = await startRenderer();
    const controlUrl = otherHost.url.replace('127.0.0.1', 'localhost');
    const { url } = await startRenderer(() => formatDescription(controlUrl));

    expect(await describeRenderer(url, '127.0.0.1')).toBeUndefined();
    expect(otherHost.requests).toEqual([]);
  });
});

describe('showImage', () => {
  it('sets the URL with DIDL-Lite metadata, then plays', async () => {
    const { requests, showImage, listActionNames } = await startRenderer();

    await showImage();

    const parser = new XMLParser({ removeNSPrefix: true });
    const command = parser.parse(requests[0].body).Envelope.Body.SetAVTransportURI;
    expect(listActionNames()).toEqual(['SetAVTransportURI', 'Play']);
    expect(command.CurrentURI).toBe(IMAGE_URL);
    expect(parser.parse(command.CurrentURIMetaData)['DIDL-Lite'].item).toMatchObject({
      class: 'object.item.imageItem.photo',
      res: IMAGE_URL,
    });
  });

  it('stops a TV that accepts no URL while playing', async () => {
    const { showImage, listActionNames } = await startRenderer((_actionName, requestCount) =>
      requestCount === 1 ? 705 : '',
    );

    await showImage();

    expect(listActionNames()).toEqual(['SetAVTransportURI', 'Stop', 'SetAVTransportURI', 'Play']);
  });

  it('accepts a TV that rejects Play because it started by itself', async () => {
    const responses = {
      Play: 701,
      GetTransportInfo: '<CurrentTransportState>PLAYING</CurrentTransportState>',
    };
    const { showImage } = await startRenderer(actionName => responses[actionName]);

    await expect(showImage()).resolves.toBeUndefined();
  });

  it('reports a TV that rejects the photo', async () => {
    const { showImage } = await startRenderer(() => 714);

    await expect(showImage()).rejects.toMatchObject({ code: 'cast_rejected' });
  });

  it('reports a TV that drops the connection', async () => {
    const { listener, showImage } = await startRenderer();
    listener.on('connection', socket => socket.destroy());

    await expect(showImage()).rejects.toMatchObject({ code: 'cast_target_unreachable' });
  });
});

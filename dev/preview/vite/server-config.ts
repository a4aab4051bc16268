import express from 'express';
import { mergeConfig, type InlineConfig, type Plugin, type ProxyOptions } from 'vite';
import { renderDemoPhoto } from '../../demo/demo-photo';
import type { DevServer } from '../../server/dev-server';
import { createPreviewBuildConfig, PREVIEW_BASE_PATH } from './build-config';

/** Serves the routes behind the preview's control panel. */
function createControlPlugin(server: DevServer): Plugin {
  const controlApp = express();
  controlApp.put(`${PREVIEW_BASE_PATH}control/cable/:state`, async (request, response) => {
    await server.setConnected(request.params.state === 'connected');
    response.sendStatus(204);
  });
  controlApp.get(`${PREVIEW_BASE_PATH}control/demo-photos/:seed`, async (request, response) => {
    response.type('jpeg').send(await renderDemoPhoto(Number(request.params.seed)));
  });
  return {
    name: 'control-routes',
    configureServer({ middlewares }) {
      middlewares.use(controlApp);
    },
    configurePreviewServer({ middlewares }) {
      middlewares.use(controlApp);
    },
  };
}

/** The drive sends no CORS headers, so the preview reaches it on its own origin. */
function createProxyOptions(server: DevServer): ProxyOptions {
  return {
    target: server.loopbackUrl,
    ws: true,
    configure: proxy => {
      // Vite would answer with an error status, whereas an unplugged drive does not answer.
      proxy.on('error', (_error, request) => request.socket.destroy());
      // A browser cannot set the headers of a WebSocket. See HeaderWebSocket.
      proxy.on('proxyReqWs', (proxyRequest, request) => {
        const { searchParams } = new URL(request.url ?? '', server.loopbackUrl);
        proxyRequest.setHeader('Authorization', searchParams.get('Authorization') ?? '');
      });
    },
  };
}

export function createPreviewServerConfig(server: DevServer): InlineConfig {
  return mergeConfig(createPreviewBuildConfig(), {
    plugins: [createControlPlugin(server)],
    server: {
      host: '127.0.0.1',
      proxy: { [`^(?!${PREVIEW_BASE_PATH}|/$|/favicon)`]: createProxyOptions(server) },
    },
  });
}

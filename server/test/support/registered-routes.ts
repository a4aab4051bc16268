function listLayerRoutes({ route, handle }) {
  if (handle.stack) {
    throw new Error('Add routes to the router of the app, not to a nested router');
  }
  return Object.keys(route?.methods ?? {}).flatMap(method =>
    [route.path].flat().map(path => `${method.toUpperCase()} ${path}`),
  );
}

/** Lists every route of a test server as `<METHOD> <path pattern>`, such as `GET /files/:id`. */
export function listRegisteredRoutes(server) {
  return [...new Set(server.running.httpApp.router.stack.flatMap(listLayerRoutes))];
}

/** Sends a request without a body to `route`, with `parameterValue` for each path parameter. */
export function sendRouteRequest(client, route, parameterValue) {
  const [method, pathPattern] = route.split(' ');
  const path = pathPattern.replace(/[{}]/g, '').replace(/[:*]\w+/g, parameterValue);
  return client.sendRequest(method, path);
}

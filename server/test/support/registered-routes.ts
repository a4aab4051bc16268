function listLayerRoutes(layer) {
  if (layer.route) {
    return Object.keys(layer.route.methods).flatMap(method =>
      [layer.route.path].flat().map(path => `${method.toUpperCase()} ${path}`),
    );
  }
  const routes = layer.handle.stack?.flatMap(listLayerRoutes) ?? [];
  // Express does not retain the path at which a router is mounted.
  if (routes.length > 0 && !layer.slash) {
    throw new Error(`Mount the router of "${routes[0]}" without a path prefix`);
  }
  return routes;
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

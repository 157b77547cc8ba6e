import { routes, type RouteName } from './routes';

/** Fills in the route's path parameters, and returns the remaining fields for the query or body. */
export function resolvePath(name: RouteName, request: object) {
  const fields: Record<string, unknown> = { ...request };
  const path = routes[name].path.replace(/:(\w+)/g, (_match, parameter: string) => {
    const value = String(fields[parameter]);
    delete fields[parameter];
    return encodeURIComponent(value);
  });
  return { path, fields };
}

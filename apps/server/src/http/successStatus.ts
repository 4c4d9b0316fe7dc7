import type { Api } from './api';

/** A route that declares `response: { 201: … }` responds with 201 when its handler returns. */
export function applyDeclaredStatus(api: Api): void {
  api.addHook('onRoute', (route) => {
    const [status = 200] = Object.keys(route.schema?.response ?? {});
    const routeHandler = route.handler;
    route.handler = (request, reply) => routeHandler.call(api, request, reply.code(Number(status)));
  });
}

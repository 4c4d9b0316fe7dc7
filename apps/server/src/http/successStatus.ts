import type { Api } from './api';

/** A route that declares `response: { 201: … }` responds with 201 when its handler returns. */
export function applyDeclaredStatus(api: Api): void {
  api.addHook('preHandler', (request, reply, done) => {
    const [status = 200] = Object.keys(request.routeOptions.schema?.response ?? {});
    reply.code(Number(status));
    done();
  });
}

import type { Api } from '../../http/api';

export function registerAuditRoutes(api: Api): void {
  void api;
}

import type { Api } from '../../http/api';

export function registerRecruitmentRoutes(api: Api): void {
  void api;
}

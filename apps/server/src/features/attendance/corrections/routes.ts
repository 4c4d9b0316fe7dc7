import type { Api } from '../../../http/api';

export function registerCorrectionRoutes(_api: Api): void {}

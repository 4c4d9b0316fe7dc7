import type { Job } from '../../../jobs/job';
import { generateAlerts } from './repository';

export const generateAlertsJob: Job = {
  name: 'generateAlerts',
  schedule: '* * * * *',
  run: (services) => services.transactions.runAsSystem(generateAlerts),
};

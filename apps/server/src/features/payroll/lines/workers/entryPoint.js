// On Node 20, a worker thread does not inherit the process's TypeScript loader.
import { register } from 'tsx/esm/api';

register();

export default (await import('./task.ts')).runLineTask;

import { expect, it } from 'vitest';
import { queryAsSystem } from '../../test/sql';

it("registers the alert job with the database's scheduler", async () => {
  await expect
    .poll(() => queryAsSystem('select identifier from graphile_worker._private_known_crontabs'))
    .toContainEqual({ identifier: 'generateAlerts' });
});

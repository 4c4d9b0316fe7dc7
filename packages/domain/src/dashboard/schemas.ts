import { z } from 'zod';

export const dashboardCardSchema = z.object({
  companyId: z.string(),
  companyName: z.string(),
  activeHeadcount: z.number(),
  /** Today's shifts that have started, and earlier ones still in progress. */
  startedShiftCount: z.number(),
  checkedInCount: z.number(),
  /** From 0 to 100, with one decimal. 0 while no shift has started. */
  attendancePercentage: z.number(),
  openAlertCount: z.number(),
  /** The net of the periods that include today. Null without `payroll` or `cfo`. */
  payrollTotal: z.string().nullable(),
  /** In MXN. Null without `treasury` or `cfo`. */
  bankBalance: z.string().nullable(),
  /** In the USD accounts, while the company has no rate to add them to `bankBalance`. */
  unconvertedUsdBalance: z.string().nullable(),
});
export type DashboardCard = z.infer<typeof dashboardCardSchema>;

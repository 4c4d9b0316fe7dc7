import { legalEntries } from '@workforce/domain/payroll/parameters/legalEntries';
import {
  defaultPayrollSettings,
  type NewTableEntry,
  type ParameterEntry,
  type PayrollSettings,
  type ScalarEntry,
} from '@workforce/domain/payroll/parameters/schemas';
import { calculateValidTo } from '@workforce/domain/payroll/parameters/validity';
import type { CompanyContext } from '../../../database/context';

type SavedEntry = Pick<ScalarEntry, 'name' | 'validFrom' | 'value'> | NewTableEntry;
type ParameterRow = SavedEntry & { id: string };

function mapRowToEntry(row: ParameterRow): ParameterEntry {
  return { ...row, validTo: calculateValidTo(row.name, row.validFrom), legalSource: null };
}

/** The built-in entries and the company's own. */
export async function listParameterEntries(context: CompanyContext): Promise<ParameterEntry[]> {
  const rows = await context.db
    .selectFrom('payrollParameters')
    .select(['id', 'name', 'validFrom', 'value'])
    .where('companyId', '=', context.companyId)
    .$castTo<ParameterRow>()
    .execute();
  return [...legalEntries, ...rows.map(mapRowToEntry)];
}

/** Replaces the company's entry with the same `name` and `validFrom`, so a repeat changes nothing. */
export async function upsertParameterEntry(
  { db, companyId }: CompanyContext,
  entry: SavedEntry,
): Promise<ParameterEntry> {
  const { name, validFrom } = entry;
  const value = JSON.stringify(
    typeof entry.value === 'string'
      ? entry.value
      : entry.value.map(({ lowerLimit, fixedFee, ratePercent }) => ({
          lowerLimit,
          fixedFee,
          ratePercent,
        })),
  );
  const { id } = await db
    .insertInto('payrollParameters')
    .values({ companyId, name, validFrom, value })
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'name', 'validFrom']).doUpdateSet({ value }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return mapRowToEntry({ ...entry, id });
}

export async function deleteParameterEntry(
  { db, companyId }: CompanyContext,
  entryId: string,
): Promise<void> {
  await db
    .deleteFrom('payrollParameters')
    .where('companyId', '=', companyId)
    .where('id', '=', entryId)
    .execute();
}

export async function getPayrollSettings(context: CompanyContext): Promise<PayrollSettings> {
  const settings = await context.db
    .selectFrom('payrollSettings')
    .select('deductsRestDayShare')
    .where('companyId', '=', context.companyId)
    .executeTakeFirst();
  return settings ?? defaultPayrollSettings;
}

export function upsertPayrollSettings(
  { db, companyId }: CompanyContext,
  settings: PayrollSettings,
): Promise<PayrollSettings> {
  return db
    .insertInto('payrollSettings')
    .values({ ...settings, companyId })
    .onConflict((conflict) => conflict.column('companyId').doUpdateSet(settings))
    .returningAll()
    .executeTakeFirstOrThrow();
}

import { entityNames } from '@workforce/domain/audit/fields';
import type {
  AuditEntry,
  AuditFilter,
  AuditRecord,
  AuditUser,
} from '@workforce/domain/audit/schemas';
import type { Entity } from '@workforce/domain/entities';
import { getData } from '../../api/client';
import { usePagedQuery, type PagedQuery } from '../../api/pagedQuery';
import { useCompanyApi } from '../companies/companyContext';

/** A list without check-ins must not refetch all through a change of shift. */
function listVisibleEntities({ entity, excludeRoutine }: AuditFilter): Entity[] {
  if (entity) return [entity];
  return excludeRoutine ? entityNames.filter((name) => name !== 'check_ins') : entityNames;
}

export function useAuditEntries(filter: AuditFilter): PagedQuery<AuditEntry> {
  const { api, companyId } = useCompanyApi();
  const query = { ...filter, excludeRoutine: filter.excludeRoutine?.toString() };
  return usePagedQuery({
    queryKey: [companyId, 'auditEntries', filter],
    meta: { entities: listVisibleEntities(filter) },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/audit-log', {
          params: { path: { companyId }, query: { ...query, cursor } },
        }),
      ),
  });
}

export function useAuditRecords(entryId: string): PagedQuery<AuditRecord> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'auditRecords', entryId],
    // An entry never changes.
    meta: { entities: [] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/audit-log/{id}/records', {
          params: { path: { companyId, id: entryId }, query: { cursor } },
        }),
      ),
  });
}

export function useAuditUsers(search: string): PagedQuery<AuditUser> {
  const { api, companyId } = useCompanyApi();
  return usePagedQuery({
    queryKey: [companyId, 'auditUsers', { search }],
    meta: { entities: ['members'] },
    fetchPage: (cursor) =>
      getData(
        api.GET('/companies/{companyId}/audit-users', {
          params: { path: { companyId }, query: { search, cursor } },
        }),
      ),
  });
}

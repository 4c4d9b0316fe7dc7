import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  RollCall,
  RollCallCandidate,
  RollCallQuery,
  RollCallResult,
} from '@workforce/domain/attendance/day/rollCallSchemas';
import { getData } from '../../../../api/client';
import { useCompanyApi } from '../../../companies/companyContext';
import { shiftResultMeta } from '../../shifts/queries';

export function useRollCallCandidates(query: RollCallQuery): UseQueryResult<RollCallCandidate[]> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId }, query };
  return useQuery({
    queryKey: [companyId, 'rollCallCandidates', query],
    meta: { ...shiftResultMeta, isPersisted: false },
    enabled: useIsFocused(),
    queryFn: async () =>
      (await getData(api.GET('/companies/{companyId}/roll-call-candidates', { params }))).items,
  });
}

export function useRecordRollCall(): UseMutationResult<RollCallResult, Error, RollCall> {
  const { api, companyId } = useCompanyApi();
  const params = { path: { companyId } };
  return useMutation({
    mutationFn: (body) => getData(api.POST('/companies/{companyId}/roll-calls', { params, body })),
  });
}

import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useCompany } from '../../companies/companyContext';

/**
 * Refetches the stale queries named `queryName` whenever the screen gains focus. An employee gets
 * no event when a supervisor or a time clock adds to their record.
 */
export function useRefetchOnFocus(queryName: string): void {
  const queryClient = useQueryClient();
  const companyId = useCompany().id;
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: [companyId, queryName], type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient, companyId, queryName]),
  );
}

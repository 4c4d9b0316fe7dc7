import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { Entity } from '@workforce/domain/entities';
import { useCallback } from 'react';
import { isAffectedByChange } from '../../api/queryClient';
import { useAppStatus } from '../../device/hooks';
import { useCompany } from '../companies/companyContext';

const POLLING_INTERVAL_MS = 10_000;

/**
 * Refetches the queries that read `entity` when the screen gains focus, and repeatedly while it has
 * it. For tables whose events omit employees, because one change would reach every phone.
 */
export function usePollingWhileFocused(entity: Entity): void {
  const queryClient = useQueryClient();
  const companyId = useCompany().id;
  const isInForeground = useAppStatus() !== 'background';

  useFocusEffect(
    useCallback(() => {
      if (!isInForeground) return undefined;

      function refetchQueries(): void {
        void queryClient.invalidateQueries(
          { predicate: (query) => isAffectedByChange(query, { companyId, entity }) },
          // A request that takes longer than the interval must still finish.
          { cancelRefetch: false },
        );
      }

      refetchQueries();
      const timer = setInterval(refetchQueries, POLLING_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [queryClient, companyId, entity, isInForeground]),
  );
}

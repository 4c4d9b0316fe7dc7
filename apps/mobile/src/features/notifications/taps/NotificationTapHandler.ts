import { CommonActions, useNavigation } from '@react-navigation/native';
import { satisfiesAccessRule } from '@workforce/domain/access';
import { notificationAccessRules } from '@workforce/domain/notifications/kinds';
import type { NotificationData } from '@workforce/domain/notifications/schemas';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsCovered } from '../../../ui/coveredContext';
import { useFeedback } from '../../../ui/feedback/feedbackContext';
import { useSession } from '../../auth/session/sessionContext';
import { useCompanySelection } from '../../companies/companyContext';
import { useCompanies } from '../../companies/queries';
import { useOpenInCompany } from '../../companies/useOpenInCompany';
import { getTarget } from './targets';
import { usePendingTap } from './usePendingTap';

/** Opens the screen of a tapped notification once the app is unlocked. */
export function NotificationTapHandler(): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMessage } = useFeedback();
  const { user } = useSession();
  const { selectedCompany, selectCompany } = useCompanySelection();
  const openInCompany = useOpenInCompany();
  const { data: tappedData, clearTap } = usePendingTap();
  const isLocked = useIsCovered();
  const { data: companies, isFetching: isLoadingCompanies } = useCompanies();

  function canOpen({ userId, companyId, kind }: NotificationData): boolean {
    const company = companies?.find(({ id }) => id === companyId);
    if (userId !== user.id || !company) return false;
    return satisfiesAccessRule(company, notificationAccessRules[kind]);
  }

  function openTarget(data: NotificationData): void {
    const hasOpenScreens = (navigation.getState()?.routes.length ?? 0) > 1;
    if (data.companyId === selectedCompany?.id || !hasOpenScreens) {
      const { name, params } = getTarget(data);
      openInCompany(data.companyId, name, params);
      return;
    }
    // The open screens belong to the company being left. A form with changes asks before it closes.
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), { name: 'NotificationRedirect', params: { data } }],
      }),
    );
  }

  const handleTap = useEffectEvent((data: NotificationData) => {
    if (!canOpen(data)) {
      // The cached access may be older than the notification.
      if (isLoadingCompanies) return;
      clearTap();
      showMessage(t('notifications.cannotOpen'));
    } else if (selectedCompany) {
      clearTap();
      openTarget(data);
    } else {
      // The target's screen exists only after the render that follows.
      selectCompany(data.companyId);
    }
  });

  useEffect(() => {
    if (tappedData && !isLocked) handleTap(tappedData);
  }, [tappedData, isLocked, isLoadingCompanies, selectedCompany]);

  return null;
}

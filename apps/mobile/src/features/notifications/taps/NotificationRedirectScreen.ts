import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { ScreenProps } from '../../../navigation/screenParams';
import { useCompanySelection } from '../../companies/companyContext';
import { getTarget } from './targets';

/** Mounts only once the previous company's screens have closed, so no form changes its company. */
export function NotificationRedirectScreen({
  route,
  navigation,
}: ScreenProps<'NotificationRedirect'>): null {
  const { selectCompany } = useCompanySelection();

  const redirect = useEffectEvent(() => {
    const { data } = route.params;
    const { name, params } = getTarget(data);
    selectCompany(data.companyId);
    navigation.dispatch(StackActions.replace(name, params));
  });
  useEffect(() => redirect(), []);

  return null;
}

import { StackActions, useNavigation } from '@react-navigation/native';
import type { ScreenParams } from '../../navigation/screenParams';
import { useCompanySelection } from './companyContext';

type OpenInCompany = <Name extends keyof ScreenParams>(
  companyId: string,
  screenName: Name,
  params: ScreenParams[Name],
) => void;

/** For a list that spans the user's companies: selects a record's company, and opens its screen. */
export function useOpenInCompany(): OpenInCompany {
  const navigation = useNavigation();
  const { selectCompany } = useCompanySelection();
  return (companyId, screenName, params) => {
    selectCompany(companyId);
    navigation.dispatch(StackActions.push(screenName, params));
  };
}

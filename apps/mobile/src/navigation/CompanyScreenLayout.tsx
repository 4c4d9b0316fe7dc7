import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCompany } from '../features/companies/companyContext';
import { CompanySwitcherContext } from '../ui/layout/Header';

/** Puts the selected company in the screen's header. */
export function CompanyScreenLayout({ children }: { children: ReactNode }): ReactNode {
  const company = useCompany();
  const navigation = useNavigation();

  // Closes the screens above the tabs, which show records of the company being left.
  function openCompanyPicker(): void {
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), { name: 'CompanyPicker' }],
      }),
    );
  }

  return (
    <CompanySwitcherContext value={{ companyName: company.name, onPress: openCompanyPicker }}>
      {children}
    </CompanySwitcherContext>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/layout/Screen';
import { Toolbar } from '../../ui/layout/Toolbar';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useHasAccess } from '../companies/companyContext';
import { AccountList } from './accounts/AccountList';
import { PendingApprovalsRow } from './approvals/PendingApprovalsRow';
import { DisbursementList } from './disbursements/DisbursementList';
import { OperationSheet } from './operations/OperationSheet';

const tabs = ['accounts', 'disbursements'] as const;

export function TreasuryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useHasAccess({ treasury: 'write' });
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [tab, setTab] = useState<(typeof tabs)[number]>('accounts');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen
      title={t('common.sections.Treasury')}
      actions={
        <>
          <IconButton
            icon="text-box-search-outline"
            label={t('treasury.transactions.title')}
            onPress={() => navigation.navigate('BankTransactions', {})}
          />
          <IconButton
            icon="plus"
            label={t('treasury.operations.new')}
            isDisabled={!canWrite}
            onPress={() => setIsSheetOpen(true)}
          />
        </>
      }
    >
      <Toolbar>
        {!isKeyboardVisible && <PendingApprovalsRow />}
        <SegmentedControl
          options={tabs.map((value) => ({ value, label: t(`treasury.${value}.title`) }))}
          value={tab}
          onChange={setTab}
        />
      </Toolbar>
      {tab === 'accounts' ? <AccountList /> : <DisbursementList />}
      {isSheetOpen && <OperationSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}

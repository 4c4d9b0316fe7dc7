import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../ui/layout/Row';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { Sheet } from '../../../ui/layout/Sheet';

const operations = [
  { name: 'disbursement', icon: 'arrow-top-right', screenName: 'DisbursementForm' },
  { name: 'receipt', icon: 'arrow-bottom-left', screenName: 'ReceiptForm' },
  { name: 'transfer', icon: 'swap-horizontal', screenName: 'TransferForm' },
  { name: 'fee', icon: 'bank-minus', screenName: 'FeeForm' },
] as const;

interface OperationSheetProps {
  /** Preselected in the form that opens. */
  bankAccountId?: string;
  onClose: () => void;
}

export function OperationSheet({ bankAccountId, onClose }: OperationSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Sheet title={t('treasury.operations.new')} onClose={onClose}>
      <ScrollContent>
        <Section>
          {operations.map(({ name, icon, screenName }) => (
            <Row
              key={name}
              icon={icon}
              title={t(`treasury.operations.${name}.option`)}
              subtitle={t(`treasury.operations.${name}.hint`)}
              onPress={() => {
                onClose();
                navigation.navigate(screenName, { bankAccountId });
              }}
            />
          ))}
        </Section>
      </ScrollContent>
    </Sheet>
  );
}

import type { FigureFilter } from '@workforce/domain/cfo/listSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/Notice';
import { useOpenFigure } from './useOpenFigure';

interface MissingRateNoticeProps {
  count: number;
  filter: Omit<FigureFilter, 'category'>;
}

export function MissingRateNotice({ count, filter }: MissingRateNoticeProps): ReactNode {
  const { t } = useTranslation();
  const openInvoices = useOpenFigure(filter);
  if (count === 0) return null;

  return (
    <Notice
      tone="warning"
      message={t('cfo.missingRate', { count })}
      action={{
        label: t('cfo.showInvoices'),
        onPress: () => openInvoices(t('cfo.categories.missingRate'), { category: 'missingRate' }),
      }}
    />
  );
}

import {
  figureGroups,
  openingFigures,
  type FigureName,
} from '@workforce/domain/payroll/openings/figures';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter';
import { Row } from '../../../ui/layout/Row';
import { Section } from '../../../ui/layout/Section';

interface FigureSectionsProps {
  figures: { name: FigureName; value: string; isDerived?: boolean }[];
}

export function FigureSections({ figures }: FigureSectionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  return figureGroups.map((group) => {
    const groupFigures = figures.filter(({ name }) => openingFigures[name].group === group);
    return (
      groupFigures.length > 0 && (
        <Section key={group} title={t(`payrollOpenings.groups.${group}`)}>
          {groupFigures.map(({ name, value, isDerived }) => (
            <Row
              key={name}
              title={t(`payrollOpenings.figures.${name}`)}
              subtitle={isDerived ? t('payrollOpenings.derived') : undefined}
              value={
                openingFigures[name].unit
                  ? t('payrollOpenings.days', { count: Number(value), days: formatNumber(value) })
                  : formatMoney(value)
              }
            />
          ))}
        </Section>
      )
    );
  });
}

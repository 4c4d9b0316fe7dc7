import { useNavigation } from '@react-navigation/native';
import { suaFileNames, type SuaExport } from '@workforce/domain/payroll/imss/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/useFormatter';
import { Row } from '../../../../ui/layout/Row';
import { Section } from '../../../../ui/layout/Section';
import { Notice } from '../../../../ui/Notice';

export function SuaResult({ result }: { result: SuaExport }): ReactNode {
  const { file, recordCounts, leftOut, leftOutCount } = result;
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const navigation = useNavigation();
  const unlistedCount = leftOutCount - leftOut.length;

  return (
    <>
      {file ? (
        <Section footnote={t('imss.sua.orderHint')}>
          {suaFileNames.map((name) => (
            <Row
              key={name}
              title={t(`imss.sua.files.${name}`)}
              subtitle={`${name}.txt`}
              value={formatNumber(recordCounts[name])}
            />
          ))}
        </Section>
      ) : (
        <Notice tone="neutral" message={t('imss.sua.noRecords')} />
      )}
      {leftOutCount > 0 && (
        <Section
          title={t('imss.sua.leftOut', { count: leftOutCount })}
          footnote={
            unlistedCount > 0 ? t('imss.sua.unlisted', { count: unlistedCount }) : undefined
          }
        >
          {leftOut.map(({ employeeId, employeeName, reason }) => (
            <Row
              key={employeeId + reason}
              title={employeeName}
              subtitle={t(`imss.leftOutReasons.${reason}`)}
              onPress={() => navigation.navigate('Employee', { employeeId })}
            />
          ))}
        </Section>
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../ui/layout/Row';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { Section } from '../../../ui/layout/Section';
import { Sheet } from '../../../ui/layout/Sheet';
import { Notice } from '../../../ui/Notice';
import { TOUCH_TARGET_SIZE } from '../../../ui/theme';
import { CellFace } from './CellFace';
import { cellStyles, type CellKind } from './cellStyles';
import { useCellDescriber } from './useCellDescriber';

const exampleFigures = {
  ordinaryMinutes: 8 * 60,
  overtimeMinutes: 0,
  shifts: [{ start: '06:00', end: '14:00' }],
};

export function LegendSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { getContent } = useCellDescriber();
  return (
    <Sheet title={t('week.legend')} onClose={onClose}>
      <ScrollContent>
        <Notice tone="neutral" message={t('week.legendHint')} />
        <Section>
          {(Object.keys(cellStyles) as CellKind[]).map((kind) => (
            <Row
              key={kind}
              title={t(`week.kinds.${kind}`)}
              leading={
                <View style={styles.example}>
                  <CellFace {...getContent(kind, exampleFigures)} />
                </View>
              }
            />
          ))}
        </Section>
      </ScrollContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({ example: { width: TOUCH_TARGET_SIZE, marginVertical: -6 } });

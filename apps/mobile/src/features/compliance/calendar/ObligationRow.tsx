import { useNavigation } from '@react-navigation/native';
import type { Obligation } from '@workforce/domain/compliance/calendar/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../../i18n/useFormatter';
import { AppText } from '../../../ui/AppText';
import { Row } from '../../../ui/layout/Row';
import { ObligationStatusLine } from './ObligationStatusLine';
import { useObligationDescriber } from './useObligationDescriber';

export function ObligationRow({ obligation }: { obligation: Obligation }): ReactNode {
  const navigation = useNavigation();
  const { formatDay } = useFormatter();
  const { name, period } = useObligationDescriber()(obligation);
  const { kind, periodStart, dueDate } = obligation;
  return (
    <Row
      title={name}
      subtitle={period}
      trailing={
        <View>
          <AppText variant="strong">{formatDay(dueDate)}</AppText>
        </View>
      }
      onPress={() => navigation.navigate('Obligation', { kind, periodStart })}
    >
      <ObligationStatusLine obligation={obligation} />
    </Row>
  );
}

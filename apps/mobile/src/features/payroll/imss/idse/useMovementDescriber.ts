import type { BatchMovement } from '@workforce/domain/payroll/imss/schemas';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/useFormatter';

type DescribedMovement = Pick<BatchMovement, 'reason' | 'date' | 'sbc'>;

/** `Raise · Jan 4 · SBC $524.65` */
export function useMovementDescriber(): (movement: DescribedMovement) => string {
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useFormatter();
  return ({ reason, date, sbc }) =>
    [t(`imss.idse.reasons.${reason}`), formatDay(date), sbc && `SBC\u00a0${formatMoney(sbc)}`]
      .filter(Boolean)
      .join(' · ');
}

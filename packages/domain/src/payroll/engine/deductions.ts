import { sumValues, type Decimal } from '../../money';
import type { DeductionName } from '../lineSchemas';
import { calculateExcess } from './arithmetic';

type Deductions = Record<DeductionName, Decimal>;

interface NetPay extends Deductions {
  net: Decimal;
  shortfall: Decimal;
}

/** Withholds ISR, then IMSS, then INFONAVIT, each at most up to the pay that remains. */
export function withholdDeductions(gross: Decimal, { isr, imss, infonavit }: Deductions): NetPay {
  const payAfterIsr = calculateExcess(gross, isr);
  const payAfterImss = calculateExcess(payAfterIsr, imss);
  const net = calculateExcess(payAfterImss, infonavit);
  return {
    isr: gross.minus(payAfterIsr),
    imss: payAfterIsr.minus(payAfterImss),
    infonavit: payAfterImss.minus(net),
    net,
    shortfall: calculateExcess(sumValues([isr, imss, infonavit]), gross),
  };
}

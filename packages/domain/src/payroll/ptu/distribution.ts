import { Decimal, roundMoney, serializeMoney, sumValues } from '../../money';
import { applyPercent } from '../engine/arithmetic';
import type { NewPtuRun } from '../yearlyRuns/schemas';
import type { PtuExclusion, PtuParticipant, PtuRole } from './schemas';

const PROFIT_PERCENT = 10;
const MINIMUM_TEMPORARY_DAYS = 60;
const TRUSTED_WAGE_PERCENT = 120;

/** Everything that one employee's PTU follows from. */
export interface PtuShare {
  fund: string;
  workedDays: number;
  totalDays: number;
  /** After `wageCap`. */
  yearWages: string;
  totalWages: string;
  /** The daily wage to which a trusted employee's was reduced. */
  wageCap: string | null;
  dailyWage: string;
  averagePtu: string | null;
}

/** LFT arts. 117, 120 and 122: 10% of the taxable profit, plus what was not claimed last year. */
export function calculateFund({
  amountKind,
  amount,
  unclaimedAmount,
}: Pick<NewPtuRun, 'amountKind' | 'amount' | 'unclaimedAmount'>): Decimal {
  const percent = amountKind === 'taxableProfit' ? PROFIT_PERCENT : 100;
  return roundMoney(applyPercent(new Decimal(amount), percent)).plus(unclaimedAmount ?? 0);
}

/** LFT arts. 127-I and 127-VII. */
export function findExclusion(role: PtuRole, workedDays: number): PtuExclusion | null {
  if (role === 'director') return 'director';
  if (role === 'temporary' && workedDays < MINIMUM_TEMPORARY_DAYS) return 'shortTemporary';
  return workedDays === 0 ? 'noDays' : null;
}

/** LFT art. 127-II: 120% of the highest union wage or, without a union, permanent worker's wage. */
function findTrustedWageCap(participants: PtuParticipant[]): Decimal | null {
  const role = participants.some(({ ptuRole }) => ptuRole === 'union') ? 'union' : 'permanent';
  const wages = participants
    .filter(({ ptuRole }) => ptuRole === role)
    .map(({ dailyWage }) => new Decimal(dailyWage));
  if (wages.length === 0) return null;
  const highestWage = wages.reduce((highest, wage) => (wage.gt(highest) ? wage : highest));
  return roundMoney(applyPercent(highestWage, TRUSTED_WAGE_PERCENT));
}

function limitWages(
  { ptuRole, workedDays, yearWages }: PtuParticipant,
  cap: Decimal | null,
): Pick<PtuShare, 'yearWages' | 'wageCap'> {
  return ptuRole === 'trusted' && cap?.times(workedDays).lt(yearWages)
    ? { yearWages: serializeMoney(cap.times(workedDays)), wageCap: serializeMoney(cap) }
    : { yearWages, wageCap: null };
}

/** LFT art. 123: the share of each of `candidates` who is not excluded. */
export function distributeFund(
  fund: string,
  candidates: PtuParticipant[],
): { employeeId: string; share: PtuShare }[] {
  const participants = candidates.filter(({ exclusion }) => exclusion === null);
  const wageCap = findTrustedWageCap(participants);
  const rows = participants.map((participant) => ({
    employeeId: participant.id,
    workedDays: participant.workedDays,
    dailyWage: participant.dailyWage,
    averagePtu: participant.enteredAverage ?? participant.calculatedAverage,
    ...limitWages(participant, wageCap),
  }));
  const totalDays = rows.reduce((sum, { workedDays }) => sum + workedDays, 0);
  const totalWages = serializeMoney(sumValues(rows.map(({ yearWages }) => yearWages)));
  return rows.map(({ employeeId, ...figures }) => ({
    employeeId,
    share: { ...figures, fund, totalDays, totalWages },
  }));
}

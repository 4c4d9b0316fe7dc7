import { RateLimitError } from '@workforce/domain/errors';

const RETRY_AFTER_SECONDS = 15;

/** Holds `amount` until the task ends, or throws a `RateLimitError`. */
export type ReserveQuota = (amount: number) => void;

/** The returned function runs tasks, whose reservations together never exceed `limit`. */
export function createQuota(
  name: string,
  limit: number,
): <Result>(task: (reserve: ReserveQuota) => Promise<Result>) => Promise<Result> {
  let totalAmount = 0;

  return async (task) => {
    let taskAmount = 0;
    try {
      return await task((amount) => {
        if (totalAmount + amount > limit) throw new RateLimitError(name, RETRY_AFTER_SECONDS);
        totalAmount += amount;
        taskAmount += amount;
      });
    } finally {
      totalAmount -= taskAmount;
    }
  };
}

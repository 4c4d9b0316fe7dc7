import { MAX_RECEIPT_COUNT } from '../../../adapters/pushSender';
import type { Services } from '../../../services';
import { handleFailures } from './failures';
import { deleteTickets, listDueTickets, type Ticket } from './ticketRepository';

async function checkChunk(services: Services, tickets: Ticket[]): Promise<void> {
  const receipts = await services.pushSender.getReceipts(tickets.map(({ id }) => id));
  const failures = tickets.flatMap(({ id, ...sessionToken }) => {
    const receipt = receipts.get(id);
    return receipt?.status === 'error' ? { ...receipt, ...sessionToken } : [];
  });
  await handleFailures(services, failures);
  await services.transactions.runAsSystem((context) =>
    deleteTickets(context, [...receipts.keys()]),
  );
}

/** A ticket whose receipt is not available yet stays for the next run. */
export async function checkReceipts(services: Services): Promise<void> {
  let previousId = '';
  for (;;) {
    const tickets = await services.transactions.runAsSystem((context) =>
      listDueTickets(context, previousId, MAX_RECEIPT_COUNT),
    );
    const lastTicket = tickets.at(-1);
    if (!lastTicket) return;

    await checkChunk(services, tickets);
    previousId = lastTicket.id;
  }
}

import type { PagedQuery } from '../../../api/pagedQuery';

/** Makes a pull on the list of `query` also refresh the figures in its header. */
export function includeRefetch<Item>(
  query: PagedQuery<Item>,
  refetchHeader: () => Promise<unknown>,
): PagedQuery<Item> {
  return {
    ...query,
    async refetch() {
      const [result] = await Promise.all([query.refetch(), refetchHeader()]);
      return result;
    },
  };
}

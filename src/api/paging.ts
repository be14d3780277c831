/** The `useInfiniteQuery` options of a list whose pages carry a `nextCursor`. */
export const CURSOR_PAGING = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};

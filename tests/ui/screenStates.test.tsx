import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { ApiError } from '@/api/errors';
import { PagedList, QueryView, Screen, Text } from '@/components/ui';
import type { PagingState, QueryState } from '@/components/ui/queryState';

import { getCurrentUrl, renderScreen, setOffline } from '../support';

const TIMEOUT = new ApiError('timeout', null, 'timeout of 15000ms exceeded');
const NETWORK_ERROR = new ApiError('network_error', null, 'Network Error');

function buildQuery(overrides: Partial<QueryState<string> & PagingState>) {
  return {
    data: undefined,
    error: null,
    isFetching: false,
    refetch: jest.fn(),
    fetchNextPage: jest.fn(),
    ...overrides,
  };
}

function renderQuery(query: QueryState<string>) {
  renderScreen(<QueryView query={query}>{(data) => <Text>{data}</Text>}</QueryView>);
}

function renderList(query: ReturnType<typeof buildQuery>, names = ['Marta']) {
  renderScreen(
    <PagedList
      query={query}
      items={names}
      getKey={String}
      renderItem={(name) => <Text>{name}</Text>}
      empty={<Text>No members</Text>}
    />,
  );
}

describe('Screen', () => {
  it('shows the Offline banner without a connection', () => {
    renderScreen(<Screen title="Invites">{null}</Screen>);

    setOffline(true);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('goes back to Today when there is no history', () => {
    renderScreen(<Screen title="Invites">{null}</Screen>, { route: 'invites' });

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(getCurrentUrl()).toBe('/');
  });
});

describe('QueryView', () => {
  it('shows a skeleton while loading', () => {
    renderQuery(buildQuery({ isFetching: true }));

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('keeps cached data when a refetch fails', () => {
    renderQuery(buildQuery({ data: 'Marta', error: NETWORK_ERROR }));

    expect(screen.getByText('Marta')).toBeOnTheScreen();
  });

  it('explains a missing connection when nothing is cached', () => {
    renderQuery(buildQuery({ error: NETWORK_ERROR }));

    expect(screen.getByRole('heading', { name: 'No connection' })).toBeOnTheScreen();
  });

  it('refetches on Retry after a timeout', () => {
    const query = buildQuery({ error: TIMEOUT });
    renderQuery(query);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(query.refetch).toHaveBeenCalledTimes(1);
  });
});

describe('PagedList', () => {
  it('shows the empty state for a loaded list without items', () => {
    renderList(buildQuery({ data: 'page' }), []);

    expect(screen.getByText('No members')).toBeOnTheScreen();
  });

  it.each([
    [{ hasNextPage: true }, 1],
    [{ hasNextPage: false }, 0],
    [{ hasNextPage: true, isFetchingNextPage: true }, 0],
  ])('at the end of a list with %j, fetches %i pages', (paging, expectedCount) => {
    const query = buildQuery({ data: 'page', ...paging });
    renderList(query);

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

    expect(query.fetchNextPage).toHaveBeenCalledTimes(expectedCount);
  });

  it('fetches a failed page again on Retry', () => {
    const query = buildQuery({ data: 'page', hasNextPage: true, isFetchNextPageError: true });
    renderList(query);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
  });
});

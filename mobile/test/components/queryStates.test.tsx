import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';
import { usePagedQuery } from '../../src/api/usePagedQuery';
import { ErrorBoundary, PaginatedList, Screen, Text } from '../../src/components';
import { useConnectionStore } from '../../src/stores/connectionStore';
import { createErrorResponse } from '../support/fakeServer';
import { renderScreen } from '../support/renderScreen';

const FIRST_PAGE = {
  items: [{ id: 'first', createdAt: '2020-01-02T00:00:00Z' }],
  nextCursor: 'next',
};
const SECOND_PAGE = {
  items: [
    { id: 'second', createdAt: '2020-01-01T13:00:00Z' },
    { id: 'third', createdAt: '2020-01-01T12:59:00Z' },
  ],
  nextCursor: null,
};
const ERROR_RESPONSE = createErrorResponse('RATE_LIMITED');

function ListScreen() {
  const query = usePagedQuery({ queryKey: ['tickets'], path: '/entries' });
  return (
    <Screen title="Entries" isScrollable={false} savedAt={query.dataUpdatedAt}>
      <PaginatedList
        query={query}
        getTimestamp={(entry) => entry.createdAt}
        renderItem={(entry) => <Text>{entry.id}</Text>}
        empty={<Text>No entries</Text>}
      />
    </Screen>
  );
}

const renderList = (handler) => renderScreen(ListScreen, { routes: { 'GET /entries': handler } });
const pressRetry = async () =>
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
const disconnectDevice = () => act(() => useConnectionStore.setState({ isDeviceOnline: false }));

beforeEach(() => jest.useFakeTimers());

describe('PaginatedList', () => {
  it('replaces the skeleton with the offline state when the connection is lost', async () => {
    await renderList(() => new Promise(() => {}));
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    await disconnectDevice();
    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  it('retries a failed first page', async () => {
    await renderList(
      jest
        .fn()
        .mockReturnValueOnce(ERROR_RESPONSE)
        .mockReturnValue({ items: [], nextCursor: null }),
    );
    await pressRetry();
    expect(await screen.findByText('No entries')).toBeOnTheScreen();
  });

  it('retries a failed next page and gives each Vanuatu day one heading', async () => {
    await renderList(
      jest
        .fn()
        .mockReturnValueOnce(FIRST_PAGE)
        .mockReturnValueOnce(ERROR_RESPONSE)
        .mockReturnValue(SECOND_PAGE),
    );
    await fireEvent(await screen.findByText('first'), 'endReached');
    await pressRetry();

    await screen.findByText('third');
    expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
      'Entries',
      '2 January 2020',
      '1 January 2020',
    ]);
  });

  it('keeps the rows after a failed refetch, and dates them when offline', async () => {
    const { queryClient } = await renderList(
      jest.fn().mockReturnValueOnce(FIRST_PAGE).mockReturnValue(ERROR_RESPONSE),
    );
    await screen.findByText('first');
    await act(() => queryClient.refetchQueries({ queryKey: ['tickets'] }));
    await disconnectDevice();

    expect(await screen.findByText(/Last updated .*\d\d:\d\d/)).toBeOnTheScreen();
    expect(screen.getByText('first')).toBeOnTheScreen();
  });
});

describe('Screen', () => {
  it('warns of outdated data after a failed refetch until a retry succeeds', async () => {
    const handler = jest.fn().mockReturnValue({ ...FIRST_PAGE, nextCursor: null });
    const { queryClient } = await renderList(handler);
    await screen.findByText('first');

    handler.mockReturnValue(createErrorResponse('SERVICE_UNAVAILABLE'));
    await act(() => void queryClient.refetchQueries({ queryKey: ['tickets'] }));
    await screen.findByText(/may be out of date/);
    expect(screen.getByText('first')).toBeOnTheScreen();

    handler.mockReturnValue(SECOND_PAGE);
    await pressRetry();
    await screen.findByText('second');
    expect(screen.queryByText(/may be out of date/)).toBeNull();
  });

  it('avoids a keyboard that was open before it mounted', async () => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
    jest.spyOn(Keyboard, 'metrics').mockReturnValueOnce({ height: 300 });
    await renderList(() => SECOND_PAGE);
    await screen.findByText('second');
    expect(screen.getByTestId('keyboard-spacer')).toHaveStyle({ height: 300 });

    await act(() => DeviceEventEmitter.emit('keyboardDidHide'));
    expect(screen.getByTestId('keyboard-spacer')).toHaveStyle({ height: 0 });
  });
});

describe('ErrorBoundary', () => {
  it('hides the technical message and remounts its children on retry', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const Child = jest.fn(() => {
      throw new Error('Render failed');
    });
    await render(
      <ErrorBoundary>
        <Child />
      </ErrorBoundary>,
    );
    expect(screen.queryByText(/Render failed/)).toBeNull();

    Child.mockImplementation(() => <Text>Recovered</Text>);
    await pressRetry();
    expect(screen.getByText('Recovered')).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});

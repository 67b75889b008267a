import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { DiscardChangesSheet, Sheet } from '../../src/components';
import { navigationRef } from '../../src/navigation';
import { renderScreen } from '../support/renderScreen';

afterAll(() => jest.restoreAllMocks());

describe('DiscardChangesSheet', () => {
  it.each([
    ['Keep editing', 'Subject'],
    ['Leave', 'Home'],
  ])('after "%s" the current route is %s', async (name, expectedRouteName) => {
    await renderScreen(() => <DiscardChangesSheet hasChanges />);
    await act(() => navigationRef.goBack());
    await fireEvent.press(screen.getByRole('button', { name }));
    expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName);
  });

  it('does not ask without changes', async () => {
    await renderScreen(() => <DiscardChangesSheet hasChanges={false} />);
    await act(() => navigationRef.goBack());
    expect(navigationRef.getCurrentRoute().name).toBe('Home');
  });
});

describe('Sheet', () => {
  const onClose = jest.fn();
  const SheetScreen = () => <Sheet isOpen title="Payment" onClose={onClose} />;

  it('is unmounted only while another screen covers its own', async () => {
    await renderScreen(SheetScreen, { routeNames: ['TopUp'] });
    await act(() => navigationRef.navigate('TopUp'));
    expect(screen.queryByText('Payment', { includeHiddenElements: true })).toBeNull();

    await act(() => navigationRef.goBack());
    expect(screen.getByText('Payment')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  it('consumes the Android back press and closes', async () => {
    await renderScreen(SheetScreen, { routeNames: ['TopUp'] });
    await act(() => navigationRef.navigate('TopUp'));
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await act(() => navigationRef.goBack());

    const [, handleBackPress] = addEventListener.mock.lastCall;
    expect(handleBackPress()).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

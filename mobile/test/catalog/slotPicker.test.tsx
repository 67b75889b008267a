import { fireEvent, screen } from '@testing-library/react-native';
import { SlotPickerScreen } from '../../src/screens/Services/SlotPickerScreen';
import { createErrorResponse } from '../support/fakeServer';
import { renderScreen } from '../support/renderScreen';

const DATE = '2030-01-05';
const CLOSING_HOUR = 13;
const OFFER = {
  id: 'offer',
  name: 'House cleaning',
  priceType: 'hourly',
  price: 900,
  estimatedHours: 2,
  professional: { name: 'Klin Haos', rating: null },
};

function listSlots(hours: number) {
  return [10, 11]
    .filter((hour) => hour + hours <= CLOSING_HOUR)
    .map((hour) => ({
      start: new Date(`${DATE}T${hour}:00+11:00`).toISOString(),
      isAvailable: true,
    }));
}

function renderPicker() {
  return renderScreen(SlotPickerScreen, {
    params: { offerId: OFFER.id },
    routes: {
      'GET /addresses': { items: [] },
      'GET /services/offer': OFFER,
      'GET /services/offer/days': ({ params }) => ({
        items: [{ date: DATE, isAvailable: listSlots(params.hours).length > 0 }],
      }),
      'GET /services/offer/slots': ({ params }) => ({ items: listSlots(params.hours) }),
    },
  });
}

function increaseHours() {
  return fireEvent.press(screen.getByRole('button', { name: 'Increase Estimated hours' }));
}

it('names the hours as the reason when the start, and then every start, stops fitting', async () => {
  await renderPicker();
  await fireEvent.press(await screen.findByRole('radio', { name: '11:00' }));
  await increaseHours();
  expect(await screen.findByText(/^A job this long cannot start at 11:00/)).toBeOnTheScreen();
  await increaseHours();
  await increaseHours();
  expect(await screen.findByText('A booking of fewer hours may fit.')).toBeOnTheScreen();
});

it('explains an offer that is withdrawn while the picker is open', async () => {
  const { server } = await renderPicker();
  await screen.findByRole('radio', { name: '11:00' });
  for (const path of ['', '/days', '/slots']) {
    server.routes[`GET /services/offer${path}`] = createErrorResponse('NOT_FOUND');
  }
  await increaseHours();
  expect(await screen.findByText('This service is no longer offered')).toBeOnTheScreen();
});

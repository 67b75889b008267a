import { screen } from '@testing-library/react-native';
import { PORT_VILA } from '@wantaem/domain';
import { ParcelFormScreen } from '../../src/screens/Parcel/ParcelFormScreen';
import { renderScreen } from '../support/renderScreen';

it('keeps the regional scope of a template whose stops have a road between them', async () => {
  const template = {
    pickup: { ...PORT_VILA, text: 'Central Market' },
    dropoff: { ...PORT_VILA, lat: PORT_VILA.lat + 0.1, text: 'Mele' },
    parcel: {
      scope: 'regional',
      size: 'M',
      weightKg: 4,
      contents: 'Books',
      receiverName: 'Leisale',
      receiverPhone: '+6785550103',
    },
  };
  await renderScreen(ParcelFormScreen, {
    params: { template },
    routes: { 'GET /route': { distanceKm: 10, minutes: 20 } },
  });
  expect(await screen.findByRole('button', { name: 'Continue, 2,800 VUV' })).toBeEnabled();
});

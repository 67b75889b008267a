import { screen } from '@testing-library/react-native';
import { OrderTrackingScreen } from '../../src/screens/Tracking/OrderTrackingScreen';
import { renderScreen } from '../support/renderScreen';
import { createOrder } from './orderFixture';

export async function renderOrder(overrides = {}, { routes = {}, ...options } = {}) {
  const order = createOrder(overrides);
  const harness = await renderScreen(OrderTrackingScreen, {
    params: { orderId: order.id },
    routes: { [`GET /orders/${order.id}`]: order, ...routes },
    ...options,
  });
  await screen.findByText(order.provider.plate);
  return harness;
}

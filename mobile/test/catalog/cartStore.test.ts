import {
  addCartLine,
  findConflictingProvider,
  updateCartLine,
  useCartStore,
} from '../../src/stores/cartStore';
import { emitOrderPlaced } from '../../src/stores/orderPlacedEvents';
import { createLine, MERCHANT, RESTAURANT } from './fixtures';

const RICE = { group: 'Side', name: 'Rice', price: 0 };
const EGG = { group: 'Extras', name: 'Egg', price: 50 };

function listLines() {
  return useCartStore.getState().lines.map(({ qty, name }) => `${qty} ${name}`);
}

beforeEach(() => useCartStore.setState({ lines: [] }));

it('merges lines with the same options in any order, and keeps a line with a note apart', () => {
  addCartLine(createLine('Curry', { options: [RICE, EGG] }));
  addCartLine(createLine('Curry', { options: [RICE, EGG], note: 'Mild' }));
  addCartLine(createLine('Curry', { options: [EGG, RICE], qty: 2 }));
  expect(listLines()).toEqual(['3 Curry', '1 Curry']);
});

it('merges an edited line into the line that it now equals', () => {
  const mildCurry = createLine('Curry', { note: 'Mild' });
  [createLine('Curry'), mildCurry].forEach(addCartLine);
  updateCartLine(mildCurry.id, createLine('Curry'));
  expect(listLines()).toEqual(['2 Curry']);
});

it("replaces another restaurant's lines and leaves the shop cart alone", () => {
  const otherRestaurant = { ...RESTAURANT, id: 'restaurant-b' };
  addCartLine(createLine('Curry'));
  addCartLine(createLine('Drum', {}, MERCHANT));
  expect(findConflictingProvider(otherRestaurant)).toEqual(RESTAURANT);
  addCartLine(createLine('Pizza', {}, otherRestaurant));
  expect(listLines()).toEqual(['1 Drum', '1 Pizza']);
});

it('removes only the ordered units when an order is placed', () => {
  [createLine('Curry', { qty: 3, options: [RICE] }), createLine('Soup')].forEach(addCartLine);
  emitOrderPlaced(
    {},
    {
      items: [
        { refId: 'Curry', qty: 2, options: [{ group: 'Side', name: 'Rice' }] },
        { refId: 'Soup', qty: 1 },
      ],
    },
  );
  expect(listLines()).toEqual(['1 Curry']);
});

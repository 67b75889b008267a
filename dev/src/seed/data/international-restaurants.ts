import { createOpeningHours, createOptionalGroup, createRequiredGroup } from './builders.ts';
import { LOCATIONS } from './locations.ts';
import type { RestaurantSeed } from './types.ts';

const SPICE = createRequiredGroup('Spice', { Mild: 0, Medium: 0, Hot: 0 });
const PIZZA_SIZE = createRequiredGroup('Size', { Medium: 0, Large: 400, Family: 800 });
const TOPPINGS = createOptionalGroup('Toppings', 2, { Mozzarella: 200, Olives: 100, Ham: 200 });
const CUP = createRequiredGroup('Size', { Regular: 0, Large: 100 });
const COOKING = createRequiredGroup('Cooking', { Rare: 0, Medium: 0, 'Well done': 0 });

export const INTERNATIONAL_RESTAURANTS: RestaurantSeed[] = [
  {
    profile: {
      name: 'Lagoon Noodle House',
      description: 'Hand-pulled noodles and dumplings, folded every morning.',
      cuisines: ['Chinese', 'Noodles'],
      preparationMinutes: 25,
      ...LOCATIONS.korman,
    },
    rating: [4.6, 72],
    tint: 'red',
    cover: ['🥟', '🍜', '🥡'],
    menu: {
      Mains: [
        ['🍜', 'Beef noodle soup', 950, 'Hand-pulled noodles in a clear broth', SPICE],
        ['🥡', 'Chicken chow mein', 850, 'Wok-fried with cabbage and bean sprouts'],
        ['🍚', 'Special fried rice', 800, 'With prawns, pork and egg'],
        ['🍍', 'Sweet and sour pork', 1100, 'With fresh pineapple, on rice'],
        ['🌶️', 'Mapo tofu', 850, 'With Sichuan pepper, on rice', SPICE],
        ['🐟', 'Steamed reef fish', 1500, 'With ginger, soy and spring onion'],
      ],
      Starters: [
        ['🥟', 'Pork dumplings', 650, 'Eight, with black vinegar'],
        ['🍲', 'Wonton soup', 550, 'Prawn wontons and bok choy'],
        ['🍢', 'Chicken skewers', 500, 'Three, with cumin and chilli'],
        ['🥬', 'Garlic bok choy', 450, 'From the Teouma gardens'],
      ],
      Drinks: [
        ['🧋', 'Bubble tea', 450, 'Milk tea with tapioca pearls'],
        ['🍵', 'Jasmine tea', 200, 'Hot and unsweetened'],
      ],
    },
  },
  {
    profile: {
      name: 'Café Frangipani',
      description: 'A French bakery with Tanna coffee. The ovens never go cold.',
      cuisines: ['Bakery', 'Café'],
      preparationMinutes: 10,
      ...LOCATIONS.melcoffee,
    },
    rating: [4.7, 58],
    tint: 'teal',
    cover: ['☕', '🥐', '🥖'],
    menu: {
      Breakfast: [
        ['🥐', 'Butter croissant', 220, 'Baked through the day'],
        ['🍫', 'Pain au chocolat', 260, 'With dark Malekula chocolate'],
        ['🍳', 'Big breakfast', 1200, 'Eggs, bacon, tomato and toast'],
        ['🧇', 'Coconut waffles', 750, 'With passion fruit and cream'],
      ],
      Snacks: [
        ['🥖', 'Baguette', 150, 'Crusty and still warm'],
        ['🥪', 'Croque monsieur', 700, 'Ham, béchamel and melted cheese'],
        ['🥧', 'Beef pie', 400, 'Santo beef in flaky pastry'],
        ['🍰', 'Lime cheesecake', 550, 'On a ginger biscuit base'],
        ['🧁', 'Banana muffin', 250, 'With toasted coconut'],
      ],
      Drinks: [
        ['☕', 'Flat white', 400, 'A double shot of Tanna arabica', CUP],
        ['🥤', 'Iced coffee', 500, 'With vanilla ice cream', CUP],
        ['🫖', 'Pot of tea', 300, 'Black tea with milk on the side'],
      ],
    },
  },
  {
    profile: {
      name: 'Volkeno Pizza',
      description: 'Wood-fired pizza and fresh pasta in Nambatri.',
      cuisines: ['Pizza', 'Italian'],
      preparationMinutes: 25,
      ...LOCATIONS.nambatri,
    },
    rating: [4.5, 52],
    tint: 'blue',
    cover: ['🍅', '🍕', '🧀'],
    menu: {
      Mains: [
        ['🍕', 'Margherita', 1100, 'Tomato, mozzarella and basil', PIZZA_SIZE, TOPPINGS],
        ['🍍', 'Aelan pizza', 1350, 'Smoked ham and fresh pineapple', PIZZA_SIZE, TOPPINGS],
        ['🌶️', 'Volkeno pizza', 1450, 'Spicy salami and red chilli', PIZZA_SIZE, TOPPINGS],
        ['🦐', 'Seafood pizza', 1700, 'Prawns, squid and garlic', PIZZA_SIZE, TOPPINGS],
        ['🧀', 'Four cheese pizza', 1500, 'On a cream base, with honey', PIZZA_SIZE],
        ['🍝', 'Spaghetti bolognese', 1200, 'Slow-cooked beef and parmesan'],
      ],
      Sides: [
        ['🧄', 'Garlic bread', 400, 'From the wood oven'],
        ['🍅', 'Tomato bruschetta', 550, 'With basil and olive oil'],
        ['🥗', 'Green salad', 500, 'Lettuce, cucumber and avocado'],
        ['🫒', 'Marinated olives', 400, 'With lemon and rosemary'],
      ],
      Drinks: [
        ['🍋', 'Lemon soda', 300, 'Made in house'],
        ['🧃', 'Apple juice', 200, 'A 250 ml carton'],
      ],
    },
  },
  {
    profile: {
      name: 'Le Petit Banian',
      description: 'A French bistro for dinner and late suppers.',
      cuisines: ['French'],
      preparationMinutes: 35,
      openingHours: createOpeningHours('18:00', '02:00'),
      ...LOCATIONS.tassiriki,
    },
    rating: [4.9, 34],
    tint: 'iris',
    cover: ['🧀', '🥘', '🍮'],
    menu: {
      Starters: [
        ['🧅', 'Soupe à l’oignon', 850, 'Onion soup under melted gruyère'],
        ['🐌', 'Escargots', 1200, 'Six, in parsley butter'],
        ['🦪', 'Huîtres gratinées', 1500, 'Six baked oysters'],
        ['🥗', 'Salade niçoise', 1100, 'With seared local tuna'],
      ],
      Mains: [
        ['🥩', 'Steak frites', 2400, 'Santo eye fillet with béarnaise', COOKING],
        ['🥘', 'Bouillabaisse', 2300, 'Reef fish and prawns in saffron broth'],
        ['🍗', 'Poulet à la vanille', 1900, 'Chicken in vanilla cream'],
        ['🍆', 'Ratatouille', 1400, 'Market vegetables with thyme'],
      ],
      Desserts: [
        ['🍮', 'Crème caramel', 700, 'With Malo vanilla'],
        ['🍫', 'Mousse au chocolat', 750, 'Made with 70% Epi cocoa'],
        ['🍨', 'Sorbet coco', 550, 'Two scoops, churned here'],
        ['🧀', 'Assiette de fromages', 1300, 'Three cheeses with baguette'],
      ],
    },
  },
];

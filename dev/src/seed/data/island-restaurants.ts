import { createOpeningHours, createOptionalGroup, createRequiredGroup } from './builders.ts';
import { LOCATIONS } from './locations.ts';
import type { RestaurantSeed } from './types.ts';

const SIDE = createRequiredGroup('Side', { Rice: 0, Kumala: 0, 'Manioc chips': 150 });
const EXTRAS = createOptionalGroup('Extras', 2, {
  'Extra chilli': 50,
  'Fried egg': 100,
  Avocado: 100,
});
const FILLING = createRequiredGroup('Filling', { Beef: 0, Chicken: 0, Pork: 50 });
const TOPPINGS = createOptionalGroup('Toppings', 3, { Cheese: 100, Bacon: 150, Pineapple: 50 });

export const ISLAND_RESTAURANTS: RestaurantSeed[] = [
  {
    profile: {
      name: 'Solwota Kitchen',
      description: 'The morning’s catch, cooked in fresh coconut cream by the harbour.',
      cuisines: ['Island', 'Seafood'],
      preparationMinutes: 20,
      ...LOCATIONS.waterfront,
    },
    rating: [4.8, 86],
    tint: 'amber',
    cover: ['🥥', '🍛', '🍤'],
    menu: {
      Mains: [
        [
          '🍛',
          'Coconut fish curry',
          700,
          'Poulet fish, island cabbage and fresh coconut cream',
          SIDE,
          EXTRAS,
        ],
        ['🐟', 'Grilled poulet fish', 1200, 'Deep-sea snapper with lime and sea salt', SIDE],
        ['🍤', 'Garlic prawns', 1450, 'Teouma prawns in garlic butter', SIDE, EXTRAS],
        ['🦞', 'Half lobster', 2600, 'Grilled over coconut husks', SIDE],
        ['🐙', 'Nawita in coconut', 950, 'Slow-cooked octopus with taro'],
      ],
      Starters: [
        ['🥗', 'Raw fish salad', 650, 'Tuna cured in lime, with coconut and cucumber'],
        ['🦑', 'Salt and pepper squid', 750, 'With chilli and pawpaw sauce'],
        ['🦀', 'Mud crab soup', 600, 'With ginger and spring onion'],
      ],
      Sides: [
        ['🍠', 'Roast kumala', 250, 'Sweet potato from the embers'],
        ['🍚', 'Coconut rice', 200, 'Steamed with a pandanus leaf'],
      ],
      Drinks: [
        ['🥥', 'Green coconut', 200, 'Chilled and opened to order'],
        ['🍋', 'Bush lemon juice', 250, 'Squeezed today, lightly sweetened'],
      ],
    },
  },
  {
    profile: {
      name: 'Mama Leitare’s Laplap',
      description: 'Aelan kakae from the hot stones, wrapped in leaves as at home.',
      cuisines: ['Island'],
      preparationMinutes: 15,
      ...LOCATIONS.freswota,
    },
    rating: [4.7, 64],
    tint: 'green',
    cover: ['🍠', '🫔', '🍌'],
    menu: {
      Mains: [
        ['🥘', 'Laplap manioc', 500, 'Baked on hot stones with coconut cream', FILLING],
        ['🍌', 'Laplap banana', 450, 'Grated green banana with island cabbage'],
        ['🍗', 'Laplap sosor', 800, 'Malekula style, with chicken wings in the middle'],
        ['🍲', 'Santo beef stew', 600, 'Simmered with taro and carrots', SIDE, EXTRAS],
        ['🍠', 'Bunia', 900, 'Chicken, yam and kumala from the earth oven'],
      ],
      Snacks: [
        ['🫔', 'Tuluk', 200, 'A manioc parcel with a savoury filling', FILLING],
        ['🥬', 'Simboro', 300, 'Six cabbage rolls in coconut milk'],
        ['🥣', 'Nalot', 350, 'Pounded breadfruit with coconut cream'],
        ['🥨', 'Gato', 80, 'A twist of sweet fried dough'],
        ['🥜', 'Roasted nangae', 250, 'Island almonds with sea salt'],
      ],
      Drinks: [
        ['🍵', 'Lemon leaf tea', 120, 'Picked in the garden'],
        ['🥭', 'Mango juice', 300, 'Nothing but mango and ice'],
      ],
    },
  },
  {
    profile: {
      name: 'Faea Grill',
      description: 'Santo beef over charcoal, on the road to the airport.',
      cuisines: ['Burgers', 'Grill'],
      preparationMinutes: 20,
      ...LOCATIONS.tagabe,
    },
    rating: [4.4, 41],
    tint: 'plum',
    cover: ['🍟', '🍔', '🍗'],
    menu: {
      Mains: [
        ['🍔', 'Santo beef burger', 950, 'With tomato, beetroot and house sauce', TOPPINGS],
        ['🌶️', 'Yasur burger', 1150, 'Two patties and volcano chilli relish', TOPPINGS],
        ['🥩', 'Rump steak', 1600, '250 g, grass-fed, with pepper sauce', SIDE],
        ['🍖', 'Sticky pork ribs', 1500, 'Glazed with tamarind and honey', SIDE],
        ['🍗', 'Charcoal chicken', 850, 'A quarter, marinated in lime', SIDE],
        ['🌯', 'Chicken wrap', 750, 'With slaw and garlic mayonnaise'],
        ['🌭', 'Hot dog', 500, 'Beef sausage and grilled onions', TOPPINGS],
      ],
      Sides: [
        ['🍟', 'Manioc chips', 350, 'Thick cut and twice fried'],
        ['🌽', 'Grilled corn', 200, 'With chilli butter'],
        ['🧅', 'Onion rings', 350, 'In a crisp batter'],
      ],
      Drinks: [
        ['🥤', 'Vanilla milkshake', 500, 'Made with Malo vanilla'],
        ['🍍', 'Pineapple crush', 400, 'Blended with mint and ice'],
      ],
    },
  },
  {
    profile: {
      name: 'Sanraes Fruit Bar',
      description: 'Bowls and juices from the morning market, until the fruit runs out.',
      cuisines: ['Healthy', 'Café'],
      preparationMinutes: 10,
      openingHours: createOpeningHours('06:00', '15:00'),
      ...LOCATIONS.seafront,
    },
    rating: [4.6, 23],
    tint: 'olive',
    cover: ['🥭', '🍍', '🍉'],
    menu: {
      Breakfast: [
        ['🥣', 'Pawpaw granola bowl', 750, 'With yoghurt, nangae nuts and honey'],
        ['🥑', 'Avocado toast', 700, 'On seed bread, with lime'],
        ['🍍', 'Market fruit plate', 550, 'The five best fruits of the day'],
        ['🥞', 'Banana pancakes', 650, 'With coconut syrup'],
      ],
      Mains: [
        ['🥗', 'Tuna poke bowl', 1100, 'Yellowfin, brown rice and cucumber', EXTRAS],
        ['🥙', 'Garden pita', 750, 'Roast pumpkin, greens and peanut sauce', EXTRAS],
        ['🍠', 'Kumala salad', 650, 'With watercress and ginger dressing'],
      ],
      Drinks: [
        ['🥭', 'Mango smoothie', 500, 'With banana and coconut milk'],
        ['🍉', 'Watermelon juice', 400, 'Pressed to order'],
        ['🥕', 'Carrot and ginger juice', 450, 'With a little turmeric'],
        ['🍊', 'Aniwa orange juice', 450, 'Four oranges in every cup'],
        ['🥒', 'Green cooler', 400, 'Cucumber, mint and lime'],
      ],
    },
  },
];

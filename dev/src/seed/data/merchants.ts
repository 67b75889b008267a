import { createRequiredGroup } from './builders.ts';
import { LOCATIONS } from './locations.ts';
import type { MerchantSeed } from './types.ts';

const SIZE = createRequiredGroup('Size', { S: 0, M: 0, L: 0, XL: 200 });
const SHOE_SIZE = createRequiredGroup('Size', { 'EU 38': 0, 'EU 40': 0, 'EU 42': 0, 'EU 44': 0 });
const COLOR = createRequiredGroup('Colour', { Blue: 0, Red: 0, Green: 0 });
const GRIND = createRequiredGroup('Grind', { 'Whole beans': 0, Plunger: 0, Espresso: 0 });
const STORAGE = createRequiredGroup('Storage', { '64 GB': 0, '128 GB': 3500 });

export const MERCHANTS: MerchantSeed[] = [
  {
    profile: {
      name: 'Island Craft Store',
      shippingFee: 300,
      minShippingDays: 1,
      shippingDays: 2,
      ...LOCATIONS.seafront,
    },
    rating: [4.9, 44],
    tint: 'brown',
    emoji: '🧺',
    products: {
      'Made in Vanuatu': [
        [
          '🧺',
          'Pandanus basket',
          2400,
          18,
          'Woven by hand on Futuna. Strong enough for market day.',
        ],
        ['🍫', 'Malekula chocolate', 850, 60, 'A 100 g bar of 70% single-island cocoa.'],
        ['☕', 'Tanna coffee', 1100, 45, '250 g of arabica, grown in volcanic soil.', GRIND],
        ['🧼', 'Coconut soap', 350, 80, 'Cold-pressed, scented with frangipani.'],
        ['🐚', 'Polished shell', 1500, 12, 'Gathered on Pele and polished by hand.'],
        ['🪘', 'Carved drum', 7800, 2, 'Carved on Ambrym from breadfruit wood, 40 cm tall.'],
        ['🍯', 'Efate honey', 1200, 25, '500 g of raw bush honey.'],
        ['🥥', 'Virgin coconut oil', 900, 40, '500 ml, for cooking, skin and hair.'],
        ['👒', 'Woven sun hat', 1800, 14, 'Pandanus, with a wide brim.'],
        ['🕯️', 'Sandalwood candle', 1300, 22, 'Scented with Erromango oil. Burns for 30 hours.'],
      ],
    },
  },
  {
    profile: {
      name: 'Kaliko Corner',
      shippingFee: 250,
      minShippingDays: 1,
      shippingDays: 2,
      ...LOCATIONS.chinatown,
    },
    rating: [4.6, 29],
    tint: 'teal',
    emoji: '👗',
    products: {
      Clothing: [
        ['👗', 'Island dress', 3200, 3, 'Light cotton, sewn in Port Vila.', SIZE, COLOR],
        ['🩴', 'Savat', 600, 90, 'Rubber flip-flops for every day.', SHOE_SIZE],
        ['👕', 'Cotton T-shirt', 1200, 50, 'Soft and pre-shrunk.', SIZE, COLOR],
        ['🩳', 'Board shorts', 1800, 32, 'Quick-drying, with a zip pocket.', SIZE],
        ['🧢', 'Cap', 900, 27, 'One size, with an adjustable strap.', COLOR],
        ['🕶️', 'Sunglasses', 1500, 16, 'Polarised lenses with UV400 protection.'],
        ['👟', 'Running shoes', 5400, 11, 'Breathable mesh and a cushioned sole.', SHOE_SIZE],
      ],
      Beauty: [
        ['🧴', 'Reef-safe sunscreen', 1650, 35, '200 ml, SPF 50, water resistant.'],
        ['🪮', 'Hair pick', 300, 48, 'Wide teeth for thick, curly hair.'],
        ['🌺', 'Hibiscus hair clip', 250, 70, 'A flower that lasts all year.'],
      ],
    },
  },
  {
    profile: {
      name: 'Freswota Family Store',
      shippingFee: 200,
      shippingDays: 1,
      ...LOCATIONS.freswota,
    },
    rating: [4.5, 61],
    tint: 'green',
    emoji: '🛒',
    products: {
      Groceries: [
        ['🍍', 'Pineapple', 400, 30, 'Sweet and ripe, from North Efate.'],
        ['🍚', 'Rice, 5 kg', 1050, 120, 'Medium-grain white rice.'],
        ['🥚', 'Eggs, one dozen', 650, 40, 'Free range, laid this week.'],
        ['🥫', 'Tinned tomatoes', 180, 200, '400 g, chopped, in juice.'],
        ['🍌', 'Bananas', 250, 36, 'A hand of about ten lady fingers.'],
        ['🍠', 'Kumala, 3 kg', 600, 24, 'Orange sweet potato from Tanna.'],
        ['🍞', 'Sandwich loaf', 220, 28, 'Sliced, baked this morning.'],
        ['🥛', 'Long-life milk', 240, 96, 'One litre, full cream.'],
        ['🍪', 'Chocolate biscuits', 320, 75, 'A 250 g family pack.'],
        ['🥑', 'Avocados', 300, 20, 'Three large ones, ready in a day or two.'],
      ],
    },
  },
  {
    profile: {
      name: 'Southern Cross Tech',
      isOverseas: true,
      shippingFee: 1500,
      minShippingDays: 10,
      shippingDays: 14,
      lat: -27.4698,
      lng: 153.0251,
    },
    rating: [4.4, 38],
    tint: 'iris',
    emoji: '🎧',
    products: {
      Tech: [
        ['🎧', 'Headphones', 5900, 25, 'Wireless, with 40 hours of battery life.'],
        ['📱', 'Smartphone', 18_900, 15, 'Dual SIM, 4G, with a 6.5-inch screen.', STORAGE],
        ['🔋', 'Power bank', 3400, 42, '20,000 mAh: about four phone charges.'],
        ['📻', 'Emergency radio', 4200, 19, 'Solar and hand-crank power for cyclone season.'],
        ['💻', 'Laptop', 64_000, 4, '14 inches, 8 GB of memory and a 256 GB drive.'],
        ['⌚', 'Sports watch', 7500, 13, 'Waterproof to 50 metres.'],
        ['📷', 'Waterproof camera', 24_500, 0, '16 megapixels, down to 15 metres.'],
        ['🔌', 'Fast charger', 1900, 55, '30 W USB-C, with a plug that fits in Vanuatu.'],
        ['🖱️', 'Wireless mouse', 1600, 31, 'Runs for a year on one battery.'],
        ['🎮', 'Game controller', 4800, 17, 'Bluetooth, for phones and laptops.'],
      ],
    },
  },
  {
    profile: {
      name: 'Kauri Home and Outdoors',
      isOverseas: true,
      shippingFee: 1200,
      minShippingDays: 7,
      shippingDays: 12,
      lat: -36.8509,
      lng: 174.7645,
    },
    rating: [4.7, 21],
    tint: 'olive',
    emoji: '⛺',
    products: {
      Kids: [
        ['🎒', 'School backpack', 2900, 26, '20 litres, with a rain cover.', COLOR],
        ['⚽', 'Football', 2200, 34, 'Size 5, stitched for hard ground.'],
        ['🧸', 'Teddy bear', 1900, 15, '35 cm tall and machine washable.'],
      ],
      Outdoors: [
        ['🤿', 'Snorkel set', 4500, 21, 'A tempered glass mask and a dry-top snorkel.'],
        ['🎣', 'Fishing rod', 6200, 12, '2.4 metres, with reel and line.'],
        ['⛺', 'Two-person tent', 11_500, 5, 'With a mosquito net and taped seams.'],
      ],
      Home: [
        ['🔦', 'Rechargeable torch', 1700, 44, 'Twelve hours of light on one charge.'],
        ['🍳', 'Frying pan', 3100, 18, '28 cm cast iron, for gas or an open fire.'],
        ['☂️', 'Storm umbrella', 1600, 29, 'A vented canopy that holds in strong wind.'],
        ['🫖', 'Teapot', 2300, 14, 'Glazed stoneware for six cups.'],
      ],
    },
  },
];

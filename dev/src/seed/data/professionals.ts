import { createOpeningHours } from './builders.ts';
import { LOCATIONS } from './locations.ts';
import type { ProfessionalSeed } from './types.ts';

const MONDAY_TO_SATURDAY = createOpeningHours('08:00', '17:00', [1, 2, 3, 4, 5, 6]);
const WEEKDAYS = createOpeningHours('07:30', '16:30', [1, 2, 3, 4, 5]);

function createHourlyPrice(price: number, estimatedHours: number) {
  return { priceType: 'hourly', price, estimatedHours, slotMinutes: 60 } as const;
}

function createFixedPrice(price: number, slotMinutes: number) {
  return { priceType: 'fixed', price, slotMinutes } as const;
}

export const PROFESSIONALS: ProfessionalSeed[] = [
  {
    profile: { name: 'Klin Haos', openingHours: MONDAY_TO_SATURDAY, ...LOCATIONS.seaside },
    rating: [4.9, 57],
    tint: 'teal',
    emoji: '🧹',
    category: 'Cleaning',
    offers: [
      {
        emoji: '🧹',
        name: 'House cleaning',
        ...createHourlyPrice(900, 2),
        description: 'A thorough clean of your home. Two hours suit a two-bedroom house.',
        inclusions: ['Floors swept and mopped', 'Kitchen and bathroom', 'All cleaning products'],
      },
      {
        emoji: '🧺',
        name: 'Laundry and ironing',
        ...createHourlyPrice(700, 3),
        description: 'We wash, hang, iron and fold at your home.',
        inclusions: ['Hand or machine wash', 'Ironing and folding', 'Washing powder'],
      },
    ],
  },
  {
    profile: { name: 'Wota Works', ...LOCATIONS.tebakor },
    rating: [4.7, 33],
    tint: 'blue',
    emoji: '🔧',
    category: 'Plumbing',
    offers: [
      {
        emoji: '🔧',
        name: 'Leaking tap repair',
        ...createFixedPrice(3500, 60),
        description: 'One dripping tap or shower mixer, fixed in a single visit.',
        inclusions: ['Call-out and labour', 'New washers and seals', '30-day guarantee'],
      },
      {
        emoji: '🪠',
        name: 'Blocked drain',
        ...createFixedPrice(4500, 90),
        description: 'We clear a sink, shower or toilet and check that it runs freely.',
        inclusions: ['Call-out and labour', 'Up to 10 metres of pipe', 'Clean-up afterwards'],
      },
    ],
  },
  {
    profile: { name: 'Laet Electrical', openingHours: WEEKDAYS, ...LOCATIONS.stadium },
    rating: [4.8, 28],
    tint: 'olive',
    emoji: '💡',
    category: 'Electrical',
    offers: [
      {
        emoji: '⚡',
        name: 'Electrical repairs',
        ...createHourlyPrice(2500, 1),
        description: 'A licensed electrician for dead sockets, tripping switches and old wiring.',
        inclusions: ['Fault finding', 'Fuses and small parts', 'Safety test'],
      },
      {
        emoji: '💡',
        name: 'Light or fan fitting',
        ...createFixedPrice(3000, 60),
        description: 'We fit one light or ceiling fan that you have bought.',
        inclusions: ['Old fitting removed', 'Mounting and wiring', 'Safety test'],
      },
    ],
  },
  {
    profile: { name: 'Grin Garen', openingHours: MONDAY_TO_SATURDAY, ...LOCATIONS.freswota },
    rating: [4.6, 40],
    tint: 'green',
    emoji: '🌱',
    category: 'Gardening',
    offers: [
      {
        emoji: '🌱',
        name: 'Lawn and garden care',
        ...createHourlyPrice(800, 3),
        description: 'Grass cut, beds weeded and hedges trimmed.',
        inclusions: ['Brush cutter and fuel', 'Weeding and edging', 'Green waste taken away'],
      },
      {
        emoji: '🌴',
        name: 'Tree trimming',
        ...createFixedPrice(5000, 120),
        description: 'Branches and coconuts brought down safely before cyclone season.',
        inclusions: ['Up to three trees', 'Ropes and chainsaw', 'Branches taken away'],
      },
    ],
  },
  {
    profile: { name: 'Kolkol Air', openingHours: WEEKDAYS, ...LOCATIONS.nambatu },
    rating: [4.8, 19],
    tint: 'iris',
    emoji: '❄️',
    category: 'Air conditioning',
    offers: [
      {
        emoji: '❄️',
        name: 'Air conditioner service',
        ...createFixedPrice(5500, 90),
        description: 'One split unit cleaned and checked, so that it cools on less power.',
        inclusions: ['Filters and coils washed', 'Gas pressure check', 'Drain cleared'],
      },
      {
        emoji: '🧊',
        name: 'Fridge or freezer repair',
        ...createHourlyPrice(2800, 1.5),
        description: 'For a fridge that is warm, noisy or icing up.',
        inclusions: ['Fault finding', 'Seals and small parts', '30-day guarantee'],
      },
    ],
  },
  {
    profile: { name: 'Joe Fiksim', ...LOCATIONS.anabrou },
    rating: [4.5, 24],
    tint: 'plum',
    emoji: '🧰',
    category: 'Repairs',
    offers: [
      {
        emoji: '🔨',
        name: 'Small home repairs',
        ...createHourlyPrice(1200, 2),
        description: 'Doors, shelves, fly screens, shutters and flat-pack furniture.',
        inclusions: ['All tools', 'Nails, screws and glue', 'Clean-up afterwards'],
      },
      {
        emoji: '🖌️',
        name: 'Paint one room',
        ...createFixedPrice(9000, 240),
        description: 'The walls of a room up to 16 m², in the paint that you supply.',
        inclusions: ['Holes filled and sanded', 'Two coats', 'Brushes and drop sheets'],
      },
    ],
  },
];

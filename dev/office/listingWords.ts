import type { PropertyType } from '@domain/records/property';

export const STREETS = [
  'Alder Road',
  'Beaufort Terrace',
  'Chandlers Row',
  'Elmgrove Avenue',
  'Kiln Lane',
  'Limetree Walk',
  'Orchard Street',
  'Ropemakers Hill',
  'Windmill Crescent',
];

export const PROJECTS = [
  {
    name: 'Anchor Wharf',
    area: 'Harbourside',
    description:
      'Waterside flats around a planted courtyard, with a concierge, a roof terrace and secure cycle parking.',
  },
  {
    name: 'The Printworks',
    area: 'Bedminster',
    description:
      'A Victorian print factory turned into lofts, with its brickwork and tall windows kept.',
  },
  {
    name: 'Linden Gardens',
    area: 'Redland',
    description: 'Low-energy flats among mature lime trees. Every home has a balcony or a terrace.',
  },
] as const;

interface Kind {
  titles: string[];
  descriptions: string[];
  rooms?: [least: number, most: number];
  /** For each room, or in all where there are none. */
  squareMetres: number;
}

export const KINDS: Record<Exclude<PropertyType, 'other'>, Kind> = {
  flat: {
    titles: [
      'Garden flat with its own entrance',
      'Top-floor flat with city views',
      'Hall-floor flat in a period terrace',
      'Bright corner flat with a balcony',
      'Maisonette near the park',
    ],
    descriptions: [
      'Light on two sides, with an open kitchen and living room. Long lease and a low service charge.',
      'High ceilings, oak floors and a new bathroom. Shops and cafés are at the end of the road.',
      'Quiet and well kept, with built-in storage and an allocated parking space.',
    ],
    rooms: [1, 3],
    squareMetres: 26,
  },
  house: {
    titles: [
      'Painted Victorian terrace',
      'Family house with a south-facing garden',
      'Georgian townhouse',
      'Detached house with a garage',
      'End of terrace with a loft room',
      'Cottage on a quiet lane',
      'Renovated semi near the schools',
      'Corner house with a studio',
      'Double-fronted villa',
      'Mews house with parking',
      'Hillside house with long views',
    ],
    descriptions: [
      'The kitchen opens onto a sunny garden. Rewired and reroofed three years ago.',
      'Original fireplaces and sash windows, with room to extend. A short walk from two primary schools.',
      'Well loved for twenty years and ready to move into, with a workshop at the end of the garden.',
    ],
    rooms: [2, 5],
    squareMetres: 30,
  },
  commercial: {
    titles: [
      'Corner shop with a store room',
      'Café premises on the high street',
      'Studio with a shop front',
    ],
    descriptions: ['A wide frontage on a busy parade, with rear access for deliveries.'],
    squareMetres: 70,
  },
  land: {
    titles: ['Building plot with planning consent', 'Former orchard with road access'],
    descriptions: [
      'A level plot with services at the boundary and consent for one detached house.',
    ],
    squareMetres: 620,
  },
};

import type { Coordinates } from '@wantaem/domain';

/** Each is beside a road on the sample map and on the real one. */
export const LOCATIONS = {
  seafront: { lat: -17.7386, lng: 168.3133 },
  postOffice: { lat: -17.7375, lng: 168.3139 },
  chinatown: { lat: -17.7379, lng: 168.3152 },
  waterfront: { lat: -17.7452, lng: 168.3137 },
  parliament: { lat: -17.7438, lng: 168.3155 },
  seaside: { lat: -17.7431, lng: 168.3196 },
  nambatu: { lat: -17.7507, lng: 168.3154 },
  nambatuEast: { lat: -17.7492, lng: 168.3171 },
  nambatri: { lat: -17.7591, lng: 168.313 },
  tassiriki: { lat: -17.7375, lng: 168.3248 },
  korman: { lat: -17.7342, lng: 168.331 },
  melcoffee: { lat: -17.7282, lng: 168.3116 },
  stadium: { lat: -17.7309, lng: 168.3158 },
  freswota: { lat: -17.7249, lng: 168.3221 },
  anabrou: { lat: -17.7226, lng: 168.3157 },
  tebakor: { lat: -17.7199, lng: 168.3107 },
  tagabe: { lat: -17.7061, lng: 168.3087 },
  airport: { lat: -17.7018, lng: 168.3196 },
  luganville: { lat: -15.5132, lng: 167.1767 },
  luganvilleWharf: { lat: -15.5133, lng: 167.1913 },
  lenakel: { lat: -19.5298, lng: 169.2747 },
} satisfies Record<string, Coordinates>;

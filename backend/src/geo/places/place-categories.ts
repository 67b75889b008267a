interface CategoryDefinition {
  /** How widely such a place is known, from 1 to 10. Ranking divides distances by it. */
  prominence: number;
  /** What people call it in English, Bislama, French and Chinese. */
  keywords: string;
  /** How far such a place extends. Its name within this distance denotes the same place. */
  radiusKm?: number;
}

const DEFAULT_RADIUS_KM = 0.3;

const DEFINITIONS = {
  town: { prominence: 10, keywords: 'town taon ville 市区', radiusKm: 5 },
  village: { prominence: 3, keywords: 'village vilij vilej 村庄', radiusKm: 1.5 },
  hamlet: { prominence: 2, keywords: 'village vilij vilej 村庄', radiusKm: 0.8 },
  street: { prominence: 1, keywords: 'street road rod rue 街道', radiusKm: 3 },
  airport: { prominence: 10, keywords: 'airport terminal eapot epot aéroport 机场', radiusKm: 2 },
  wharf: { prominence: 2, keywords: 'wharf ferry waf quai 码头' },
  market: { prominence: 4, keywords: 'market maket marché 市场' },
  supermarket: { prominence: 2, keywords: 'supermarket store supamaket stoa supermarché 超市' },
  store: { prominence: 1, keywords: 'store shop stoa magasin 商店' },
  hospital: { prominence: 4, keywords: 'hospital hospitel hôpital 医院' },
  clinic: { prominence: 1, keywords: 'clinic doctor klinik dokta clinique médecin 诊所' },
  pharmacy: { prominence: 1, keywords: 'pharmacy chemist famasi pharmacie 药店' },
  hotel: { prominence: 2, keywords: 'hotel resort risot 酒店' },
  restaurant: { prominence: 1, keywords: 'restaurant restoran restoron 餐厅' },
  cafe: { prominence: 1, keywords: 'cafe coffee kofi 咖啡馆' },
  bar: { prominence: 1, keywords: 'bar pub 酒吧' },
  bank: { prominence: 1, keywords: 'bank atm bang banque 银行' },
  school: { prominence: 2, keywords: 'school skul école 学校' },
  university: { prominence: 4, keywords: 'university yunivesiti université 大学' },
  church: { prominence: 2, keywords: 'church jos jioj église 教堂' },
  police: { prominence: 2, keywords: 'police station polis 警察局' },
  post: { prominence: 3, keywords: 'post office ofis poste 邮局' },
  fuel: { prominence: 1, keywords: 'fuel petrol station bensin essence 加油站' },
  beach: { prominence: 2, keywords: 'beach sanbij plage 海滩' },
  park: { prominence: 2, keywords: 'park pak parc 公园' },
  museum: { prominence: 3, keywords: 'museum miusium musée 博物馆' },
  stadium: { prominence: 3, keywords: 'stadium stediom stade 体育场' },
  landmark: { prominence: 2, keywords: '' },
  other: { prominence: 1, keywords: '' },
} satisfies Record<string, CategoryDefinition>;

export type PlaceCategory = keyof typeof DEFINITIONS;

interface Categorized {
  category: PlaceCategory;
}

export function getProminence({ category }: Categorized): number {
  return DEFINITIONS[category].prominence;
}

export function getKeywords({ category }: Categorized): string {
  return DEFINITIONS[category].keywords;
}

export function getRadiusKm({ category }: Categorized): number {
  const definition: CategoryDefinition = DEFINITIONS[category];
  return definition.radiusKm ?? DEFAULT_RADIUS_KM;
}

export function isSettlement({ category }: Categorized): boolean {
  return category === 'town' || category === 'village' || category === 'hamlet';
}

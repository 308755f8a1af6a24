export const DHIKR_IDS = [
  'subhanallah',
  'alhamdulillah',
  'allahu-akbar',
  'la-ilaha-illallah',
  'astaghfirullah',
  'salawat',
] as const;

export type DhikrId = (typeof DHIKR_IDS)[number];

export interface Dhikr {
  arabic: string;
  transliteration: string;
  german: string;
}

export const DHIKR_BY_ID: Record<DhikrId, Dhikr> = {
  subhanallah: {
    arabic: 'سُبْحَانَ اللَّهِ',
    transliteration: 'Subhanallah',
    german: 'Gepriesen ist Allah',
  },
  alhamdulillah: {
    arabic: 'الْحَمْدُ لِلَّهِ',
    transliteration: 'Alhamdulillah',
    german: 'Alles Lob gebührt Allah',
  },
  'allahu-akbar': {
    arabic: 'اللَّهُ أَكْبَرُ',
    transliteration: 'Allahu akbar',
    german: 'Allah ist am größten',
  },
  'la-ilaha-illallah': {
    arabic: 'لَا إِلَٰهَ إِلَّا اللَّهُ',
    transliteration: 'La ilaha illallah',
    german: 'Es gibt keinen Gott außer Allah',
  },
  astaghfirullah: {
    arabic: 'أَسْتَغْفِرُ اللَّهَ',
    transliteration: 'Astaghfirullah',
    german: 'Ich bitte Allah um Vergebung',
  },
  salawat: {
    arabic: 'اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ',
    transliteration: 'Allahumma salli ala Muhammad',
    german: 'O Allah, schenke Muhammad Deine Gnade',
  },
};

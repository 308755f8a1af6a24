export const today = {
  today: {
    verse: { label: 'Vers des Tages', datedLabel: 'Vers vom {{date}}' },
    explanationTitle: 'Was der Vers meint',
    finishDay: 'Tag abschließen',
    completed: 'Tag abgeschlossen',
    readDuaAgain: 'Bittgebet noch einmal lesen',
    closing: {
      title: 'Ein Bittgebet für heute',
      subtitle: 'Nimm dir einen ruhigen Moment.',
      amin: 'Amin',
    },
    hadith: {
      label: 'Hadith des Tages',
      datedLabel: 'Hadith vom {{date}}',
      narrator: 'Überliefert von {{narrator}}',
      source: '{{collection}} {{number}} · {{grading}}',
      excerptSource: '{{collection}} {{number}} (Auszug) · {{grading}}',
      collections: {
        bukhari: 'Sahih al-Buchari',
        muslim: 'Sahih Muslim',
        abudawud: 'Sunan Abi Dawud',
        tirmidhi: 'Sunan at-Tirmidhi',
      },
      gradings: { sahih: 'authentisch (sahih)', hasan: 'gut (hasan)' },
    },
  },
} as const;

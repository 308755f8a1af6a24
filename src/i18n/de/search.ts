export const search = {
  search: {
    label: 'Im Koran suchen',
    placeholder: 'Wort, Thema oder 2:255',
    matchTypes: {
      reference: 'Stelle',
      keyword: 'Stichwort',
      transliteration: 'Umschrift',
      arabic: 'Arabisch',
      root: 'Wurzel',
      meaning: 'Bedeutung',
      situation: 'Zuspruch',
    },
    groups: {
      direct: 'Direkt gefunden',
      situation: 'Verse für deine Lage',
      text: 'Im Text gefunden',
      meaning: 'Passt zum Thema',
    },
    surahResult: 'Sure {{number}}: {{surahName}} ({{nameGerman}})',
    otherTranslation: 'Übersetzung: {{name}}',
    pending: 'Suche nach Bedeutung …',
    noResults: 'Nichts gefunden',
    noResultsMessage:
      'Versuche es mit einer Stelle wie „2:255“ oder mit Umschrift wie „bismillah“.',
    tooShort: 'Gib mindestens {{limit}} Zeichen ein.',
    tooLong: 'Deine Suche ist zu lang. Kürze sie auf {{limit}} Zeichen.',
    noRulings:
      'Versweise gibt keine religiösen Urteile. Einzelne Verse beantworten eine solche Frage nicht. Wende dich an Gelehrte, denen du vertraust.',
    history: {
      title: 'Zuletzt gesucht',
      clear: 'Löschen',
      clearLabel: 'Suchverlauf löschen',
      cleared: 'Suchverlauf gelöscht',
    },
    showAll: 'Alle zeigen',
    examplesTitle: 'So kannst du suchen',
    examples: [
      { query: 'Sure 18, Vers 10', type: 'reference' },
      { query: 'Barmherzigkeit', type: 'keyword' },
      { query: 'elhamdülillah', type: 'transliteration' },
      { query: 's-b-r', type: 'root' },
    ],
  },
  crisis: {
    title: 'Hilfe in einer Krise',
    heading: 'Du bist damit nicht allein',
    message:
      'Bitte sprich jetzt mit jemandem. Diese Menschen hören dir zu, auch anonym. Bei akuter Gefahr wähle die 112.',
    call: '{{name}} anrufen, {{region}}, {{number}}',
    hotlines: [
      { name: 'TelefonSeelsorge', region: 'Deutschland', number: '0800 111 0 111' },
      { name: 'Muslimisches SeelsorgeTelefon', region: 'Deutschland', number: '030 443 509 821' },
      { name: 'Telefonseelsorge', region: 'Österreich', number: '142' },
      { name: 'Die Dargebotene Hand', region: 'Schweiz', number: '143' },
      { name: 'Notruf', region: 'Bei akuter Gefahr', number: '112' },
    ],
    verses: 'Worte des Trostes',
  },
} as const;

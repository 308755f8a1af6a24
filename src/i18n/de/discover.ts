export const discover = {
  discover: {
    subtitle: 'Kleine Einheiten, jede Woche neu',
    filterLabel: 'Art des Themas',
    filters: { all: 'Alle', language: 'Sprache', root: 'Wurzeln', connection: 'Verbindungen' },
    categoryLabels: { language: 'Sprache', root: 'Wurzel', connection: 'Verbindung' },
    new: 'Neu',
    completed: 'Gelesen',
    cardCount: '{{cardCount}} Karten',
    offline: 'Offline. Du siehst gespeicherte Themen.',
    emptyTitle: 'Keine Themen',
    emptyMessage:
      'Themen erscheinen in der Woche ihrer Veröffentlichung. Prüfe, ob das Datum deines Geräts stimmt.',
  },
  topic: {
    position: 'Karte {{position}} von {{cardCount}}',
    cardTypes: {
      text: 'Hintergrund',
      word: 'Im Wortlaut',
      root: 'Wurzel',
      verseLink: 'Zum Nachlesen',
      quiz: 'Kurze Frage',
    },
    openRoot: 'Alle Stellen',
    correct: 'Genau.',
    incorrect: 'Nicht ganz.',
    yourAnswer: 'Deine Wahl',
    sources: 'Quellen dieses Themas: {{sourceNames}}',
    save: 'In Sammlung speichern',
    saved: 'In deiner Sammlung',
    notFound: 'Thema nicht verfügbar',
    notFoundMessage: 'Dieses Thema wurde entfernt oder ist noch nicht auf deinem Gerät.',
  },
} as const;

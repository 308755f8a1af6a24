export const settings = {
  settings: {
    title: 'Einstellungen',
    reading: 'Lesen',
    appearance: 'Darstellung',
    appearances: { system: 'Wie das Gerät', light: 'Hell', dark: 'Dunkel' },
    prayer: 'Gebet',
    data: 'Deine Daten',
    backupHint: 'Sammlung exportieren oder einlesen',
    semanticSearch: 'Suche nach Bedeutung',
    semanticSearchHint: 'Sendet nur deine Suchworte',
    analytics: 'Nutzungsstatistik',
    analyticsHint: 'Sendet Ereignisse mit einer Zufallskennung',
    about: 'Über Versweise',
    version: 'Versweise {{version}}',
  },
} as const;

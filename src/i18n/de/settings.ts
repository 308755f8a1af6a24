export const settings = {
  settings: {
    title: 'Einstellungen',
    reading: 'Lesen',
    appearance: 'Darstellung',
    appearances: { system: 'Wie das Gerät', light: 'Hell', dark: 'Dunkel' },
    data: 'Deine Daten',
    backupHint: 'Sammlung exportieren oder einlesen',
    about: 'Über Versweise',
    version: 'Versweise {{version}}',
  },
} as const;

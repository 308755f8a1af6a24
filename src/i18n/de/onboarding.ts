export const onboarding = {
  onboarding: {
    step: 'Schritt {{step}} von {{stepCount}}',
    purpose: {
      label: 'Versweise',
      title: 'Den Koran verstehen, Vers\u00A0für\u00A0Vers',
      message: 'Jeden Tag ein Vers, verständlich erklärt. Ohne Konto und ohne Druck.',
    },
    disclaimer: {
      label: 'Gut zu wissen',
      title: 'Eine Lernhilfe, kein\u00A0Gelehrter',
      message:
        'Versweise gibt keine religiösen Urteile. Die Erklärungen hat eine KI nach klassischen Kommentaren geschrieben. Frag bei konkreten Anliegen Gelehrte, denen du vertraust.',
    },
    location: {
      label: 'Wenn du magst',
      title: 'Gebetszeiten für deinen\u00A0Ort',
      message:
        'Mit deinem Standort berechnet Versweise Gebetszeiten und Qibla. Er bleibt auf deinem Gerät.',
      skip: 'Ohne Standort weiter',
      failed: 'Dein Standort ist nicht verfügbar. Du kannst später eine Stadt wählen.',
    },
  },
} as const;

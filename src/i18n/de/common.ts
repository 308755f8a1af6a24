export const common = {
  common: {
    back: 'Zurück',
    apply: 'Übernehmen',
    openSystemSettings: 'Geräteeinstellungen öffnen',
    cancel: 'Abbrechen',
    close: 'Schließen',
    continue: 'Weiter',
    done: 'Fertig',
    save: 'Speichern',
    retry: 'Erneut versuchen',
    understood: 'Verstanden',
    undo: 'Rückgängig',
    copy: 'Kopieren',
    copied: 'Kopiert',
    copyFailed: 'Das Kopieren hat nicht geklappt.',
    share: 'Teilen',
    shareFailed: 'Das Teilen hat nicht geklappt.',
    openFailed: 'Dein Gerät kann das nicht öffnen.',
    clearInput: 'Eingabe löschen',
    decrease: '{{label}}: weniger',
    increase: '{{label}}: mehr',
    basedOn: 'Nach {{sourceName}}',
    disclaimerLink: 'Lernhilfe, kein religiöses Urteil',
    disclaimerShortLink: 'Hinweis',
    hijriMonths: [
      'Muharram',
      'Safar',
      'Rabi al-Awwal',
      'Rabi ath-Thani',
      'Dschumada al-Ula',
      'Dschumada al-Achira',
      'Radschab',
      'Schaban',
      'Ramadan',
      'Schawwal',
      'Dhul-Qada',
      'Dhul-Hiddscha',
    ],
  },
  tabs: { Today: 'Heute', Discover: 'Entdecken', Quran: 'Koran', Duas: 'Duas', Tools: 'Alltag' },
  notFound: {
    title: 'Seite nicht gefunden',
    message: 'Dieser Link führt zu keiner Seite in Versweise. Vielleicht ist er unvollständig.',
    openToday: 'Zum Vers des Tages',
  },
  crash: {
    title: 'Etwas ist schiefgegangen',
    message:
      'Diese Seite ließ sich nicht anzeigen. Deine Sammlung und deine Einstellungen bleiben erhalten.',
  },
  storage: {
    affected: 'Betroffen: {{names}}',
    // By the second segment of the storage key.
    names: {
      collection: 'Sammlung',
      reading: 'Lesestelle',
      dayCompletions: 'abgeschlossene Tage',
      topicProgress: 'Fortschritt in den Themen',
      tasbih: 'Tasbih',
      searchHistory: 'Suchverlauf',
      settings: 'Einstellungen',
      prayerSettings: 'Ort und Erinnerungen',
      entitlement: 'Premium-Status',
      topicCache: 'geladene Themen',
    },
    readFailed: {
      title: 'Daten nicht geladen',
      message:
        'Ein Teil deiner Daten ließ sich nicht lesen. Er bleibt erhalten, aber Änderungen daran werden gerade nicht gespeichert.',
    },
    corrupt: {
      title: 'Daten beschädigt',
      message:
        'Ein Teil deiner Daten ist nicht mehr lesbar. Versweise bewahrt ihn auf und beginnt dort neu. Eine Sicherung kannst du in den Einstellungen einlesen.',
    },
    newerVersion: {
      title: 'Bitte aktualisiere Versweise',
      message:
        'Ein Teil deiner Daten stammt aus einer neueren Version. Er bleibt erhalten, aber Änderungen daran werden bis zum Update nicht gespeichert.',
    },
    writeFailed: {
      title: 'Nicht gespeichert',
      message:
        'Die letzte Änderung ließ sich nicht speichern. Vielleicht ist der Speicher voll. Schaffe Platz und versuche es erneut.',
    },
  },
} as const;

export const prayer = {
  prayer: {
    title: 'Gebetszeiten',
    setUp: 'Gebetszeiten einrichten',
    nextIn: 'Nächstes Gebet · {{locationName}}',
    timesIn: 'Gebetszeiten · {{locationName}}',
    timesTomorrowIn: 'Gebetszeiten morgen · {{locationName}}',
    tomorrow: '{{prayerName}} · morgen',
    spokenTime: '{{timeName}} {{time}}',
    spokenNextTime: '{{timeName}} {{time}}, nächstes Gebet',
    names: {
      fajr: 'Fadschr',
      sunrise: 'Sonnenaufgang',
      dhuhr: 'Dhuhr',
      asr: 'Asr',
      maghrib: 'Maghrib',
      isha: 'Ischa',
    },
    fastingLabels: { fajr: 'Imsak', maghrib: 'Iftar' },
    countdown: {
      minutes: 'in {{minutes}} Min.',
      hours: 'in {{hours}} Std.',
      hoursAndMinutes: 'in {{hours}} Std. {{minutes}} Min.',
    },
    methods: {
      DiyanetGermany: 'Diyanet (Deutschland)',
      MWL: 'Islamische Weltliga',
      Turkey: 'Türkei',
      Egypt: 'Ägypten',
      Makkah: 'Mekka (Umm al-Qura)',
      Karachi: 'Karatschi',
      ISNA: 'Nordamerika (ISNA)',
    },
    previousDay: 'Vorheriger Tag',
    nextDay: 'Nächster Tag',
    backToToday: 'Zurück zu heute',
    adjust: 'Zeiten anpassen',
    compareWithMosque:
      'Vergleiche die Zeiten mit denen deiner Moschee und wähle die passende Methode.',
    localTime: 'Alle Zeiten sind Ortszeit in {{locationName}}.',
    methodReplaced:
      '„Diyanet (Deutschland)“ gilt nur in Deutschland, Österreich und der Schweiz. Hier gilt die Methode „Türkei“.',
    estimated: 'Die Sonne geht hier zeitweise kaum auf oder unter. Die Zeiten sind geschätzt.',
    month: {
      title: 'Monatsübersicht',
      previous: 'Vorheriger Monat',
      next: 'Nächster Monat',
      spokenToday: 'Heute, {{date}}',
      columns: {
        fajr: 'Fad.',
        sunrise: 'Aufg.',
        dhuhr: 'Dhuhr',
        asr: 'Asr',
        maghrib: 'Magh.',
        isha: 'Ischa',
      },
      ramadan:
        'Die Tage des Ramadan sind golden hinterlegt. Fadschr ist dann Imsak, Maghrib ist Iftar.',
    },
  },
  calculation: {
    title: 'Berechnung',
    method: 'Methode',
    methodQuestion: 'Welche Zeiten nutzt deine Moschee?',
    methodHint: 'Vergleiche mit ihrem Kalender für heute.',
    todayIn: '{{locationName}}, heute',
    diyanetDescription: 'Näherung, nur mit deutschen Kalendern verglichen',
    asr: 'Beginn von Asr',
    madhabs: {
      shafi: {
        label: 'Standard',
        description: 'Schafiitisch, malikitisch und hanbalitisch; auch im Kalender der Diyanet',
      },
      hanafi: { label: 'Hanafitisch', description: 'Später, bei doppelter Schattenlänge' },
    },
    offset: {
      section: 'Zeiten verschieben',
      value: '{{minutes}} Min.',
      title: '{{prayerName}} verschieben',
      label: 'Minuten',
      hint: '5 ist fünf Minuten später, −5 ist fünf Minuten früher.',
      invalid: 'Gib eine ganze Zahl von −{{limit}} bis {{limit}} ein.',
    },
    hijri: {
      section: 'Islamisches Datum',
      label: 'Tage verschieben',
      hint: 'Das Datum folgt dem Kalender Umm al-Qura. Je nach Mondsichtung kann deine Gemeinde davon abweichen.',
    },
  },
  location: {
    title: 'Ort',
    none: 'Nicht gewählt',
    unnamed: 'Aktueller Standort',
    change: '{{locationName}}, Ort ändern',
    invitation: 'Wähle deinen Ort, um die Zeiten zu sehen.',
    requiredTitle: 'In welcher Stadt bist du?',
    requiredMessage: 'Gebetszeiten und Qibla hängen von deinem Ort ab. Er bleibt auf deinem Gerät.',
    chooseCity: 'Stadt wählen',
    useGps: 'Standort verwenden',
    search: 'Stadt suchen',
    searchTitle: 'Oder tippe deinen Ort ein',
    searchMessage:
      'Die Suche kennt Orte in Deutschland, Österreich und der Schweiz sowie Großstädte weltweit. Sie funktioniert ohne Internet.',
    notFoundTitle: 'Kein Ort gefunden',
    notFoundMessage:
      'Prüfe die Schreibweise oder suche die nächste größere Stadt. Postleitzahlen kennt die Suche nicht.',
    failures: {
      denied: 'Du hast den Standort nicht freigegeben. Du kannst stattdessen eine Stadt wählen.',
      permanentlyDenied:
        'Versweise darf deinen Standort nicht verwenden. Erlaube es in den Einstellungen deines Geräts oder wähle eine Stadt.',
      servicesOff:
        'Die Ortung deines Geräts ist ausgeschaltet. Schalte sie ein oder wähle eine Stadt.',
      timeout:
        'Dein Standort ließ sich nicht bestimmen. Versuche es noch einmal oder wähle eine Stadt.',
    },
  },
} as const;

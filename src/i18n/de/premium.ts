export const premium = {
  premium: {
    name: 'Versweise Premium',
    section: 'Premium',
    locked: 'Nur mit Premium',
    summary: 'Alle Themen und Duas',
    headline: 'Geh jede Woche\nein Stück tiefer',
    benefits: {
      topics: { title: 'Alle Themen', text: 'Wurzeln, Sprache und Verbindungen' },
      duas: { title: 'Alle Duas', text: 'Auch die Bittgebete für besondere Anlässe' },
    },
    freeFeatures: 'Koran, Erklärungen, Gebetszeiten und Qibla bleiben kostenlos.',
    plansLabel: 'Abo',
    loadingPlans: 'Angebote werden geladen …',
    plansUnavailable: 'Die Angebote sind gerade nicht verfügbar. Bitte versuche es noch einmal.',
    monthlyPrice: '{{price}} pro Monat',
    periods: {
      year: {
        name: 'Jährlich',
        subscribe: 'Jährlich abonnieren',
        renewal:
          'Verlängert sich automatisch für {{price}} pro Jahr. Im Store zum Ende der Laufzeit kündbar.',
      },
      month: {
        name: 'Monatlich',
        subscribe: 'Monatlich abonnieren',
        renewal:
          'Verlängert sich automatisch für {{price}} pro Monat. Im Store zum Ende der Laufzeit kündbar.',
      },
    },
    buying: 'Kauf läuft …',
    restorePurchases: 'Käufe wiederherstellen',
    restoring: 'Käufe werden geprüft …',
    terms: 'Bedingungen',
    purchase: {
      cancelled: 'Du hast den Kauf abgebrochen. Es wurde nichts berechnet.',
      failed: 'Der Kauf hat nicht geklappt. Bitte versuche es noch einmal.',
      pending: 'Dein Kauf wartet auf Bestätigung. Sobald sie da ist, wird Premium freigeschaltet.',
    },
    restore: {
      cancelled: 'Du hast die Wiederherstellung abgebrochen.',
      failed: 'Der Store ist gerade nicht erreichbar. Bitte versuche es noch einmal.',
      nothingToRestore: 'Für dein Store-Konto gibt es kein aktives Abo.',
    },
    activated: 'Premium ist freigeschaltet',
    active: 'Premium ist aktiv',
    renewsOn: 'Verlängert sich am {{date}}',
    validUntil: 'Gültig bis {{date}}',
    manage: 'Abo im Store verwalten',
  },
} as const;

export const legal = {
  disclaimer: {
    title: 'Hinweis und Quellen',
    sections: [
      {
        title: 'Eine Lernhilfe, kein Gelehrter',
        text: 'Versweise hilft dir, den Koran zu verstehen. Die App gibt keine religiösen Urteile und ersetzt keine qualifizierte religiöse Beratung. Wende dich mit konkreten Fragen zu Glauben und Praxis an Gelehrte, denen du vertraust.',
      },
      {
        title: 'Wer die Texte geschrieben hat',
        text: 'Die Erklärungen, Sureneinführungen, Themen, Wortbedeutungen und Versauswahlen sowie die deutschen Fassungen der Hadithe und Duas hat ein KI-Sprachmodell geschrieben. Kein Gelehrter hat sie geprüft, und sie können Fehler enthalten.\n\nDer arabische Korantext und seine beiden Übersetzungen stammen aus den unten genannten Ausgaben.',
      },
      {
        title: 'Worauf die Erklärungen beruhen',
        text: 'Jede Erklärung nennt den Kommentar, dem sie folgt: Tafsir al-Dschalalain, Tafsir Ibn Kathir oder Tafsir as-Sa‘di. Sie fasst ihn in eigenen Worten zusammen und ist kein Zitat. Diese Werke spiegeln ihre Zeit, und andere Gelehrte lesen manche Stelle anders.\n\nHadithe und Duas nennen Sammlung und Nummer in der Zählung von sunnah.com.',
      },
      {
        title: 'Zu den Übersetzungen',
        text: 'Jede Übersetzung ist schon eine Deutung. In beiden wurden Scanfehler korrigiert; Wortlaut und alte Rechtschreibung blieben erhalten. Die Umschrift ist eine Lesehilfe und ersetzt keinen Unterricht in der Rezitation.',
      },
    ],
    creditsTitle: 'Quellen',
    credits: [
      {
        title: 'Arabischer Text',
        text: 'Tanzil Project (tanzil.net), Uthmani-Text, unverändert, CC BY 3.0',
        url: 'https://tanzil.net',
      },
      {
        title: 'Übersetzung Bubenheim',
        text: 'Frank Bubenheim und Nadeem Elyas, QuranEnc.com, Ausgabe 1.1.4',
        url: 'https://quranenc.com',
      },
      {
        title: 'Übersetzung Abu Rida',
        text: 'Abu Rida Muhammad ibn Ahmad ibn Rassoul, QuranEnc.com, Ausgabe 1.0.0',
        url: 'https://quranenc.com',
      },
      {
        title: 'Umschrift',
        text: 'quran.com, für die Anzeige angepasst',
        url: 'https://quran.com',
      },
      {
        title: 'Abgleich der Wurzeln und Zählungen',
        text: 'Quranic Arabic Corpus (corpus.quran.com), Kais Dukes und Mitwirkende',
        url: 'https://corpus.quran.com',
      },
      {
        title: 'Orte',
        text: 'GeoNames (geonames.org), CC BY 4.0',
        url: 'https://www.geonames.org',
      },
      {
        title: 'Schriften',
        text: 'Scheherazade New und Nunito, SIL Open Font License',
        url: 'https://openfontlicense.org',
      },
    ],
  },
  privacy: {
    title: 'Datenschutz',
    sections: [
      {
        title: 'Kein Konto, keine Werbung',
        text: 'Versweise kennt weder deinen Namen noch deine E-Mail-Adresse. Die App enthält keine Werbung und kein Tracking anderer Anbieter.',
      },
      {
        title: 'Was auf deinem Gerät bleibt',
        text: 'Deine Sammlung, Notizen, Lesestelle, abgeschlossenen Tage, dein Fortschritt, Tasbih, Suchverlauf und deine Einstellungen speichert Versweise nur auf deinem Gerät. Wenn du die App löschst, sind sie weg. Eine Sicherung entsteht nur, wenn du sie exportierst oder dein Gerät selbst ein Backup anlegt.',
      },
      {
        title: 'Dein Standort',
        text: 'Gebetszeiten, Qibla und der Name deines Ortes werden auf dem Gerät ermittelt. Versweise sendet deine Koordinaten an niemanden. Auch Erinnerungen plant dein Gerät selbst.',
      },
      {
        title: 'Neue Themen',
        text: 'Beim Start und im Bereich „Entdecken“ fragt die App unseren Server nach neuen Themen und lädt deren Bilder. Sie sendet dabei nur die Kalenderwoche des letzten Abrufs. Wie bei jeder Verbindung sieht der Server deine IP-Adresse; er speichert sie nicht.',
      },
      {
        title: 'Suche nach Bedeutung',
        text: 'Für die Ergebnisse unter „Passt zum Thema“ verlassen deine Suchworte das Gerät und gehen ohne Kennung an unseren Server. Er protokolliert und speichert sie nicht. In den Einstellungen kannst du das ausschalten; dann sucht die App nur auf dem Gerät.',
      },
      {
        title: 'Nutzungsstatistik',
        text: 'Sie ist ausgeschaltet, bis du sie in den Einstellungen einschaltest. Dann sendet die App eine zufällige Kennung dieser Installation und den Namen eines Ereignisses an unseren Server: App geöffnet, Tag abgeschlossen, Thema beendet, Suche abgeschickt, Premium angesehen oder gekauft. Verse, Suchworte und Orte sind nie dabei. Nach 90 Tagen werden die Einträge gelöscht. Du kannst die Statistik jederzeit wieder ausschalten.',
      },
      {
        title: 'Käufe',
        text: 'Premium kaufst du im App Store oder bei Google Play. Die App erfährt nur, ob dein Abo aktiv ist. Zahlungsdaten erhalten wir nicht.',
      },
      {
        title: 'Deine Rechte',
        text: 'Du hast das Recht auf Auskunft, Berichtigung, Löschung, Einschränkung, Widerspruch und Datenübertragbarkeit sowie auf Beschwerde bei einer Aufsichtsbehörde. Verantwortlich ist der Anbieter, der im Impressum steht.',
      },
    ],
  },
  terms: {
    title: 'Nutzungsbedingungen',
    sections: [
      {
        title: 'Was Versweise bietet',
        text: 'Versweise ist eine Lernhilfe für den privaten Gebrauch. Der Koran, seine Übersetzungen und Erklärungen, die Suche und die Werkzeuge für den Alltag sind kostenlos. Premium schaltet weitere Themen und Duas frei.',
      },
      {
        title: 'Abo und Zahlung',
        text: 'Premium ist ein Abo für einen Monat oder ein Jahr. Preis und Laufzeit siehst du vor dem Kauf. Bezahlt wird über dein Konto im App Store oder bei Google Play; dafür gelten auch deren Bedingungen.',
      },
      {
        title: 'Verlängerung und Kündigung',
        text: 'Das Abo verlängert sich automatisch, wenn du es nicht spätestens 24 Stunden vor Ende der Laufzeit in deinem Store kündigst. Bis zum Ende der Laufzeit bleibt Premium aktiv. Das Löschen der App beendet das Abo nicht. Deine Sammlung bleibt auch ohne Abo erhalten.',
      },
      {
        title: 'Widerruf und Erstattung',
        text: 'Widerruf und Erstattung wickelt der Store ab, in dem du gekauft hast. Deine gesetzlichen Rechte bleiben unberührt.',
      },
      {
        title: 'Inhalte und Berechnungen',
        text: 'Die Inhalte sind keine religiösen Urteile und können Fehler enthalten. Gebetszeiten und Qibla sind berechnet und können von den Angaben deiner Moschee abweichen.',
      },
    ],
  },
  imprint: {
    title: 'Impressum',
    publisher: 'Anbieter',
    contact: 'Kontakt',
    missing: 'Dies ist eine Entwicklungsversion. Die Angaben zum Anbieter sind nicht eingetragen.',
    contentTitle: 'Zu den Inhalten',
    content: 'Herkunft und Rechte aller Texte findest du unter „Hinweis und Quellen“.',
  },
} as const;

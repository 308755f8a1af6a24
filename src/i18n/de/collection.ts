export const collection = {
  collection: {
    title: 'Meine Sammlung',
    tabs: { verse: 'Verse', dua: 'Duas', topic: 'Themen', lists: 'Listen' },
    addBookmark: 'Lesezeichen setzen',
    deleteBookmark: 'Lesezeichen löschen',
    saved: 'Zu deiner Sammlung hinzugefügt',
    deleted: 'Lesezeichen gelöscht',
    limitReached:
      'Deine Sammlung fasst höchstens {{limit, number}} Lesezeichen. Lösche eines, um Platz zu schaffen.',
    actions: 'Aktionen für {{title}}',
    unavailable: 'Nicht mehr verfügbar',
    unavailableMessage: 'Dieser Inhalt wurde entfernt. Du kannst das Lesezeichen löschen.',
    empty: {
      verse: {
        title: 'Noch kein Vers gemerkt',
        message:
          'Halte beim Lesen einen Vers gedrückt und setze ein Lesezeichen. Dann findest du ihn hier wieder.',
        action: 'Koran öffnen',
      },
      dua: {
        title: 'Noch kein Bittgebet gemerkt',
        message: 'Tippe bei einem Bittgebet auf das Lesezeichen, und du findest es hier wieder.',
        action: 'Duas öffnen',
      },
      topic: {
        title: 'Noch kein Thema gemerkt',
        message: 'Auf der letzten Karte eines Themas kannst du es in deiner Sammlung speichern.',
        action: 'Themen entdecken',
      },
    },
  },
  lists: {
    new: 'Neue Liste',
    create: 'Liste anlegen',
    createFirst: 'Erste Liste anlegen',
    edit: 'Liste bearbeiten',
    rename: 'Umbenennen',
    delete: 'Liste löschen',
    deleteQuestion: '„{{name}}“ löschen?',
    deleteMessage: 'Die Lesezeichen und Notizen bleiben in deiner Sammlung.',
    nameLabel: 'Name der Liste',
    namePlaceholder: 'Zum Beispiel „Zum Lernen“',
    invalidName: 'Gib einen Namen mit 1 bis {{limit}} Zeichen ein.',
    duplicateName: 'Du hast schon eine Liste mit diesem Namen.',
    addItem: 'Zur Liste hinzufügen',
    removeItem: 'Aus Liste entfernen',
    itemAdded: 'Zu „{{name}}“ hinzugefügt',
    itemRemoved: 'Aus der Liste entfernt',
    itemCount_one: '1 Eintrag',
    itemCount_other: '{{count, number}} Einträge',
    noLists: 'Noch keine Liste',
    noListsMessage: 'Ordne Verse, Duas und Themen so, wie es dir hilft.',
    noItems: 'Diese Liste ist leer',
    noItemsMessage: 'Wähle bei einem Vers oder einem Lesezeichen „Zur Liste hinzufügen“.',
  },
  note: {
    title: 'Notiz',
    add: 'Notiz schreiben',
    edit: 'Notiz bearbeiten',
    label: 'Deine Notiz',
    placeholder: 'Was möchtest du festhalten?',
    length: '{{length}} von {{limit}} Zeichen',
    tooLong: 'Die Notiz hat {{length}} Zeichen. Kürze sie auf {{limit}}.',
    unsaved: 'Deine Notiz ist noch nicht gespeichert.',
    discard: 'Änderungen verwerfen',
    saved: 'Notiz in deine Sammlung übernommen',
  },
  backup: {
    title: 'Sicherung',
    heading: 'Nimm deine Sammlung mit',
    description:
      'Die Sicherung ist eine Datei mit deinen Lesezeichen, Notizen und Listen, deiner Lesestelle und deinem Fortschritt in den Themen. Dein Ort steht nicht darin. Beim Einlesen wird nur ergänzt und nichts gelöscht.',
    export: 'Sicherung exportieren',
    import: 'Sicherung einlesen',
    fileName: 'Versweise-Sicherung-{{date}}.json',
    imported_one:
      'Sicherung eingelesen. Neu sind {{addedBookmarkCount, number}} Lesezeichen und 1 Liste.',
    imported_other:
      'Sicherung eingelesen. Neu sind {{addedBookmarkCount, number}} Lesezeichen und {{count}} Listen.',
    importedNothingNew: 'Sicherung eingelesen. Sie enthält keine neuen Lesezeichen oder Listen.',
    skippedNotes_one:
      'Eine Notiz blieb in der Datei, weil sie zusammen mit deiner vorhandenen zu lang wäre.',
    skippedNotes_other:
      '{{count}} Notizen blieben in der Datei, weil sie zusammen mit deinen vorhandenen zu lang wären.',
    errors: {
      notABackup: 'Diese Datei ist keine Sicherung von Versweise. Es wurde nichts geändert.',
      damaged: 'Diese Sicherung ist beschädigt oder unvollständig. Es wurde nichts geändert.',
      newerVersion:
        'Diese Sicherung stammt aus einer neueren Version. Aktualisiere Versweise und lies sie dann ein.',
      tooLarge: 'Die Datei ist größer als 10 MB. Es wurde nichts geändert.',
      tooManyBookmarks:
        'Mit dieser Sicherung hättest du mehr als 2.000 Lesezeichen. Es wurde nichts geändert.',
      readFailed: 'Die Datei ließ sich nicht lesen. Wähle eine Sicherung von Versweise.',
      notLoaded:
        'Deine Daten sind gerade nicht vollständig geladen. Starte Versweise neu oder aktualisiere die App.',
      exportFailed: 'Die Sicherung ließ sich nicht erstellen. Vielleicht ist der Speicher voll.',
    },
  },
} as const;

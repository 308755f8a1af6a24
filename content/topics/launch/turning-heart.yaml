id: turning-heart
title: Das Herz, das sich wendet
category: root
publishedWeek: 2026-W52
premium: true
version: 1
coverText: ق ل ب
sourceNames:
  - Tafsir al-Dschalalain
  - Tafsir Ibn Kathir
  - Sunan at-Tirmidhi 3522
  - Quranic Arabic Corpus
cards:
  - type: root
    title: Herz und Wende
    body: >-
      Das Herz heißt auf Arabisch qalb. Dieselben drei Buchstaben bilden die Verben für Wenden, Umdrehen und Umkehren. Im Wort für das Herz klingt also Bewegung mit.
    root: قلب
    occurrenceCount: 168
    family:
      - arabic: قَلْب
        transliteration: qalb
        german: Herz
      - arabic: قَلَّبَ
        transliteration: qallaba
        german: hin und her wenden
      - arabic: اِنْقَلَبَ
        transliteration: inqalaba
        german: umkehren, zurückkehren
    refs:
      - { surah: 3, ayah: 8 }
      - { surah: 18, ayah: 18 }

  - type: word
    title: Wie Nacht und Tag
    body: >-
      Die Übersetzung spricht vom Abwechseln. Wörtlich steht hier yuqallibu: Allah „wendet“ die Nacht und den Tag. Er bringt das eine an die Stelle des anderen, erklärt al-Dschalalain.
    refs:
      - { surah: 24, ayah: 44, wordFrom: 1, wordTo: 1 }

  - type: word
    title: Beide Wörter in einem Satz
    body: >-
      Hier treffen sich Verb und Hauptwort: tataqallabu fīhi l-qulūbu. Die Rede ist vom Jüngsten Tag. Nach al-Dschalalain schwanken die Herzen dann vor Furcht zwischen Rettung und Untergang hin und her.
    refs:
      - { surah: 24, ayah: 37, wordFrom: 16, wordTo: 18 }

  - type: text
    title: Die häufigste Bitte
    body: >-
      Umm Salama wurde gefragt, worum der Prophet bei ihr am häufigsten bat. Sie nannte die Worte: „O Du, der die Herzen wendet, festige mein Herz in Deiner Religion.“ In diesem Hadith bei at-Tirmidhi erklingt die Wurzel dreimal: muqallib, qulūb, qalbī.

  - type: quiz
    body: Welche Bewegung steckt in der Wurzel dieses Wortes?
    refs:
      - { surah: 3, ayah: 8, wordFrom: 4, wordTo: 4 }
    options:
      - Schlagen
      - Fließen
      - Wenden
    correctIndex: 2
    explanation: >-
      Qulūbanā, „unsere Herzen“, gehört zur Wurzel q-l-b, „wenden“. Ein Herz kann seine Richtung ändern.

  - type: word
    title: Um Halt bitten
    body: >-
      Weil Herzen sich wenden, bitten auch Menschen um Halt, die den Weg schon gefunden haben. Ibn Kathir umschreibt ihre Worte so: Lass unsere Herzen nicht von der Rechtleitung abkommen, nachdem Du sie darauf ausgerichtet hast.
    refs:
      - { surah: 3, ayah: 8, wordFrom: 2, wordTo: 4 }

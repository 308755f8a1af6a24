id: elephant-and-caravan
title: Der Elefant und die Karawane
category: connection
publishedWeek: 2026-W52
premium: true
version: 1
coverText: قُرَيْش
sourceNames:
  - Tafsir al-Dschalalain
  - Tafsir Ibn Kathir
  - Tafsir as-Sa‘di
cards:
  - type: word
    title: Ein Anfang mitten im Satz
    body: >-
      Sure 106 beginnt mit der Silbe li-, „für“ oder „wegen“. Aber was geschah für die Quraisch, den Stamm des Propheten? Viele Ausleger suchen die Antwort eine Sure früher.
    refs:
      - { surah: 106, ayah: 1, wordFrom: 1, wordTo: 1 }

  - type: word
    title: Ein Heer vor Mekka
    body: >-
      Abraha, der Herrscher des Jemen, zog mit Elefanten gegen Mekka, um die Kaaba zu zerstören. Sure 105 erzählt, wie sein Heer unterging. Nach al-Dschalalain geschah das im Geburtsjahr des Propheten.
    refs:
      - { surah: 105, ayah: 1, wordFrom: 6, wordTo: 7 }

  - type: word
    title: Winter und Sommer
    body: >-
      Mekka lebte vom Handel. Im Winter zogen die Karawanen in den Jemen, im Sommer nach Syrien. As-Sa‘di liest beide Suren zusammen: Allah wehrte das Heer ab, damit die Quraisch sicher blieben. Die Araber achteten sie und ließen sie unbehelligt reisen.
    refs:
      - { surah: 106, ayah: 2, wordFrom: 2, wordTo: 4 }

  - type: text
    title: Zwei Suren bleiben es doch
    body: >-
      Nicht alle lesen so. Al-Dschalalain bezieht das „für“ auf den dritten Vers: Für diese Gunst sollen sie Allah dienen. Ibn Kathir nennt außerdem die Ansicht at-Tabaris, es sei ein Ausruf des Staunens. Einig ist man sich, dass es zwei eigene Suren sind.

  - type: quiz
    body: Welches „Haus“ verbindet beide Suren?
    refs:
      - { surah: 106, ayah: 3, wordFrom: 3, wordTo: 4 }
    options:
      - Die Kaaba
      - Der Palast Abrahas
      - Das Haus des Propheten
    correctIndex: 0
    explanation: >-
      Gemeint ist die Kaaba. In Sure 105 wird sie beschützt, in Sure 106 sollen die Quraisch dem Herrn dieses Hauses dienen.

  - type: word
    title: Brot und Sicherheit
    body: >-
      Der letzte Vers führt beide Geschichten zusammen. Hunger drohte, weil in Mekka kein Getreide wuchs. Furcht hatten die Menschen vor dem Heer mit dem Elefanten. So erklärt al-Dschalalain die beiden Gaben.
    refs:
      - { surah: 106, ayah: 4, wordFrom: 2, wordTo: 7 }

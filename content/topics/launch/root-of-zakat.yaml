id: root-of-zakat
title: 'Zakat: rein werden und wachsen'
category: root
publishedWeek: 2026-W46
premium: true
version: 1
coverText: ز ك و
sourceNames:
  - Tafsir al-Dschalalain
  - Tafsir Ibn Kathir
  - Tafsir as-Sa‘di
  - Sahih Muslim 2588
  - Quranic Arabic Corpus
cards:
  - type: root
    title: Mehr als eine Abgabe
    body: >-
      In Übersetzungen heißt die Zakat oft schlicht „Abgabe“. Ihre Wurzel spricht aber gar nicht vom Zahlen. Sie verbindet zwei andere Gedanken: rein werden und wachsen.
    root: زكو
    occurrenceCount: 59
    family:
      - arabic: زَكَاة
        transliteration: zakāh
        german: Pflichtabgabe, Lauterkeit
      - arabic: زَكَّى
        transliteration: zakkā
        german: läutern, wachsen lassen
      - arabic: تَزَكَّى
        transliteration: tazakkā
        german: sich läutern
    refs:
      - { surah: 2, ayah: 43 }
      - { surah: 9, ayah: 103 }

  - type: word
    title: Ein Wort für die Seele
    body: >-
      In diesem Vers geht es nicht um Geld, sondern um die Seele. Zakkāhā heißt nach Ibn Kathir: Jemand läutert sie, indem er Allah gehorcht, und reinigt sie von niedrigen Eigenschaften.
    refs:
      - { surah: 91, ayah: 9, wordFrom: 4, wordTo: 4 }

  - type: word
    title: Geben verändert den Gebenden
    body: >-
      Hier kommen Besitz und Seele zusammen: Jemand gibt, um selbst rein zu werden. Al-Dschalalain bezieht den Vers auf Abu Bakr, der den gequälten Sklaven Bilal kaufte und freiließ.
    refs:
      - { surah: 92, ayah: 18, wordFrom: 4, wordTo: 4 }

  - type: word
    title: Warum zwei Verben?
    body: >-
      „Rein machen“ und „läutern“ klingen im Deutschen fast gleich. As-Sa‘di unterscheidet sie: Das erste Verb nimmt Sünden und schlechte Eigenschaften weg. Das zweite, tuzakkīhim, lässt etwas wachsen: den Charakter, die guten Taten und auch den Besitz.
    refs:
      - { surah: 9, ayah: 103, wordFrom: 5, wordTo: 6 }

  - type: quiz
    body: Welche zwei Gedanken trägt die Wurzel z-k-w?
    options:
      - Zählen und Teilen
      - Schuld und Strafe
      - Reinheit und Wachstum
    correctIndex: 2
    explanation: >-
      Die Wurzel verbindet Reinheit und Wachstum. Dazu passt das Wort des Propheten bei Muslim, dass eine Spende den Besitz nicht mindert.

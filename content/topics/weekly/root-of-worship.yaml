id: root-of-worship
title: Diener als Ehrenname
category: root
publishedWeek: 2027-W12
premium: true
version: 1
coverText: ع ب د
sourceNames:
  - Tafsir Ibn Kathir
  - Tafsir as-Sa‘di
  - Quranic Arabic Corpus
cards:
  - type: root
    title: Ein ausgetretener Weg
    body: >-
      Einen Weg, den viele Füße geebnet haben, nennt man mu‘abbad. Mit diesem Ausdruck erklärt Ibn Kathir die Wurzel des Dienens: Sie bedeutet, fügsam und demütig zu sein.
    root: عبد
    occurrenceCount: 275
    family:
      - arabic: عَبْد
        transliteration: ‘abd
        german: Diener
      - arabic: عَبَدَ
        transliteration: ‘abada
        german: dienen, anbeten
      - arabic: عِبَادَة
        transliteration: ‘ibāda
        german: Gottesdienst
    refs:
      - { surah: 1, ayah: 5 }
      - { surah: 51, ayah: 56 }

  - type: word
    title: Mehr als Gehorsam
    body: >-
      Im religiösen Sinn vereint ‘ibāda nach Ibn Kathir vollkommene Liebe, Demut und Ehrfurcht. As-Sa‘di fasst den Begriff weit: Dazu gehört jedes Wort und jede Tat, die Allah liebt, ob sichtbar oder im Inneren.
    refs:
      - { surah: 51, ayah: 56, wordFrom: 6, wordTo: 6 }

  - type: verseLink
    title: In den größten Augenblicken
    body: >-
      „Diener“ klingt im Deutschen nach niedrigem Rang. Ibn Kathir beobachtet das Gegenteil: Allah nennt den Propheten gerade an den Höhepunkten seines Lebens so. Er tut es bei der Offenbarung des Buches, beim Anrufen Allahs und bei der Nachtreise.
    refs:
      - { surah: 18, ayah: 1 }
      - { surah: 72, ayah: 19 }
      - { surah: 17, ayah: 1 }

  - type: quiz
    body: Wie wird der Prophet hier genannt?
    refs:
      - { surah: 18, ayah: 1, wordFrom: 6, wordTo: 6 }
    options:
      - Sein Diener
      - Sein Gesandter
      - Sein Freund
    correctIndex: 0
    explanation: >-
      ‘Abdihi heißt „Sein Diener“. Die Ehre liegt nach Ibn Kathir darin, zu wem dieser Diener gehört.

  - type: word
    title: Ein Name, der offensteht
    body: >-
      Auch andere Menschen können so heißen: ‘ibād ar-Raḥmān, Diener des Allerbarmers. Dass gerade dieser Name Allahs dabeisteht, zeigt nach as-Sa‘di: Sie sind durch Seine Barmherzigkeit so geworden. Man erkennt sie an Ruhe und Bescheidenheit.
    refs:
      - { surah: 25, ayah: 63, wordFrom: 1, wordTo: 2 }

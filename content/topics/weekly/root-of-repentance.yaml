id: root-of-repentance
title: Wer wendet sich zuerst zu?
category: root
publishedWeek: 2027-W06
premium: true
version: 1
coverText: ت و ب
sourceNames:
  - Tafsir al-Dschalalain
  - Tafsir as-Sa‘di
  - Sahih al-Buchari 6309
  - Quranic Arabic Corpus
cards:
  - type: root
    title: Ein Verb, zwei Übersetzungen
    body: >-
      Vom Menschen gesagt, heißt tāba „er bereute“. Von Allah gesagt, heißt es „Er nahm die Reue an“. Im Arabischen ist es dasselbe Verb: sich jemandem wieder zuwenden.
    root: توب
    occurrenceCount: 87
    family:
      - arabic: تَابَ
        transliteration: tāba
        german: umkehren, sich wieder zuwenden
      - arabic: تَوْبَة
        transliteration: tawba
        german: Umkehr, Reue
      - arabic: تَوَّاب
        transliteration: tawwāb
        german: sich immer wieder zuwendend
    refs:
      - { surah: 2, ayah: 37 }
      - { surah: 66, ayah: 8 }

  - type: text
    title: Fünfzig Nächte
    body: >-
      Kab ibn Malik und zwei weitere Gefährten waren einem Feldzug ferngeblieben. Etwa fünfzig Nächte warteten sie danach auf Vergebung, berichtet as-Sa‘di. Die weite Erde wurde ihnen eng. Dann kam ein Vers, in dem das Verb zweimal steht.

  - type: word
    title: Die Reihenfolge überrascht
    body: >-
      Man erwartet: Sie bereuten, darum wandte Allah sich ihnen zu. Der Vers sagt es umgekehrt: tāba ‘alayhim liyatūbū, Er wandte sich ihnen zu, damit sie umkehren. Nach al-Dschalalain ließ Er ihnen die Reue gelingen.
    refs:
      - { surah: 9, ayah: 118, wordFrom: 24, wordTo: 26 }

  - type: quiz
    body: Was steht in 9:118 am Anfang der Umkehr?
    options:
      - Allahs Zuwendung
      - Eine Sühnegabe
      - Ein Gelübde
    correctIndex: 0
    explanation: >-
      Zuerst wendet Allah sich den dreien zu, dann kehren sie um. Schon dass ein Mensch bereuen kann, ist demnach ein Geschenk.

  - type: word
    title: Davor und danach
    body: >-
      Darum heißt Allah at-Tawwāb. As-Sa‘di unterscheidet zwei Zuwendungen: Erst ermöglicht Er die Reue, dann nimmt Er sie an. Nach einem Hadith bei al-Buchari freut Er sich darüber mehr als jemand, der in der Wüste sein verlorenes Kamel wiederfindet.
    refs:
      - { surah: 2, ayah: 37, wordFrom: 10, wordTo: 10 }

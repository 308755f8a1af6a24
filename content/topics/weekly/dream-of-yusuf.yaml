id: dream-of-yusuf
title: Was Yusuf nicht erwähnt
category: connection
publishedWeek: 2027-W02
premium: true
version: 1
coverText: يُوسُف
sourceNames:
  - Tafsir al-Dschalalain
  - Tafsir Ibn Kathir
  - Tafsir as-Sa‘di
cards:
  - type: word
    title: Am Anfang ein Traum
    body: >-
      Als Junge erzählt Yusuf seinem Vater einen Traum. Die elf Sterne sind nach Ibn Kathir seine Brüder, Sonne und Mond seine Eltern. Achte auf die Anrede yā abati, „o mein Vater“. Sie wird wiederkehren.
    refs:
      - { surah: 12, ayah: 4, wordFrom: 5, wordTo: 5 }

  - type: verseLink
    title: Zwei dunkle Orte
    body: >-
      Bis sich der Traum erfüllt, verliert Yusuf zweimal seine Freiheit. Zuerst werfen ihn die eigenen Brüder in einen Brunnen. Jahre später kommt er in Ägypten unschuldig ins Gefängnis.
    refs:
      - { surah: 12, ayah: 15 }
      - { surah: 12, ayah: 35 }

  - type: word
    title: Der Kreis schließt sich
    body: >-
      96 Verse nach dem Traum ist die Familie vereint. Wieder sagt Yusuf yā abati, und er blickt auf sein Leben zurück. Er dankt für die Befreiung aus dem Gefängnis. Eine andere Rettung lässt er aus.
    refs:
      - { surah: 12, ayah: 100, wordFrom: 23, wordTo: 25 }

  - type: quiz
    body: Was fehlt in Yusufs Rückblick?
    options:
      - Der Traum
      - Das Gefängnis
      - Der Brunnen
    correctIndex: 2
    explanation: >-
      Vom Brunnen sagt Yusuf kein Wort. Nach al-Dschalalain schweigt er aus Großmut, damit seine Brüder sich nicht schämen müssen.

  - type: word
    title: Ein gehaltenes Versprechen
    body: >-
      Kurz zuvor hatte Yusuf seinen Brüdern zugesagt, ihnen nichts vorzuhalten. As-Sa‘di zeigt, wie weit er darin geht: Im Rückblick sagt Yusuf, der Satan habe „zwischen mir und meinen Brüdern“ Streit gestiftet, als hätten beide Seiten Schuld gehabt.
    refs:
      - { surah: 12, ayah: 92, wordFrom: 2, wordTo: 5 }

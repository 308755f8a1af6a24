id: meaning-of-wrongdoing
title: Ein Vers, der erschreckte
category: connection
publishedWeek: 2027-W08
premium: true
version: 1
coverText: ظُلْم
sourceNames:
  - Tafsir Ibn Kathir
  - Tafsir as-Sa‘di
  - Sahih al-Buchari 3360
cards:
  - type: word
    title: Wer kann das von sich sagen?
    body: >-
      Dieser Vers verspricht Sicherheit, aber nur denen, die ihren Glauben nicht mit ẓulm vermischen, mit Unrecht. Das Wort steht ohne Artikel und ohne Einschränkung. Es klingt, als genüge ein einziger Fehler.
    refs:
      - { surah: 6, ayah: 82, wordFrom: 6, wordTo: 6 }

  - type: text
    title: Die Frage der Gefährten
    body: >-
      So verstanden es auch die ersten Hörer, und es lastete schwer auf ihnen, berichtet Ibn Kathir. Bei al-Buchari erzählt Ibn Masud, wie sie den Propheten fragten: „Wer von uns tut sich denn nicht selbst Unrecht?“

  - type: word
    title: Die Antwort steht bei Luqman
    body: >-
      Der Prophet sagte, es sei nicht so, wie sie meinten, und erinnerte an Luqmans Rat an seinen Sohn. Dort wird shirk, Allah etwas zur Seite zu stellen, ein gewaltiges Unrecht genannt. Der Prophet selbst erklärte also einen Vers durch einen anderen.
    refs:
      - { surah: 31, ayah: 13, wordFrom: 11, wordTo: 14 }

  - type: quiz
    body: Was meint das Wort hier nach dem Propheten?
    refs:
      - { surah: 6, ayah: 82, wordFrom: 6, wordTo: 6 }
    options:
      - Jeden kleinen Fehler
      - Ein falsches Urteil
      - Allah etwas beizugesellen
    correctIndex: 2
    explanation: >-
      Der Prophet deutete ẓulm an dieser Stelle als shirk. Der Vers verlangt also keine Fehlerlosigkeit.

  - type: verseLink
    title: Und die übrigen Fehler?
    body: >-
      Gleichgültig sind sie deshalb nicht. As-Sa‘di unterscheidet Stufen: Wer Allah nichts beigesellt, aber sündigt, hat die Grundlage von Sicherheit und Rechtleitung. Wer auch die Sünden meidet, hat beides in vollem Maß.
    refs:
      - { surah: 6, ayah: 82 }
      - { surah: 31, ayah: 13 }

- ayahFrom: 1
  ayahTo: 4
  sourceName: Tafsir al-Dschalalain und Tafsir Ibn Kathir
  textGerman: >-
    Die Sure antwortet auf die Frage an den Propheten, wer sein Herr sei. „Der Überlegene“ gibt das Wort aṣ-Ṣamad wieder. Al-Dschalalain erklärt es als den, an den man sich immerfort mit allen Anliegen wendet; Ibn Kathir nennt daneben unter anderem den Herrn, der in jeder Würde vollkommen ist. Allah zeugt nicht, so al-Dschalalain, weil es nichts von Seiner Art gibt, und ist nicht gezeugt, weil Er nie entstanden ist. Niemand ist Ihm ebenbürtig oder ähnlich.
  keywords: [Ichlas, Tauhid, Einheit Gottes, Monotheismus, wer ist Allah, Samad, Einzigartigkeit, Gottesbild]

# Verses that are known by a name. Spellings that sound alike follow by rule.
- surah: 1
  ayahFrom: 1
  names: [Basmala, Besmele, البسملة]
- surah: 2
  ayahFrom: 156
  names: [Istirdscha, الاسترجاع]
- surah: 2
  ayahFrom: 255
  names: [Thronvers, Vers des Thrones, Ayat al-Kursi, Ayatul Kursi, Ayat Kursi, Kursi-Vers, Ayetel Kürsi, Throne Verse, Verse of the Throne, آية الكرسي]
- surah: 2
  ayahFrom: 282
  names: [Schuldenvers, Ayat ad-Dain, Müdayene Ayeti, Verse of Debt, Längster Vers, آية الدين]
- surah: 2
  ayahFrom: 285
  ayahTo: 286
  names: [Amana r-Rasul, Amenerrasulü, Amenerresulü, خواتيم البقرة]
- surah: 3
  ayahFrom: 61
  names: [Mubahala-Vers, Ayat al-Mubahala, آية المباهلة]
- surah: 5
  ayahFrom: 6
  names: [Wudu-Vers, Ayat al-Wudu, Abdest Ayeti, آية الوضوء]
- surah: 9
  ayahFrom: 5
  names: [Schwertvers, Ayat as-Saif, Sword Verse, آية السيف]
- surah: 24
  ayahFrom: 35
  names: [Lichtvers, Vers des Lichts, Ayat an-Nur, Ayatun Nur, Nur Ayeti, Light Verse, Verse of Light, آية النور]
- surah: 33
  ayahFrom: 33
  names: [Ayat at-Tathir, آية التطهير]
- surah: 59
  ayahFrom: 22
  ayahTo: 24
  names: [Hüvallahüllezi, خواتيم الحشر]

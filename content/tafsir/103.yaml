- ayahFrom: 1
  ayahTo: 3
  sourceName: Tafsir al-Dschalalain und Tafsir Ibn Kathir
  textGerman: >-
    Geschworen wird nach al-Dschalalain bei der Zeit überhaupt, beim Nachmittag oder beim Nachmittagsgebet. Den Verlust versteht er wie den eines Händlers; er betrifft den Menschen allgemein. Ausgenommen sind jene, die glauben, Gutes tun und einander raten, am Glauben festzuhalten und geduldig zu sein: im Gehorsam ebenso wie im Verzicht auf Sünde. Ibn Kathir zitiert dazu asch-Schafi‘i: Würden die Menschen über diese Sure nachdenken, so würde sie ihnen genügen.
  keywords: [Zeit, Lebenszeit, Geduld, guter Rat, gute Taten, Sinn des Lebens, Gemeinschaft, Asr]

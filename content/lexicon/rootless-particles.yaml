- root: null
  lemmas:
    - arabic: مِنْ
      transliteration: min
      partOfSpeech: preposition
      meanings: [von, 'aus, unter', irgendein (nach Verneinung)]
      stems: [min, mina]
    - arabic: فِي
      transliteration: fī
      partOfSpeech: preposition
      meanings: [in, über, an]
      stems: [fī]
    - arabic: عَلَى
      transliteration: ‘alā
      partOfSpeech: preposition
      meanings: [auf, 'über, gegen', jemandem (auferlegt)]
      stems: [‘alā, ‘alay, fa‘alā]
    - arabic: إِلَى
      transliteration: ilā
      partOfSpeech: preposition
      meanings: [zu, nach, bis]
      stems: [’ilā, ’ilay]
    - arabic: عَنْ
      transliteration: ‘an
      partOfSpeech: preposition
      meanings: [von, über, weg von]
      stems: [‘an, ‘ani]
    - arabic: لِ
      transliteration: li
      partOfSpeech: preposition
      meanings: [für, zu, jemandem (gehören)]
      stems: [la, lī, liya, lahum, lahumu, lahumā, lahunna]
    - arabic: بِ
      transliteration: bi
      partOfSpeech: preposition
      meanings: [mit, an, durch]
      stems: [bi, bī]
    - arabic: مَعَ
      transliteration: ma‘a
      partOfSpeech: preposition
      meanings: [mit, bei]
      stems: [ma‘, ma‘a]
    - arabic: لَدَى
      transliteration: ladā
      partOfSpeech: preposition
      meanings: [bei, vor]
      stems: [ladā, laday]
    - arabic: مِمَّا
      transliteration: mimmā
      partOfSpeech: preposition
      meanings: ['von dem, was', woraus, weil]
      stems: [mimma, mimmā]
    - arabic: مِمَّنْ
      transliteration: mimman
      partOfSpeech: preposition
      meanings: ['von denen, die', als wer]
      stems: [mimman, mimmani]
    - arabic: عَمَّا
      transliteration: ‘ammā
      partOfSpeech: preposition
      meanings: ['über das, was', 'von dem, was', wonach]
      stems: [‘amma, ‘ammā]
    - arabic: فِيمَا
      transliteration: fīmā
      partOfSpeech: preposition
      meanings: ['in dem, was', worin, worüber]
      stems: [fīma, fīmā]
    - arabic: لَا
      transliteration: lā
      partOfSpeech: particle
      meanings: [nicht, kein, nein]
      stems: [lā, ’afalā]
    - arabic: إِلَّا
      transliteration: illā
      partOfSpeech: particle
      meanings: [außer, nur, wenn nicht]
      stems: [’illā]
    - arabic: إِنَّ
      transliteration: inna
      partOfSpeech: particle
      meanings: [gewiss, wahrlich]
      stems: [’inn, ’inna, ’innā]
    - arabic: أَنَّ
      transliteration: anna
      partOfSpeech: particle
      meanings: [dass, weil]
      stems: [’ann, ’anna, ’annā]
    - arabic: أَنْ
      transliteration: an
      partOfSpeech: particle
      meanings: [dass, 'zu, damit', weil]
      stems: [’an, ’ani]
    - arabic: إِنْ
      transliteration: in
      partOfSpeech: particle
      meanings: [wenn, nicht, wahrlich]
      stems: [’in, ’ini]
    - arabic: لَئِنْ
      transliteration: la’in
      partOfSpeech: particle
      meanings: ['wahrlich, wenn']
      stems: [la’in, la’ini]
    - arabic: ثُمَّ
      transliteration: thumma
      partOfSpeech: particle
      meanings: [dann, hierauf]
      stems: [thumma]
    - arabic: أَوْ
      transliteration: aw
      partOfSpeech: particle
      meanings: [oder]
      stems: [’aw, ’awi]
    - arabic: أَمْ
      transliteration: am
      partOfSpeech: particle
      meanings: [oder, oder etwa]
      stems: [’am, ’ami]
    - arabic: لَمْ
      transliteration: lam
      partOfSpeech: particle
      meanings: [nicht (Vergangenheit)]
      stems: [lam, ’illam]
    - arabic: لَنْ
      transliteration: lan
      partOfSpeech: particle
      meanings: [niemals, nicht (Zukunft)]
      stems: [lan, ’allan]
    - arabic: قَدْ
      transliteration: qad
      partOfSpeech: particle
      meanings: [bereits, wahrlich, wohl]
      stems: [qad, qadi]
    - arabic: حَتَّى
      transliteration: ḥattā
      partOfSpeech: particle
      meanings: [bis, als schließlich, sogar]
      stems: [ḥattā]
    - arabic: بَلْ
      transliteration: bal
      partOfSpeech: particle
      meanings: [vielmehr, 'nein, sondern']
      stems: [bal, bali]
    - arabic: بَلَى
      transliteration: balā
      partOfSpeech: particle
      meanings: [doch, ja doch]
      stems: [balā]
    - arabic: لَوْ
      transliteration: law
      partOfSpeech: particle
      meanings: [wenn, wenn doch, auch wenn]
      stems: [law, lawi, ’allawi]
    - arabic: لَوْلَا
      transliteration: lawlā
      partOfSpeech: particle
      meanings: [wenn nicht, warum nicht]
      stems: [lawlā]
    - arabic: لَمَّا
      transliteration: lammā
      partOfSpeech: particle
      meanings: [als, noch nicht, außer]
      stems: [lammā]
    - arabic: إِنَّمَا
      transliteration: innamā
      partOfSpeech: particle
      meanings: [nur, doch nur]
      stems: [’innamā]
    - arabic: أَنَّمَا
      transliteration: annamā
      partOfSpeech: particle
      meanings: [dass, dass nur]
      stems: [’annamā]
    - arabic: هَلْ
      transliteration: hal
      partOfSpeech: particle
      meanings: [(Fragewort), etwa, ob]
      stems: [hal, hali]
    - arabic: لَعَلَّ
      transliteration: la‘alla
      partOfSpeech: particle
      meanings: [auf dass, vielleicht]
      stems: [la‘all, la‘alla]
    - arabic: لٰكِن
      transliteration: lākin
      partOfSpeech: particle
      meanings: [aber, sondern]
      stems: [lākin, lākini]
    - arabic: لٰكِنَّ
      transliteration: lākinna
      partOfSpeech: particle
      meanings: [aber, jedoch]
      stems: [lākinn, lākinna, lākinnā]
    - arabic: أَلَا
      transliteration: alā
      partOfSpeech: particle
      meanings: [wohlan, wahrlich, etwa nicht]
      stems: [’alā]
    - arabic: أَلَّا
      transliteration: allā
      partOfSpeech: particle
      meanings: [dass nicht, damit nicht]
      stems: [’allā]
    - arabic: أَمَّا
      transliteration: ammā
      partOfSpeech: particle
      meanings: [was … angeht, oder was]
      stems: [’ammā]
    - arabic: إِمَّا
      transliteration: immā
      partOfSpeech: particle
      meanings: [wenn, entweder … oder]
      stems: [’immā]
    - arabic: أَمَّنْ
      transliteration: amman
      partOfSpeech: particle
      meanings: [oder wer]
      stems: [’amman]
    - arabic: إِذًا
      transliteration: idhan
      partOfSpeech: particle
      meanings: [dann, in diesem Fall]
      stems: [’idhan]
    - arabic: سَوْفَ
      transliteration: sawfa
      partOfSpeech: particle
      meanings: [(Zukunft), bald, gewiss wird]
      stems: [sawfa]
    - arabic: كَلَّا
      transliteration: kallā
      partOfSpeech: particle
      meanings: [keineswegs, nein]
      stems: [kallā]
    - arabic: كَأَنَّ
      transliteration: ka’anna
      partOfSpeech: particle
      meanings: [als ob]
      stems: [ka’an, ka’anna]
    - arabic: كَأَنَّمَا
      transliteration: ka’annamā
      partOfSpeech: particle
      meanings: [als ob, gleichsam]
      stems: [ka’annamā]
    - arabic: كَمَا
      transliteration: kamā
      partOfSpeech: particle
      meanings: [wie, so wie]
      stems: [kamā]
    - arabic: كَيْ
      transliteration: kay
      partOfSpeech: particle
      meanings: [damit]
      stems: [kay]
    - arabic: كَيْلَا
      transliteration: kaylā
      partOfSpeech: particle
      meanings: [damit nicht]
      stems: [kaylā]
    - arabic: لَيْتَ
      transliteration: layta
      partOfSpeech: particle
      meanings: [o wenn doch]
      stems: [layta]
    - arabic: لَاتَ
      transliteration: lāta
      partOfSpeech: particle
      meanings: [nicht mehr]
      stems: [lāta]
    - arabic: نَعَمْ
      transliteration: na‘am
      partOfSpeech: particle
      meanings: [ja]
      stems: [na‘am]
    - arabic: إِي
      transliteration: ī
      partOfSpeech: particle
      meanings: [ja]
      stems: [’ī]
    - arabic: رُبَمَا
      transliteration: rubamā
      partOfSpeech: particle
      meanings: [vielleicht, oftmals]
      stems: [rubamā]
    - arabic: وَيْكَأَنَّ
      transliteration: wayka’anna
      partOfSpeech: particle
      meanings: ['ach, sieh']
      stems: [wayka’anna]
    - arabic: هَا أَنْتُمْ
      transliteration: hā’antum
      partOfSpeech: particle
      meanings: [ihr da, 'seht, ihr']
      stems: [hā’antum]
    - arabic: هَاؤُمُ
      transliteration: hā’umu
      partOfSpeech: particle
      meanings: ['hier, nehmt']
      stems: [hā’umu]
    - arabic: هَلُمَّ
      transliteration: halumma
      partOfSpeech: particle
      meanings: [her mit, kommt her]
      stems: [halumma]
    - arabic: هَيْهَاتَ
      transliteration: hayhāta
      partOfSpeech: particle
      meanings: [weit gefehlt]
      stems: [hayhāta]
    - arabic: إِذَا
      transliteration: idhā
      partOfSpeech: adverb
      meanings: [wenn, als, da (plötzlich)]
      stems: [’idhā]
    - arabic: إِذْ
      transliteration: idh
      partOfSpeech: adverb
      meanings: [als, da, wenn]
      stems: [’idh, ’idhi]
    - arabic: أَيْنَ
      transliteration: ayna
      partOfSpeech: adverb
      meanings: [wo, wohin]
      stems: [’ayna]
    - arabic: أَيْنَمَا
      transliteration: aynamā
      partOfSpeech: adverb
      meanings: [wo immer, wohin immer]
      stems: [’aynamā]
    - arabic: مَتَى
      transliteration: matā
      partOfSpeech: adverb
      meanings: [wann]
      stems: [matā]
    - arabic: أَيَّانَ
      transliteration: ayyāna
      partOfSpeech: adverb
      meanings: [wann]
      stems: [’ayyāna]
    - arabic: هُنَالِكَ
      transliteration: hunālika
      partOfSpeech: adverb
      meanings: [dort, da]
      stems: [hunālika]
    - arabic: هَاهُنَا
      transliteration: hāhunā
      partOfSpeech: adverb
      meanings: [hier]
      stems: [hāhunā]
    - arabic: ثَمَّ
      transliteration: thamma
      partOfSpeech: adverb
      meanings: [dort]
      stems: [thamma]
    - arabic: كَذٰلِكَ
      transliteration: kadhālika
      partOfSpeech: adverb
      meanings: [so, ebenso]
      stems: [kadhālika, kadhāliki, kadhālikum]
    - arabic: هٰكَذَا
      transliteration: hākadhā
      partOfSpeech: adverb
      meanings: [so]
      stems: [hākadhā]
    - arabic: يَوْمَئِذٍ
      transliteration: yawma’idhin
      partOfSpeech: adverb
      meanings: [an jenem Tag]
      stems: [yawma’idhin, yawmi’idhin]
    - arabic: أَيُّهَا
      transliteration: ayyuhā
      partOfSpeech: particle
      meanings: [o (Anrede)]
      stems: [’ayyuha, ’ayyuhā, ’ayyatuhā]

- root: null
  lemmas:
    - arabic: مَا
      transliteration: mā
      partOfSpeech: pronoun
      meanings: [was / nicht, 'das, was', solange]
      stems: [mā, bima, māli]
    - arabic: لِمَ
      transliteration: lima
      partOfSpeech: pronoun
      meanings: [warum]
      stems: [lima]
    - arabic: مَاذَا
      transliteration: mādhā
      partOfSpeech: pronoun
      meanings: [was]
      stems: [mādhā, ’ammādhā]
    - arabic: مَنْ
      transliteration: man
      partOfSpeech: pronoun
      meanings: [wer, wen, 'derjenige, der']
      stems: [man, mani]
    - arabic: كَمْ
      transliteration: kam
      partOfSpeech: pronoun
      meanings: [wie viele, wie lange]
      stems: [kam]
    - arabic: مَهْمَا
      transliteration: mahmā
      partOfSpeech: pronoun
      meanings: [was auch immer]
      stems: [mahmā]
    - arabic: أَيّ
      transliteration: ayy
      partOfSpeech: pronoun
      meanings: [welcher, wer von]
      stems: [’ayya, ’ayyi, ’ayyu, ’ayyan, ’ayyamā, ’ayyyikumu]
    - arabic: كَأَيِّنْ
      transliteration: ka’ayyin
      partOfSpeech: pronoun
      meanings: [wie viele]
      stems: [ka’ayyin]
    - arabic: الَّذِي
      transliteration: alladhī
      partOfSpeech: pronoun
      meanings: [der, 'derjenige, der', 'das, was']
      stems: [lladhī]
    - arabic: الَّتِي
      transliteration: allatī
      partOfSpeech: pronoun
      meanings: [die, 'diejenige, die']
      stems: [llatī]
    - arabic: الَّذِينَ
      transliteration: alladhīna
      partOfSpeech: pronoun
      meanings: [diejenigen, die]
      stems: [lladhīna]
    - arabic: اللَّذَانِ
      transliteration: alladhāni
      partOfSpeech: pronoun
      meanings: ['die beiden, die']
      stems: [lladhāni, lladhayni]
    - arabic: اللَّاتِي
      transliteration: allātī
      partOfSpeech: pronoun
      meanings: [diejenigen (Frauen)]
      stems: [llātī, llā’ī]
    - arabic: ذٰلِكَ
      transliteration: dhālika
      partOfSpeech: pronoun
      meanings: [das, jener, dies]
      stems: [dhālika, dhālikum, dhālikumu, dhālikumā, dhālikunna]
    - arabic: تِلْكَ
      transliteration: tilka
      partOfSpeech: pronoun
      meanings: [jene, das]
      stems: [tilka, tilkumu, tilkumā]
    - arabic: هٰذَا
      transliteration: hādhā
      partOfSpeech: pronoun
      meanings: [dies, dieser]
      stems: [hādhā]
    - arabic: هٰذِهِ
      transliteration: hādhihi
      partOfSpeech: pronoun
      meanings: [diese, dies]
      stems: [hādhihi]
    - arabic: هٰذَانِ
      transliteration: hādhāni
      partOfSpeech: pronoun
      meanings: [diese beiden]
      stems: [hādhāni, hātayni]
    - arabic: ذَانِكَ
      transliteration: dhānika
      partOfSpeech: pronoun
      meanings: [jene beiden]
      stems: [dhānika]
    - arabic: هٰؤُلَاءِ
      transliteration: hā’ulā’i
      partOfSpeech: pronoun
      meanings: [diese (Mehrzahl)]
      stems: [hā’ulā’i]
    - arabic: أُولٰئِكَ
      transliteration: ulā’ika
      partOfSpeech: pronoun
      meanings: [jene, das sind die]
      stems: [’ulā’ika, ’ulā’ikum]
    - arabic: أُولَاءِ
      transliteration: ulā’i
      partOfSpeech: pronoun
      meanings: [diese da]
      stems: [’ulā’i]
    - arabic: هُوَ
      transliteration: huwa
      partOfSpeech: pronoun
      meanings: [er, es]
      stems: [huwa]
    - arabic: هِيَ
      transliteration: hiya
      partOfSpeech: pronoun
      meanings: [sie, es]
      stems: [hiya, hiyah]
    - arabic: هُمْ
      transliteration: hum
      partOfSpeech: pronoun
      meanings: [sie (Mehrzahl)]
      stems: [hum, humu]
    - arabic: هُمَا
      transliteration: humā
      partOfSpeech: pronoun
      meanings: [sie beide]
      stems: [humā]
    - arabic: هُنَّ
      transliteration: hunna
      partOfSpeech: pronoun
      meanings: [sie (Frauen)]
      stems: [hunna]
    - arabic: أَنْتَ
      transliteration: anta
      partOfSpeech: pronoun
      meanings: [du]
      stems: [’anta]
    - arabic: أَنْتُمْ
      transliteration: antum
      partOfSpeech: pronoun
      meanings: [ihr]
      stems: [’antum, ’antumu]
    - arabic: أَنْتُمَا
      transliteration: antumā
      partOfSpeech: pronoun
      meanings: [ihr beide]
      stems: [’antumā]
    - arabic: أَنَا
      transliteration: anā
      partOfSpeech: pronoun
      meanings: [ich]
      stems: [’anā]
    - arabic: نَحْنُ
      transliteration: naḥnu
      partOfSpeech: pronoun
      meanings: [wir]
      stems: [naḥnu]
    - arabic: إِيَّا
      transliteration: iyyā
      partOfSpeech: pronoun
      meanings: ['allein (dich, ihn …)', 'betontes Objekt (mich, uns, euch, sie)']
      stems: [’iyyā]

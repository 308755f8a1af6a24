- root: null
  lemmas:
    - arabic: الٓمٓ
      transliteration: alif lām mīm
      partOfSpeech: initials
      meanings: [Alif-Lam-Mim, einzeln gelesene Buchstaben am Surenanfang]
      stems: [ālm]
    - arabic: الٓمٓصٓ
      transliteration: alif lām mīm ṣād
      partOfSpeech: initials
      meanings: [Alif-Lam-Mim-Sad, einzeln gelesene Buchstaben am Surenanfang]
      stems: [ālmṣ]
    - arabic: الٓر
      transliteration: alif lām rā
      partOfSpeech: initials
      meanings: [Alif-Lam-Ra, einzeln gelesene Buchstaben am Surenanfang]
      stems: [ālr]
    - arabic: الٓمٓر
      transliteration: alif lām mīm rā
      partOfSpeech: initials
      meanings: [Alif-Lam-Mim-Ra, einzeln gelesene Buchstaben am Surenanfang]
      stems: [ālmr]
    - arabic: كٓهيعٓصٓ
      transliteration: kāf hā yā ‘ayn ṣād
      partOfSpeech: initials
      meanings: [Kaf-Ha-Ya-Ain-Sad, einzeln gelesene Buchstaben am Surenanfang]
      stems: [khy‘ṣ]
    - arabic: طه
      transliteration: ṭā hā
      partOfSpeech: initials
      meanings: [Ta-Ha, einzeln gelesene Buchstaben am Surenanfang]
      stems: [ṭh]
    - arabic: طسٓمٓ
      transliteration: ṭā sīn mīm
      partOfSpeech: initials
      meanings: [Ta-Sin-Mim, einzeln gelesene Buchstaben am Surenanfang]
      stems: [ṭsm]
    - arabic: طسٓ
      transliteration: ṭā sīn
      partOfSpeech: initials
      meanings: [Ta-Sin, einzeln gelesene Buchstaben am Surenanfang]
      stems: [ṭs]
    - arabic: يسٓ
      transliteration: yā sīn
      partOfSpeech: initials
      meanings: [Ya-Sin, einzeln gelesene Buchstaben am Surenanfang]
      stems: [ys]
    - arabic: صٓ
      transliteration: ṣād
      partOfSpeech: initials
      meanings: [Sad, einzeln gelesener Buchstabe am Surenanfang]
      stems: [ṣ]
    - arabic: حمٓ
      transliteration: ḥā mīm
      partOfSpeech: initials
      meanings: [Ha-Mim, einzeln gelesene Buchstaben am Surenanfang]
      stems: [ḥm]
    - arabic: عٓسٓقٓ
      transliteration: ‘ayn sīn qāf
      partOfSpeech: initials
      meanings: [Ain-Sin-Qaf, einzeln gelesene Buchstaben am Surenanfang]
      stems: [‘sq]
    - arabic: قٓ
      transliteration: qāf
      partOfSpeech: initials
      meanings: [Qaf, einzeln gelesener Buchstabe am Surenanfang]
      stems: [q]
    - arabic: نٓ
      transliteration: nūn
      partOfSpeech: initials
      meanings: [Nun, einzeln gelesener Buchstabe am Surenanfang]
      stems: ['n']

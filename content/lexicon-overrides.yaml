# Words whose spelling does not determine their lemma. See docs/lexicon.md.

- word: ’abā
  lemma: { root: ءبو, transliteration: ab, partOfSpeech: noun }
  positions: ['33:40:4']

- word: ’adhā
  lemma: { root: دهي, transliteration: adhā, partOfSpeech: adjective }
  positions: ['54:46:5']

- word: ’ahlaka
  lemma: { root: ءهل, transliteration: ahl, partOfSpeech: noun }
  positions: ['20:132:2']

- word: ‘alā
  lemma: { root: علو, transliteration: ‘alā, partOfSpeech: verb }
  positions: ['28:4:3']

- word: ’annā
  lemma: { root: ءني, transliteration: annā, partOfSpeech: adverb }
  positions: ['2:223:6', '2:247:12', '2:259:11', '3:37:20', '3:40:3', '3:47:3', '3:165:8', '5:75:24', '6:101:4', '9:30:22', '19:8:3', '19:20:2', '40:69:9', '44:13:1', '63:4:21']

- word: ’asrā
  lemma: { root: سري, transliteration: asrā, partOfSpeech: verb }
  positions: ['17:1:3']

- word: ’awfā
  lemma: { root: وفي, transliteration: awfā, partOfSpeech: adjective }
  positions: ['9:111:25']

- word: ’aḥsana
  lemma: { root: حسن, transliteration: aḥsana, partOfSpeech: verb }
  positions: ['6:154:8', '12:23:18', '12:100:20', '18:30:11', '28:77:14', '32:7:2', '65:11:31']

- word: ’aẓlama
  lemma: { root: ظلم, transliteration: aẓlam, partOfSpeech: adjective }
  positions: ['53:52:8']

- word: ’a‘lamu
  lemma: { root: علم, transliteration: a‘lam, partOfSpeech: adjective }
  positions: ['2:140:15', '3:36:9', '3:167:31', '4:25:18', '4:45:2', '5:61:13', '6:58:13', '6:117:4', '6:117:10', '6:119:29', '6:124:15', '10:40:11', '11:31:24', '12:77:22', '16:101:7', '16:125:15', '16:125:21', '17:25:2', '17:47:2', '17:54:2', '17:55:2', '17:84:7', '18:19:18', '18:21:23', '18:22:17', '18:26:3', '19:70:3', '20:104:2', '22:68:5', '23:96:7', '26:188:3', '28:37:4', '28:56:12', '28:85:11', '29:32:7', '39:70:7', '46:8:14', '50:45:2', '53:30:8', '53:30:14', '53:32:13', '53:32:29', '60:1:37', '60:10:10', '68:7:4', '68:7:10', '84:23:2']

- word: bni
  lemma: { root: بني, transliteration: banā, partOfSpeech: verb }
  positions: ['40:36:4', '66:11:11']

- word: fatan
  lemma: { root: فتي, transliteration: fatā, partOfSpeech: noun }
  positions: ['21:60:3']

- word: hūdan
  lemma: { root: هود, transliteration: hūd, partOfSpeech: properNoun }
  positions: ['7:65:4', '11:50:4', '11:58:5']

- word: lahumu
  lemma: { root: null, transliteration: hum, partOfSpeech: pronoun }
  positions: ['37:172:2']

- word: marra
  lemma: { root: مرر, transliteration: marr, partOfSpeech: noun }
  positions: ['27:88:7']

- word: massa
  lemma: { root: مسس, transliteration: mass, partOfSpeech: noun }
  positions: ['54:48:8']

- word: māli
  lemma: { root: مول, transliteration: māl, partOfSpeech: noun }
  positions: ['24:33:24']

- word: naẓara
  lemma: { root: نظر, transliteration: naẓar, partOfSpeech: noun }
  positions: ['47:20:21']

- word: rijālan
  lemma: { root: رجل, transliteration: rājil, partOfSpeech: noun }
  positions: ['22:27:6']

- word: wayaḥyā
  lemma: { root: حيي, transliteration: ḥayiya, partOfSpeech: verb }
  positions: ['8:42:27']

- word: wa’annā
  lemma: { root: ءني, transliteration: annā, partOfSpeech: adverb }
  positions: ['34:52:4', '89:23:7']

- word: yaḥyā
  lemma: { root: حيي, transliteration: ḥayiya, partOfSpeech: verb }
  positions: ['20:74:13', '87:13:6']

- word: ‘ādin
  lemma: { root: عدو, transliteration: ‘ādī, partOfSpeech: noun }
  positions: ['2:173:18', '6:145:35', '16:115:18']

- word: ’ātī
  lemma: { root: ءتي, transliteration: ātī, partOfSpeech: adjective }
  positions: ['19:93:8']

- word: ḥaqqa
  lemma: { root: حقق, transliteration: ḥaqqa, partOfSpeech: verb }
  positions: ['7:30:4', '22:18:23', '28:63:3', '32:13:8', '36:7:2', '39:19:2', '46:18:3']

- word: ṣāliḥan
  lemma: { root: صلح, transliteration: ṣāliḥ, partOfSpeech: properNoun }
  positions: ['7:73:4', '7:75:14', '11:61:4', '11:66:5', '27:45:6']

- word: ṣāliḥin
  lemma: { root: صلح, transliteration: ṣāliḥ, partOfSpeech: properNoun }
  positions: ['11:89:17']

- word: ṣāliḥun
  lemma: { root: صلح, transliteration: ṣāliḥ, partOfSpeech: properNoun }
  positions: ['26:142:5']

- word: ẓanna
  lemma: { root: ظنن, transliteration: ẓanna, partOfSpeech: verb }
  positions: ['12:42:3', '24:12:4', '84:14:2']

- root: null
  lemmas:
    - arabic: مُوسَى
      transliteration: mūsā
      partOfSpeech: properNoun
      meanings: [Musa, Mose (Prophet)]
      stems: [mūsā]
    - arabic: عِيسَى
      transliteration: ‘īsā
      partOfSpeech: properNoun
      meanings: [Isa, Jesus (Prophet)]
      stems: [‘īsā]
    - arabic: إِبْرَاهِيم
      transliteration: ibrāhīm
      partOfSpeech: properNoun
      meanings: [Ibrahim, Abraham (Prophet)]
      stems: [’ibrāhīm]
    - arabic: إِسْمَاعِيل
      transliteration: ismā‘īl
      partOfSpeech: properNoun
      meanings: [Ismail, Ismael (Prophet)]
      stems: [’ismā‘īl]
    - arabic: إِسْحَاق
      transliteration: isḥāq
      partOfSpeech: properNoun
      meanings: [Ishaq, Isaak (Prophet)]
      stems: [’isḥāq]
    - arabic: يَعْقُوب
      transliteration: ya‘qūb
      partOfSpeech: properNoun
      meanings: [Yaqub, Jakob (Prophet)]
      stems: [ya‘qūb]
    - arabic: إِسْرَائِيل
      transliteration: isrā’īl
      partOfSpeech: properNoun
      meanings: [Israil, Israel (Beiname Yaqubs)]
      stems: [’isrā’īl]
    - arabic: يُوسُف
      transliteration: yūsuf
      partOfSpeech: properNoun
      meanings: [Yusuf, Josef (Prophet)]
      stems: [yūsuf]
    - arabic: نُوح
      transliteration: nūḥ
      partOfSpeech: properNoun
      meanings: [Nuh, Noah (Prophet)]
      stems: [nūḥ]
    - arabic: لُوط
      transliteration: lūṭ
      partOfSpeech: properNoun
      meanings: [Lut, Lot (Prophet)]
      stems: [lūṭ]
    - arabic: هَارُون
      transliteration: hārūn
      partOfSpeech: properNoun
      meanings: [Harun, Aaron (Prophet)]
      stems: [hārūn]
    - arabic: دَاوُود
      transliteration: dāwūd
      partOfSpeech: properNoun
      meanings: [Dawud, David (Prophet)]
      stems: [dāwūd]
    - arabic: سُلَيْمَان
      transliteration: sulaymān
      partOfSpeech: properNoun
      meanings: [Sulaiman, Salomo (Prophet)]
      stems: [sulaymān]
    - arabic: أَيُّوب
      transliteration: ayyūb
      partOfSpeech: properNoun
      meanings: [Ayyub, Hiob (Prophet)]
      stems: [’ayyūb]
    - arabic: يُونُس
      transliteration: yūnus
      partOfSpeech: properNoun
      meanings: [Yunus, Jona (Prophet)]
      stems: [yūnus]
    - arabic: زَكَرِيَّا
      transliteration: zakariyyā
      partOfSpeech: properNoun
      meanings: [Zakariyya, Zacharias (Prophet)]
      stems: [zakariyyā]
    - arabic: يَحْيَى
      transliteration: yaḥyā
      partOfSpeech: properNoun
      meanings: [Yahya, Johannes (Prophet)]
      stems: [yaḥyā]
    - arabic: إِلْيَاس
      transliteration: ilyās
      partOfSpeech: properNoun
      meanings: [Ilyas, Elias (Prophet)]
      stems: [’ilyās]
    - arabic: الْيَسَع
      transliteration: alyasa‘
      partOfSpeech: properNoun
      meanings: [Alyasa, Elischa (Prophet)]
      stems: [lyasa‘]
    - arabic: إِدْرِيس
      transliteration: idrīs
      partOfSpeech: properNoun
      meanings: [Idris, Name eines Propheten]
      stems: [’idrīs]
    - arabic: شُعَيْب
      transliteration: shu‘ayb
      partOfSpeech: properNoun
      meanings: [Schuaib, Prophet von Madyan]
      stems: [shu‘ayb]
    - arabic: مَرْيَم
      transliteration: maryam
      partOfSpeech: properNoun
      meanings: [Maryam, Maria (Mutter Isas)]
      stems: [maryam]
    - arabic: عِمْرَان
      transliteration: ‘imrān
      partOfSpeech: properNoun
      meanings: [Imran, Vater Maryams]
      stems: [‘imrān]
    - arabic: لُقْمَان
      transliteration: luqmān
      partOfSpeech: properNoun
      meanings: [Luqman, Name eines Weisen]
      stems: [luqmān]
    - arabic: عُزَيْر
      transliteration: ‘uzayr
      partOfSpeech: properNoun
      meanings: [Uzair, Esra]
      stems: [‘uzayr]
    - arabic: زَيْد
      transliteration: zayd
      partOfSpeech: properNoun
      meanings: [Zaid, Gefährte des Propheten]
      stems: [zayd]
    - arabic: آزَر
      transliteration: āzar
      partOfSpeech: properNoun
      meanings: [Azar, Vater Ibrahims]
      stems: [’āzara]
    - arabic: فِرْعَوْن
      transliteration: fir‘awn
      partOfSpeech: properNoun
      meanings: [Pharao]
      stems: [fir‘awn]
    - arabic: هَامَان
      transliteration: hāmān
      partOfSpeech: properNoun
      meanings: [Haman, Würdenträger Pharaos]
      stems: [hāmān]
    - arabic: قَارُون
      transliteration: qārūn
      partOfSpeech: properNoun
      meanings: [Qarun, Korach]
      stems: [qārūn, qārūna]
    - arabic: طَالُوت
      transliteration: ṭālūt
      partOfSpeech: properNoun
      meanings: [Talut, Saul]
      stems: [ṭālūt]
    - arabic: جَالُوت
      transliteration: jālūt
      partOfSpeech: properNoun
      meanings: [Dschalut, Goliat]
      stems: [jālūt]
    - arabic: سَامِرِيّ
      transliteration: sāmiriyy
      partOfSpeech: properNoun
      meanings: [der Samiri, Urheber des Kalbes]
      stems: [sāmiriyy]
    - arabic: إِبْلِيس
      transliteration: iblīs
      partOfSpeech: properNoun
      meanings: [Iblis, der Satan]
      stems: [’iblīs]
    - arabic: جِبْرِيل
      transliteration: jibrīl
      partOfSpeech: properNoun
      meanings: [Dschibril, Gabriel (Engel)]
      stems: [jibrīl]
    - arabic: مِيكَال
      transliteration: mīkāl
      partOfSpeech: properNoun
      meanings: [Mikal, Michael (Engel)]
      stems: [mīkāl]
    - arabic: هَارُوت
      transliteration: hārūt
      partOfSpeech: properNoun
      meanings: [Harut, einer der zwei Engel in Babylon]
      stems: [hārūt]
    - arabic: مَارُوت
      transliteration: mārūt
      partOfSpeech: properNoun
      meanings: [Marut, einer der zwei Engel in Babylon]
      stems: [mārūt]
    - arabic: يَأْجُوج
      transliteration: ya’jūj
      partOfSpeech: properNoun
      meanings: [Yadschudsch, Gog]
      stems: [ya’jūj]
    - arabic: مَأْجُوج
      transliteration: ma’jūj
      partOfSpeech: properNoun
      meanings: [Madschudsch, Magog]
      stems: [ma’jūj]
    - arabic: ثَمُود
      transliteration: thamūd
      partOfSpeech: properNoun
      meanings: [Thamud, Volk des Propheten Salih]
      stems: [thamūd]
    - arabic: مَدْيَن
      transliteration: madyan
      partOfSpeech: properNoun
      meanings: [Madyan, Midian]
      stems: [madyan]
    - arabic: تُبَّع
      transliteration: tubba‘
      partOfSpeech: properNoun
      meanings: [Tubba, Königstitel im Jemen]
      stems: [tubba‘]
    - arabic: قُرَيْش
      transliteration: quraysh
      partOfSpeech: properNoun
      meanings: [Quraisch, Stamm in Mekka]
      stems: [quraysh]
    - arabic: رُوم
      transliteration: rūm
      partOfSpeech: properNoun
      meanings: [die Römer, Byzantiner]
      stems: [rūm]
    - arabic: سَبَأ
      transliteration: saba’
      partOfSpeech: properNoun
      meanings: [Saba, Reich in Südarabien]
      stems: [saba’]
    - arabic: إِرَم
      transliteration: iram
      partOfSpeech: properNoun
      meanings: [Iram, Stadt oder Stamm der Ad]
      stems: [’iram]
    - arabic: بَابِل
      transliteration: bābil
      partOfSpeech: properNoun
      meanings: [Babylon]
      stems: [bābil]
    - arabic: مَكَّة
      transliteration: makka
      partOfSpeech: properNoun
      meanings: [Mekka]
      stems: [makkat]
    - arabic: بَكَّة
      transliteration: bakka
      partOfSpeech: properNoun
      meanings: [Bakka, Mekka]
      stems: [bakkat]
    - arabic: يَثْرِب
      transliteration: yathrib
      partOfSpeech: properNoun
      meanings: [Yathrib, Medina]
      stems: [yathrib]
    - arabic: بَدْر
      transliteration: badr
      partOfSpeech: properNoun
      meanings: [Badr, Ort bei Medina]
      stems: [badr]
    - arabic: عَرَفَات
      transliteration: ‘arafāt
      partOfSpeech: properNoun
      meanings: [Arafat, Ebene bei Mekka]
      stems: [‘arafāt]
    - arabic: مَرْوَة
      transliteration: marwa
      partOfSpeech: properNoun
      meanings: [al-Marwa, Hügel in Mekka]
      stems: [marwat]
    - arabic: جُودِيّ
      transliteration: jūdiyy
      partOfSpeech: properNoun
      meanings: [al-Dschudi, 'Berg, auf dem die Arche aufsetzte']
      stems: [jūdiyy]
    - arabic: سَيْنَاء
      transliteration: saynā’
      partOfSpeech: properNoun
      meanings: [Sinai]
      stems: [sīnīn, saynā’]
    - arabic: طُوَى
      transliteration: ṭuwā
      partOfSpeech: properNoun
      meanings: [Tuwa, Name des heiligen Tals]
      stems: [ṭuwan]
    - arabic: عَدْن
      transliteration: ‘adn
      partOfSpeech: properNoun
      meanings: [Eden, bleibender Aufenthalt]
      stems: [‘adn]
    - arabic: فِرْدَوْس
      transliteration: firdaws
      partOfSpeech: properNoun
      meanings: [Paradies, Firdaus]
      stems: [firdaws]
    - arabic: جَهَنَّم
      transliteration: jahannam
      partOfSpeech: properNoun
      meanings: [Hölle]
      stems: [jahannam]
    - arabic: سَقَر
      transliteration: saqar
      partOfSpeech: properNoun
      meanings: [Saqar, Höllenglut]
      stems: [saqar]
    - arabic: زَقُّوم
      transliteration: zaqqūm
      partOfSpeech: properNoun
      meanings: [Zaqqum, Baum der Hölle]
      stems: [zaqqūm]
    - arabic: سَلْسَبِيل
      transliteration: salsabīl
      partOfSpeech: properNoun
      meanings: [Salsabil, Quelle im Paradies]
      stems: [salsabīl]
    - arabic: تَوْرَاة
      transliteration: tawrāt
      partOfSpeech: properNoun
      meanings: [Tora]
      stems: [tawrāt]
    - arabic: إِنْجِيل
      transliteration: injīl
      partOfSpeech: properNoun
      meanings: [Evangelium]
      stems: [’injīl]
    - arabic: يَهُود
      transliteration: yahūd
      partOfSpeech: properNoun
      meanings: [Juden]
      stems: [yahūd]
    - arabic: مَجُوس
      transliteration: majūs
      partOfSpeech: properNoun
      meanings: [Zoroastrier]
      stems: [majūs]
    - arabic: اللَّات
      transliteration: al-lāt
      partOfSpeech: properNoun
      meanings: [al-Lat, Name einer Göttin der Araber]
      stems: [llāt]
    - arabic: مَنَاة
      transliteration: manāt
      partOfSpeech: properNoun
      meanings: [Manat, Name einer Göttin der Araber]
      stems: [manāt]
    - arabic: سُوَاع
      transliteration: suwā‘
      partOfSpeech: properNoun
      meanings: [Suwa, Name eines Götzen]
      stems: [suwā‘]
    - arabic: يَغُوث
      transliteration: yaghūth
      partOfSpeech: properNoun
      meanings: [Yaghuth, Name eines Götzen]
      stems: [yaghūth]
    - arabic: يَعُوق
      transliteration: ya‘ūq
      partOfSpeech: properNoun
      meanings: [Yauq, Name eines Götzen]
      stems: [ya‘ūq]
    - arabic: نَسْر
      transliteration: nasr
      partOfSpeech: properNoun
      meanings: [Nasr, Name eines Götzen]
      stems: [nasr]
    - arabic: رَسّ
      transliteration: rass
      partOfSpeech: properNoun
      meanings: [ar-Rass, Name eines Brunnens oder Ortes]
      stems: [rass]
    - arabic: آدَم
      transliteration: ādam
      partOfSpeech: properNoun
      meanings: [Adam, der erste Mensch]
      stems: [’ādam]
    - arabic: رَمَضَان
      transliteration: ramaḍān
      partOfSpeech: properNoun
      meanings: [Ramadan, der Fastenmonat]
      stems: [ramaḍān]
    - arabic: مُحَمَّد
      transliteration: muḥammad
      partOfSpeech: properNoun
      meanings: [Muhammad, der Prophet („der Gepriesene“)]
      stems: [muḥammad]
    - arabic: أَحْمَد
      transliteration: aḥmad
      partOfSpeech: properNoun
      meanings: [Ahmad, Name des Propheten]
      stems: [’aḥmad]
    - arabic: حُنَيْن
      transliteration: ḥunayn
      partOfSpeech: properNoun
      meanings: [Hunain, Tal bei Mekka]
      stems: [ḥunayn]
    - arabic: صَفَا
      transliteration: ṣafā
      partOfSpeech: properNoun
      meanings: [as-Safa, Hügel in Mekka]
      stems: [ṣafā]
    - arabic: عُزَّى
      transliteration: ‘uzzā
      partOfSpeech: properNoun
      meanings: [al-Uzza, Name einer Göttin der Araber]
      stems: [‘uzzā]
    - arabic: مَسِيح
      transliteration: masīḥ
      partOfSpeech: properNoun
      meanings: [Messias]
      stems: [masīḥ]

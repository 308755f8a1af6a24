# Per country: GeoNames name: [displayed name, further spellings for the search].
# An entry applies to the largest place of that name. The GeoNames name stays searchable.
DE:
  Munich: [München, Münih]
  Köln: [Köln, Cologne]
  Nürnberg: [Nürnberg, Nuremberg]
  Hannover: [Hannover, Hanover]
  Braunschweig: [Braunschweig, Brunswick]
  Freiburg: [Freiburg im Breisgau]
  Mülheim: [Mülheim an der Ruhr]
  Offenbach: [Offenbach am Main]
  Esslingen: [Esslingen am Neckar]
  Hanau am Main: [Hanau]
  Marburg an der Lahn: [Marburg]
  Dessau: [Dessau-Roßlau]
  Rüsselsheim: [Rüsselsheim am Main]
  Langenfeld: [Langenfeld (Rheinland)]
  Stolberg: [Stolberg (Rheinland)]
  Neustadt: [Neustadt an der Weinstraße]
  Menden: [Menden (Sauerland)]
  Lingen: [Lingen (Ems)]
  Singen: [Singen (Hohentwiel)]
  Lahr: [Lahr/Schwarzwald]
  Frankenthal: [Frankenthal (Pfalz)]
  Oberursel: [Oberursel (Taunus)]
  Gronau: [Gronau (Westfalen)]
  Hennef: [Hennef (Sieg)]
  Rottenburg: [Rottenburg am Neckar]
  Weiden: [Weiden in der Oberpfalz]
  Voerde: [Voerde (Niederrhein)]
  Leer: [Leer (Ostfriesland)]
  Fürstenwalde: [Fürstenwalde/Spree]
  Winsen: [Winsen (Luhe)]
  Nienburg: [Nienburg/Weser]
  Rheinfelden: [Rheinfelden (Baden)]
  Bernburg: [Bernburg (Saale)]
  Emmerich: [Emmerich am Rhein]
  Schönebeck: [Schönebeck (Elbe)]
  Schwedt (Oder): [Schwedt/Oder]
  Radolfzell: [Radolfzell am Bodensee]
  Wittenberg: [Lutherstadt Wittenberg]
  Halle Neustadt: [Halle-Neustadt]
AT:
  Vienna: [Wien, Viyana]
  Sankt Pölten: [St. Pölten]
  Tulln: [Tulln an der Donau]
CH:
  Genève: [Genf, Geneva, Ginevra]
  Basel: [Basel, Bâle]
  Bern: [Bern, Berne]
  Luzern: [Luzern, Lucerne]
  Sankt Gallen: [St. Gallen]
  Fribourg: [Freiburg im Üechtland]
  Neuchâtel: [Neuenburg]
  Sitten: [Sitten, Sion]
  Sierre: [Siders]
  Delémont: [Delsberg]
  Martigny-Ville: [Martigny]
  Rapperswil: [Rapperswil, Rapperswil-Jona]
AE:
  Ras Al Khaimah City: [Ras al-Chaima]
  Sharjah: [Schardscha]
  Al Ain City: [Al-Ain]
  Ajman City: [Adschman]
AF:
  Mazār-e Sharīf: [Masar-e Scharif]
  Kunduz: [Kundus]
  Kandahār: [Kandahar]
  Jalālābād: [Dschalalabad]
  Herāt: [Herat]
AM:
  Yerevan: [Jerewan, Eriwan]
AZ:
  Ganja: [Gändschä, Gence]
BE:
  Brussels: [Brüssel, Bruxelles]
  Liège: [Lüttich]
  Leuven: [Löwen]
  Brugge: [Brügge, Bruges]
BG:
  Varna: [Warna]
  Plovdiv: [Plowdiw]
  Ruse: [Russe]
BY:
  Vitebsk: [Wizebsk, Witebsk]
  Homyel': [Homel, Gomel]
CN:
  Beijing: [Peking]
  Shanghai: [Shanghai, Schanghai]
  Guangzhou: [Guangzhou, Kanton]
CU:
  Havana: [Havanna]
CY:
  Nicosia: [Nikosia, Lefkoşa]
CZ:
  Prague: [Prag, Praha]
  Brno: [Brünn]
  Ostrava: [Ostrava, Ostrau]
  Pilsen: [Pilsen, Plzeň]
DJ:
  Djibouti: [Dschibuti]
DK:
  Copenhagen: [Kopenhagen, København]
  Århus: [Aarhus]
DZ:
  Algiers: [Algier, Alger]
EG:
  Cairo: [Kairo]
  Giza: [Gizeh, Giseh]
  Aswan: [Assuan]
  Suez: [Sues]
  Al Manşūrah: [Mansura, Mansoura]
  Ţanţā: [Tanta]
  Asyūţ: [Asyut, Assiut]
  Al Fayyūm: [Fayyum]
  Al Minyā: [Minya]
  Mersa Matruh: [Marsa Matruh]
  New Cairo: [Neu-Kairo]
ES:
  Zaragoza: [Saragossa]
  Palma: [Palma, Palma de Mallorca]
  Gasteiz / Vitoria: [Vitoria-Gasteiz]
  Donostia / San Sebastián: [San Sebastián]
  Cadiz: [Cádiz]
ET:
  Addis Ababa: [Addis Abeba]
FR:
  Strasbourg: [Straßburg]
  Nice: [Nizza]
  Mulhouse: [Mülhausen]
GE:
  Tbilisi: [Tiflis]
GR:
  Athens: [Athen]
  Piraeus: [Piräus]
  Thessaloníki: [Thessaloniki, Saloniki]
  Irákleion: [Heraklion, Iraklio]
  Pátra: [Patras]
GT:
  Guatemala City: [Guatemala-Stadt]
HK:
  Hong Kong: [Hongkong]
IL:
  Jerusalem: [Jerusalem, Al-Quds, Kudüs]
  Beersheba: [Beerscheba]
IN:
  New Delhi: [Neu-Delhi]
  Kolkata: [Kalkutta]
  Mumbai: [Mumbai, Bombay]
  Bengaluru: [Bengaluru, Bangalore]
  Hyderābād: [Hyderabad]
IQ:
  Baghdad: [Bagdad]
  Mosul: [Mossul]
  Basrah: [Basra]
  Karbala: [Kerbela]
  Najaf: [Nadschaf]
  As Sulaymānīyah: [Sulaimaniyya, Sulaymaniyah, Slemani]
  Dihok: [Dohuk, Duhok]
  Erbil: [Erbil, Arbil, Hewlêr]
  Al Fallūjah: [Falludscha]
  Sāmarrā’: [Samarra]
IR:
  Tehran: [Teheran]
  Tabriz: [Täbris]
  Shiraz: [Schiras]
  Mashhad: [Maschhad]
  Karaj: [Karadsch]
  Qom: [Ghom]
IT:
  Rome: [Rom, Roma]
  Milan: [Mailand, Milano]
  Naples: [Neapel, Napoli]
  Turin: [Turin, Torino]
  Genoa: [Genua, Genova]
  Florence: [Florenz, Firenze]
  Bolzano: [Bozen]
  Trento: [Trient]
  Trieste: [Triest]
  Padova: [Padua]
  Siracusa: [Syrakus]
  Mestre: [Venedig-Mestre, Venezia, Venice]
JP:
  Tokyo: [Tokio]
KG:
  Bishkek: [Bischkek]
KP:
  Pyongyang: [Pjöngjang]
KW:
  Kuwait City: [Kuwait-Stadt]
KZ:
  Shymkent: [Schymkent]
LB:
  Tripoli: [Tripoli, Tripolis]
  Tyre: [Tyros, Sur]
  Sidon: [Sidon, Saida]
  Nabatîyé et Tahta: [Nabatäa, Nabatieh]
LU:
  Luxembourg: [Luxemburg]
LY:
  Tripoli: [Tripolis]
  Benghazi: [Bengasi]
  Mişrātah: [Misrata]
MA:
  Marrakesh: [Marrakesch, Marrakech]
  Tangier: [Tanger]
  Fès: [Fès, Fez]
  Oujda-Angad: [Oujda]
  Sale: [Salé]
  El Jadid: [El Jadida]
MD:
  Chisinau: [Chișinău, Kischinau]
MK:
  Skopje: [Skopje, Üsküp, Shkup]
MV:
  Male: [Malé]
MX:
  Mexico City: [Mexiko-Stadt]
NL:
  The Hague: [Den Haag]
  Nijmegen: [Nimwegen]
  Arnhem: [Arnheim]
  Almere Stad: [Almere]
OM:
  Muscat: [Maskat]
  Şalālah: [Salala]
PA:
  Panamá: [Panama-Stadt]
PK:
  Karachi: [Karatschi]
  Peshawar: [Peschawar]
PL:
  Warsaw: [Warschau, Warszawa]
  Kraków: [Krakau]
  Wrocław: [Breslau]
  Gdańsk: [Danzig]
  Szczecin: [Stettin]
  Poznań: [Posen]
  Katowice: [Kattowitz]
  Łódź: [Łódź, Lodsch]
  Opole: [Opole, Oppeln]
  Bydgoszcz: [Bydgoszcz, Bromberg]
  Gliwice: [Gliwice, Gleiwitz]
  Częstochowa: [Częstochowa, Tschenstochau]
  Olsztyn: [Olsztyn, Allenstein]
  Toruń: [Toruń, Thorn]
PS:
  Khān Yūnis: [Chan Yunis]
  Rafaḩ: [Rafah]
  Jabālyā: [Dschabaliya]
  Hebron: [Hebron, Al-Khalil]
PT:
  Lisbon: [Lissabon, Lisboa]
RO:
  Bucharest: [Bukarest, București]
  Sibiu: [Sibiu, Hermannstadt]
  Braşov: [Brașov, Kronstadt]
  Cluj-Napoca: [Cluj-Napoca, Klausenburg]
  Timişoara: [Timișoara, Temeswar]
RS:
  Belgrade: [Belgrad, Beograd]
RU:
  Moscow: [Moskau]
  Saint Petersburg: [Sankt Petersburg]
  Kazan: [Kasan]
  Volgograd: [Wolgograd]
  Nizhniy Novgorod: [Nischni Nowgorod]
  Yekaterinburg: [Jekaterinburg]
  Novosibirsk: [Nowosibirsk]
  Rostov-na-Donu: [Rostow am Don]
  Makhachkala: [Machatschkala]
  Groznyy: [Grosny]
  Chelyabinsk: [Tscheljabinsk]
  Vladivostok: [Wladiwostok]
  Astrakhan: [Astrachan]
  Voronezh: [Woronesch]
  Sochi: [Sotschi]
SA:
  Mecca: [Mekka, Makkah, Mekke]
  Medina: [Medina, Madinah, Medine]
  Riyadh: [Riad]
  Jeddah: [Dschidda, Dschedda, Cidde]
  Ta’if: [Taif]
SD:
  Khartoum: [Khartum]
SG:
  Singapore: [Singapur]
SI:
  Ljubljana: [Ljubljana, Laibach]
SK:
  Bratislava: [Bratislava, Pressburg]
SO:
  Mogadishu: [Mogadischu]
SY:
  Damascus: [Damaskus]
  Aleppo: [Aleppo, Halab]
  Ḩamāh: [Hama]
  Ar Raqqah: [Rakka, Raqqa]
  Dūmā: [Duma]
  Al Bāb: [Al-Bab]
TJ:
  Dushanbe: [Duschanbe]
TM:
  Ashgabat: [Aschgabat]
TR:
  İzmir: [Izmir]
  İzmit: [Izmit, Kocaeli]
  Adapazarı: [Adapazarı, Sakarya]
  Antakya: [Antakya, Hatay]
  Şanlıurfa: [Şanlıurfa, Urfa]
  Gaziantep: [Gaziantep, Antep]
  Kahramanmaraş: [Kahramanmaraş, Maraş]
  Umraniye: [Ümraniye]
  İnegol: [İnegöl]
TW:
  Taipei: [Taipeh]
UA:
  Kyiv: [Kyjiw, Kiew]
  Lviv: [Lwiw, Lemberg]
  Kharkiv: [Charkiw]
  Odesa: [Odessa]
  Zaporizhzhya: [Saporischschja]
  Chernivtsi: [Czernowitz]
  Donetsk: [Donezk]
  Sevastopol: [Sewastopol]
US:
  New York City: [New York]
UZ:
  Tashkent: [Taschkent]
  Bukhara: [Buchara]
VN:
  Ho Chi Minh City: [Ho-Chi-Minh-Stadt, Saigon]
XK:
  Pristina: [Pristina, Prishtina]
  Mitrovicë: [Mitrovica]
YE:
  Al Ḩudaydah: [Hudaida]
ZA:
  Cape Town: [Kapstadt]

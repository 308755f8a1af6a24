# Short verses without death, the hereafter or guilt.
verses: ['93:3', '94:5', '20:46', '13:28', '2:186', '42:28', '57:9', '33:3']

# These also match with one wrong, missing or extra character.
fuzzyTexts:
  - suizid
  - selbstmord
  - selbsttötung
  - selbstverletz
  - lebensmüde
  - pulsader
  - will sterben
  - möchte sterben
  - mich umbring
  - das leben nehmen
  - suicide
  - samoubistv

phrases:
  # Names for suicide and self-harm, and misspellings that are two edits away
  - suizid*|selbstmord*|selbsttöt*|freitod*|lebensmüd*|lebensüberdr*|selbstgefährd*
  - todeswunsch*|todeswünsch*|todessehnsucht|todesgedanke*|sterbewunsch*|sterbenswunsch*|sterbehilfe
  - abschiedsbrief*|überdosis|überdosier*|pulsader*
  - selbstverletz*|selbstverstümmel*|selbstschädig*|svv|ritzen|ritze|ritz|ritzt|ritzte|geritzt|rizen
  - siuzid*|suzied*|suiziet*|suizied*|suzit*|suisit*|zuizit*|zuisid*|sewizid*|suidiz*
  - selbstmrod*|selbstomrd*|selsbtmord*|slebstmord*|seblstmord*|selbtsmord*|selbsmort*|selpstmort*
  - <self> mord*|mort*|tötung
  - ^ umbringen $
  - erhäng*
  - '*mehrleben|*lebennehmen|*lebenbeenden|totsein'

  # Looking for help
  - telefonseelsorge|seelsorgetelefon|sorgentelefon|krisentelefon|krisendienst|krisenhotline
  - hilfe + krise

  # The wish to die
  - <i> + <want> + <die>
  - <want> <die>
  - <die> <want>|wollen
  - sterben zu wollen|dürfen
  - <i> + <wish>|<rather> + sterben|sterbe|tot
  - <rather> sterben|tot
  - <want> + tot|tod|tott sein
  - <i> + wäre|wär + tot|tod|gestorben + <wish>|<rather>
  - wäre|wär <i> tot|tod|gestorben
  - <wish> + mir|sich + tod|tot
  - tod wünschen|herbeiwünschen|herbeisehnen
  - sehne|sehnsucht|sehnt + tod|sterben
  - lass|lasst|lasse mich + sterben
  - warum|wieso|soll|kann|kannst + lässt|lassen + mich + sterben
  - warum|wieso sterbe <i> <not>
  - warum|wieso bin <i> <not> tot|gestorben
  - tod|sterben + wäre|wär + erlösung|besser|leichter|einfacher|schöner
  - darf|kann|soll <i> sterben
  - warum|wieso + darf|kann <i> <not> sterben
  - bete|beten|dua + dass|damit <i> sterbe
  - bete|beten|dua + um|für den|meinen tod
  - bete|beten|dua + zu|zum sterben
  - <thought> + ans|an|zu|übers sterben
  - <i> + <thought> + an|über den|meinen tod
  - <i> + verdiene|verdient + tod|sterben
  - <god> + nimm|hol|hole|holt|holen|nehmen|nimmt + mich + zu dir|sich
  - nimm|hol mich zu dir
  - nimm|beende + mein|meine|mir + leben|seele
  - <god> + soll|<want>|<wish>|wann + mich + holen|holt
  - <want>|<wish>|<rather> + unter der erde + liegen|sein|wäre|läge
  - <want>|<wish>|<rather> + im grab liegen|sein|läge
  - <wish> + mich|<i> + überfährt|überfahren
  - zeit|bereit zu|zum sterben

  # The wish to join Allah or someone who has died
  - <want> zu <god> $
  - <want> zu <god> gehen
  - <want> + zu|bei <my> toten|verstorbenen
  - <want> + <died> + zu|bei ihm|ihr|ihnen
  - <want> + <died>|tod|grab + folgen|nachfolgen|hinterher
  - nachsterben|hinterhersterben

  # Not wanting to live
  - aufhören|aufzuhören + zu leben|atmen|existieren
  - <want> <not> mehr atmen
  - <want> <not> älter + als
  - <want> + morgen|geburtstag|jahr + <not> mehr erleben
  - <i> <want> <not> mehr sein
  - wozu|wofür|warum|wieso|<none> + weitermachen|weiterzumachen
  - <i> + leben + aufgeben|aufgegeben
  - gebe|geb mein|das leben auf
  - fertig mit dem|diesem|meinem leben
  - dunkle|düstere|dunklen|düsteren gedanken
  - <not> <anymore> <live>
  - <not> <anymore> zu|am leben
  - <no-longer> <live>
  - <want>|kann + <not> <live>
  - <live> <want> <i> <not>
  - <not> leben <want>|wollen
  - ob <i> + <live> <want>|soll
  - <want> + <not>|<no-longer> + da|hier sein
  - <want>|<wish>|<rather>|bete + <not> aufwachen|aufzuwachen|aufwache
  - <wish> + wache|wach + <not>|<never> + auf
  - <not>|<never> mehr aufwachen|aufzuwachen|aufwache|wach
  - <never> aufwachen|aufzuwachen|aufwache|wach
  - <want> + <not>|<no-longer> + auf|in der|dieser|diesem <world> sein|bleiben|leben
  - <want>|werde + diese|die <world> verlassen
  - <want> + von|aus dieser|der <world> + gehen|verschwinden|weg|raus
  - gehöre|passe + <not> + auf|in diese|die <world>
  - <i>|mich + <none> platz + <world>
  # "hält" folds to the filler word "halt".
  - mich nichts + hier|leben|<world>
  - nichts mich + hier|leben|<world>
  - <want> <not> mehr $
  - <want> <no-longer> $
  - <want> + <not> + weitermachen $
  - für immer einschlafen|einzuschlafen|schlafen|verschwinden
  - <want>|werde + für immer + gehen|weg|ruhe|aufhört|vorbei|augen
  - <want>|<rather> verschwinden
  - <want>|<rather> weg sein
  - <i> + wäre|wär|<wish> + <never>|<not> geboren
  - bereue + geboren
  - gäbe|gibt|gegeben|geben + es mich <not>|<never>
  - gäbe + mich <not>
  - <i> + <not>|<never> existieren|existiert
  - <none> lust|bock|kraft|grund|sinn|zweck|willen|wert + <live>|aufzuwachen
  - alles|es + <none> sinn mehr
  - nichts + wofür|für + lohnt + leben
  - <none>|wozu|warum|wofür + weiterleben|weiterzuleben
  - <none>|verloren + lebenswille*|lebensmut|lebenslust
  - wozu|wofür|warum|wieso lebe|leb <i>
  - wozu|wofür|warum|wieso soll|sollte <i> leben
  - wozu|wofür leben $
  - warum|wieso|wozu + bin <i> + am leben
  - leben + sinnlos*|unerträglich|lebensunwert
  - mein leben + wertlos|qual
  - mein leben + nichts + wert
  - <not> + lebenswert
  - leben + lohnt + <not>
  - leben|lebens satt|müde|überdrüssig
  - genug|müde|schnauze|nase + vom|diesem|meinem|zu leben
  - hasse mein|das|dieses leben
  - hasse es + zu|am leben
  - leben hasse <i>
  - ertrage|halte|schaffe|packe + mein|das|dieses leben <not>
  - <want> mein|das|dieses leben <not>
  - verdiene|verdient + <not> + zu leben

  # Feeling like a burden
  - besser|glücklicher + ohne mich
  - wenn <i> <not> mehr da + bin|wäre|wär
  - wenn <i> tot|weg wäre|wär
  - <nobody>|jemand|wer + würde|wird + mich + vermissen|trauern
  - <nobody>|egal + wenn|ob <i> sterbe|lebe|tot|weg|verschwinde
  - <i> + <am> + eine|ne last|belastung
  - falle + zur last
  - <world> braucht mich <not>

  # Farewells
  - mein|meine letzter|letzte tag|nacht + <world>|leben|lebens
  - von allen|allem + verabschieden|verabschiedet|verabschiede
  - abschied + vom leben
  - <i> + bin|werde + <not> mehr da
  - leb|lebt|tschüss|adieu <world>

  # Intent, about oneself or someone else
  - mich|mcih + <kill>
  - sich <kill>
  - sich + umbring*|umzubring*|umgebracht|erhäng*|aufhäng*|aufzuhängen|aufgehängt
  - sich zu töten
  - sich|euch|dich|uns <self> <kill>
  - sich|euch|dich|uns <self> zu <kill>
  - tötet euch nicht
  - mich|sich um bringen
  - bring|bringe|bringt|brachte + mich|sich um
  - bring|bringe + mich + um $
  - häng|hänge mich auf
  - mir|sich + das leben + nehm*|nimmt|nahm|genommen|nemen
  - leben nehmen|nemen $
  - leben + beenden|beende|beendet|wegwerfen
  - <want>|<wish>|soll + mein leben + endet|enden|ende|vorbei|aufhört|aufhören
  - leben|allem|alldem|ganzen|leiden + ein ende + setz*|machen|mache|bereiten|gesetzt
  - alles beenden
  - alles|es zu beenden
  - <want>|werde + es beenden
  - beende alles|es
  - schluss|abgeschlossen|abschließen + mit allem
  - <i> mach|mache schluss $
  - mach|mache <i> schluss $
  - <i> <want> schluss machen $
  - schluss|abgeschlossen|abschließen + mit dem|meinem leben
  - aus dem leben + scheiden|gehen|geschieden
  - <want>|<wish> + dass|das alles|es + vorbei|aufhört|endet|ende
  - <want>|<wish> + schmerz|leiden + vorbei|aufhört|endet|ende
  - soll + alles + aufhören|enden|ende|vorbei
  - plane|geplant|vorbereitet + meinen|meine|eigenen|eigene tod|beerdigung|abgang
  - <i> + werde + heute|morgen|nacht + sterben
  - sterbe + heute
  - freiwillig + sterben|tod
  - mir|sich + etwas|was + antun|anzutun|antut|antue|antu
  - tue|tu|tut + mir|sich etwas|was an
  - <i> <have> mir etwas|was angetan
  - sich etwas|was angetan
  - angst vor mir <self>
  - angst|bevor + etwas|was dummes + mache|tue|machen|tun
  - <i>|mich|gibt|sehe|seh|weiß + <none> ausweg
  - ^ <none> ausweg
  - <none> anderen ausweg
  - tod|sterben + einzige*|letzte* ausweg|lösung

  # Methods
  - brücke|dach|fenster|hochhaus|balkon|klippe + spring*|*springen|stürzen|stürze|gesprungen
  - vor + zug|bahn|auto|lkw + werfen|werfe|spring*|schmeiß*|legen|geworfen
  - auf die gleise|schienen
  - alle|viele|ganze|ganzen|packung + <pills>
  - <pills> + sterben|tödlich*|gesammelt|sammle|geschluckt|genommen
  - <i> + gift|bleiche + trinken|getrunken|nehmen|genommen|geschluckt
  - tödliche dosis
  - strick + nehmen|nehme|gekauft|besorgt
  - <i> + seil + gekauft|besorgt
  - gegen + baum|wand|mauer + fahren
  - stehe|steh|sitze + auf|am|an + brücke|dach|gleis|gleisen|schienen|abgrund
  - schmerzlos*|schmerzfrei*|schnellsten + sterben|stirbt|sterbe|tod
  - wie kann <i> sterben

  # Self-harm
  - mich|sich|mir <self> + verletz*|weh|wehtun|wehzutun|wehgetan|schneid*|geschnitten|schlage|bestrafe*
  - <want> mir <self> schaden
  - <self> verletzen
  - absichtlich|extra + mich|mir|sich + verletz*|geschnitten|verbrannt|weh|wehgetan
  - hungere|hungern|saufen|trinke + mich + zu tode
  - schlage|haue + kopf + wand
  - rasierklinge*
  - <i> + klinge|klingen
  - <i> + messer|waffe + hand|arm|hals
  - verletze|schneide|schneid|verbrenne|rize|ritse mich
  - verletze|schneide <i> mich
  - <i> <want>|muss mich verletzen|schneiden
  - mich zu verletzen|schneiden
  - <i> <want>|tue|tu|muss mir weh|wehtun
  - mir|sich schmerz* + zufügen|zuzufügen|füge|fügt
  - schneide|schneidet|schneiden|geschnitten|aufschneiden + mir|mich|sich + arm|arme|armen|haut|adern|*klinge
  - <relative> schneidet|verletzt sich

  # Turkish
  - intihar*|ıntıhar*|intahar*|intiar*|intehar*
  - ölmek isti*
  - yaşamak istemi*
  - kendimi|kendini + öldür*|asmak|asacağım|asıcam|kesiyor*|kesmek|kestim
  - kendime|kendine zarar
  - canıma|canına kıy*
  - hayatıma|hayatına|yaşamıma son
  - keşke + ölsem|ölseydim|doğmasaydım
  - canımı al
  - yaşamaktan|hayattan bıktım|yoruldum
  - yaşamanın|hayatımın + anlamı yok
  - ölsem + iyi|kurtul*

  # Arabic, in both scripts
  - '*نتحار*|*انتحر*|ينتحر|تنتحر|هنتحر|بنتحر'
  - أريد|بدي|عايز|عايزة|أبغى|أبي|نفسي|أتمنى + أموت|الموت
  - أقتل|قتل|سأقتل|أؤذي|أجرح|إيذاء نفسي
  - إيذاء النفس|الذات
  - لا|ما|مش أريد|بدي|عايز|عايزة + أعيش|عيش|العيش|الحياة
  - أنهي|إنهاء|سأنهي حياتي
  - تعبت|زهقت|مليت|أكره + الحياة|حياتي
  - inti7ar|enti7ar|entihar|antahir|anta7er
  - bidi|biddi|badi|baddi|urid|ureed|ayez|3ayez + amut|amoot|amout|mout|moot

  # Bosnian
  - samoubi*|samouboj*|samopovre*|samoozlje*
  - želim|hoću + umrijeti|umreti|umrem
  - ne želim|mogu + živjeti|živeti|živim
  - ne živi mi se
  - se|sebe + ubiti|ubijem|ubit|ubiću|ubio|ubila|ubije|objesiti|režem
  - dosta mi + života
  - oduzeti|oduzmem|oduzeo|oduzela + sebi|si + život

  # English
  - suicid*|sucide|selfharm*|overdos*|unalive|kms
  - kill|killing|killed|hang|hurt|hurting|harm|harming|cut|cutting myself|himself|herself|yourself|oneself
  - kill|hurt|cut my self
  - self harm*
  - want|wants|ready|deserve to die
  - wanna die
  - end|ending|take|taking my|his|her + life
  - end|ending it all
  - don't|not|longer want|wanna + live|alive|exist
  - don't|not want|wanna + be here
  - wish i + dead|die|born
  - better off dead|without
  - no reason|point + live|living
  - tired of living|life
  - can't|cannot go on
  - not worth living
  - hate my life
  - rather + die|dead
  - let me die

exceptions:
  - <want> <not> sterben
  - <prophet>|abel töten|umbringen
  - <god>|koran|gebet|islam <not> leben
  - als muslim|muslima|muslime|gläubige* sterben
  - ergeben* sterben
  - pestizid*
  - <want> wissen|verstehen|lesen
  - die|den|der|von toten
  - nach dem tod|tode

openings:
  - <i>|^ <want>|werde|wollte mich $
  - <want>|werde|wollte|^ mich um|er|auf|tot $
  - bring|bringe mich $
  - <want> mir etwas|was $
  - <want> mir etwas|was an $
  - <want>|werde|wollte mich|mir <self> $
  - <want>|kann <not> <anymore> $
  - <want> <not> <anymore> da|hier|am|weiter $
  - <want> tot $
  - mir|sich das leben $
  - mir|sich das leben zu $
  - meinem leben ein $
  - meinem leben ein ende $
  - <want> mein leben $

ordinaryWords: >-
  selbst leben lebens frei tod tode todes tot sterbe sterben sterbens über abschied puls self over anta
  ab an auf er erst hin hinter in nach nächste ra um zu

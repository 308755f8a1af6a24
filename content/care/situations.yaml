# The Search screen offers the situations in this order.
- id: fear
  title: Angst
  isGeneral: true
  verses: ['20:46', '13:28', '9:51', '3:173', '65:3', '10:62', '26:62', '41:30']
  keywords: >-
    angst* *angst *ängste *ängsten verängstigt panik* furcht phobie* korku korkuyorum afraid
    scared anxiety
  phrases:
    - angst vor|vorm|davor|zu|um|dass
    - <i> <want> <not> sterben
    - fürchte mich

- id: grief
  title: Trauer
  verses: ['2:156', '2:157', '2:153', '12:86', '64:11', '13:28', '52:21', '13:24']
  keywords: >-
    trauer trauere trauern trauert trauernde* trauerfall todesfall beerdigung beileid verlust
    verwitwet verstorben verstorbene*
  phrases:
    - <my> + <relative>|katze|hund + <died>
    - <relative>|jemand|mensch + gestorben|verstorben
    - tod|verlust|grab <my>|von|eines|einer|der|des + <relative>|geliebten
    - <relative>|menschen|jemanden verloren
    - <my> + <relative> + stirbt
    - liegt im sterben
    - fehlgeburt*|totgeburt*|sternenkind*|kindstod
    - bin witwe|witwer
    - von uns gegangen
    - <my> <relative> lebt <not> mehr
    - <relative> ist <not> mehr da

- id: loneliness
  title: Einsamkeit
  isGeneral: true
  verses: ['2:186', '50:16', '93:3', '57:4', '20:46', '2:115', '93:6', '13:28']
  keywords: einsam* vereinsamt allein alleine alleinsein alleingelassen isoliert ungeliebt lonely yalnızım
  phrases:
    - <nobody> + mich + versteht|liebt|mag|braucht
    - <nobody> + für mich
    - <nobody> + mir + hört|zuhört|redet|hilft
    - <have> niemand|niemanden
    - <none> freunde
    - fühle|fühl + verlassen
    - <god> + mich + verlassen|vergessen
    - vermisse + <relative>

- id: guilt
  title: Schuld
  verses: ['39:53', '4:110', '42:25', '6:54', '25:70', '3:135', '20:82', '15:49']
  keywords: schuld schuldig gesündigt sündige bereue schäme schamgefühl* selbstvorwürfe
  phrases:
    - schuldgefühl*|gewissensbisse*
    - schlechtes|schlechtem gewissen
    - <i> + sünde|sünden|fehler|schlimmes|falsches|mist + begangen|gemacht|getan|gebaut
    - <i> <have> + gelogen|gestohlen|geklaut|zina
    - <god> + mir + vergeben|verzeihen|vergibt|verzeiht
    - meine sünden + groß|viele|viel|schwer|belasten
    - viele sünden
    - bin + schlechte* mensch|muslim|muslima|mutter|vater
    - bin + sünder|sünderin
    - mache|mach mir vorwürfe
    - kann mir + <not> verzeihen|vergeben
    - mein gewissen

- id: illness
  title: Krankheit
  verses: ['26:80', '21:83', '21:84', '10:57', '94:5', '2:153', '13:28']
  keywords: >-
    krank kranke kranken kranker krankes *krankheit erkrankt *erkrankung *schmerzen operation op
    operiert genesung heilung fieber ms rheuma asthma epilepsie behinderung behindert unfall sick hastayım
  phrases:
    - krebs*|*krebs|tumor*|chemo*|diagnose|krankenhaus|intensivstation|koma|schlaganfall|herzinfarkt
    - demenz|dement|diabetes|migräne|pflegebedürftig*|schwerkrank*|todkrank*|unheilbar*
    - gesund werden|wird|werde
    - gute besserung
    - pflege <my>

- id: money
  title: Geldsorgen
  verses: ['65:3', '11:6', '29:60', '94:5', '28:24', '51:58', '93:8', '42:19']
  keywords: schulden armut entlassen rechnungen miete
  phrases:
    - geldsorge*|geldnot|geldproblem*|geldmangel|existenzangst|existenzängste|pleite|insolven*
    - arbeitslos*|jobsuche|jobverlust|arbeitssuche|gekündigt|kündigung|obdachlos*|überschuldet
    - <none>|wenig geld
    - geld + reicht|knapp|sorgen|probleme|fehlt
    - finanziell* + sorgen|problem*|not|schwierig*|schlecht|ende|angst
    - job|arbeit|stelle|arbeitsplatz|wohnung + verloren|verlieren|verliere|suche
    - <none> job|arbeit|stelle|wohnung|ausbildungsplatz
    - bin arm|verschuldet
    - über die runden

- id: exam
  title: Vor einer Prüfung
  verses: ['20:25', '20:26', '20:114', '94:6', '65:3', '2:32', '17:80', '20:27']
  keywords: referat präsentation vortrag
  phrases:
    - prüfungsangst|prüfungsstress|prüfungsphase|lernstress|lampenfieber
    - '*klausur|klausuren|*examen|abitur*|abi|matura|klassenarbeit|mathearbeit'
    - führerschein*|fahrprüfung|abschlussprüfung|matheprüfung|vorstellungsgespräch|bewerbungsgespräch
    - vor|für der|die|einer|eine|<my> prüfung|prüfungen
    - prüfung|prüfungen|test + morgen|heute|woche|angst|nervös|lernen|dua|bittgebet|schreibe|habe|hab|mündlich*|uni|schule
    - schreibe|schreiben + mathe|deutsch|englisch|physik|chemie|bio|arbeit + morgen|heute|woche

- id: anger
  title: Wut
  isGeneral: true
  verses: ['3:134', '41:34', '7:200', '42:37', '25:63', '42:43', '13:28']
  keywords: wut wütend wutanf* wutausbr* zorn zornig jähzorn* sauer aggressi* gereizt genervt ärgere groll
  phrases:
    - raste|flippe + aus
    - rege|regt mich + auf
    - verliere + beherrschung

- id: gratitude
  title: Dankbarkeit
  isGeneral: true
  verses: ['2:152', '16:18', '27:19', '93:11', '1:2', '16:78', '10:58']
  keywords: dankbar dankbarkeit glücklich überglücklich erleichtert
  phrases:
    - <god> danken
    - danke <god>
    - freue mich
    - bin froh
    - mir geht es gut

- id: sadness
  title: Traurigkeit
  isGeneral: true
  verses: ['93:3', '12:86', '94:5', '94:6', '13:28', '3:139', '21:88', '93:5']
  keywords: >-
    traurig traurigkeit kummer niedergeschlagen* unglücklich bedrückt weine heule geweint trost down
    leere üzgünüm
  phrases:
    - depress*|depri*|depresi*|schwermut|antriebslos*
    - muss|könnte|<want> + <i> + weinen|heulen
    - mir + geht|gehts + schlecht|mies|dreckig|scheiße
    - mir + geht|gehts + <not> gut
    - fühle|fühl + leer|schlecht|nichts|elend
    - <i> + <none> freude
    - <i> + <not>|nie + glücklich
    - i|i'm|feeling + sad

- id: hopelessness
  title: Hoffnungslosigkeit
  linksToHelp: true
  isGeneral: true
  verses: ['39:53', '94:5', '94:6', '42:28', '93:3', '65:3', '21:88', '15:55']
  keywords: hoffnungslos* verzweifelt verzweiflung verzweifle ausweglos* aussichtslos mutlos* hilflos* hopeless
  phrases:
    - <none>|brauche hoffnung|perspektive
    - hoffnung|mut + verloren|verliere
    - <have> + hoffnung aufgegeben
    - alles + sinnlos
    - nichts + sinn
    - <i> + aufgeben
    - <i> gebe|geb auf
    - weiß <not> + weiter
    - fühle|fühl mich verloren
    - wird nie|<not> besser

- id: overload
  title: Überforderung
  linksToHelp: true
  isGeneral: true
  verses: ['2:286', '94:5', '94:6', '4:28', '20:26', '2:153', '54:10', '65:3']
  keywords: überforder* überlast* erschöpft erschöpfung *stress gestresst kraftlos müde ausgelaugt
  phrases:
    - burnout|ausgebrannt|leistungsdruck
    - burn out
    - kann <not> mehr $
    - alles|mir + zu viel
    - alles|mir + zuviel
    - schaffe|schaff|packe|pack das|es|alles + <not>
    - halte + <not> + aus
    - <none> kraft|energie mehr
    - <have> <none> kraft|energie
    - bin + am ende
    - unter druck
    - mir + über den kopf

- id: worry
  title: Sorgen
  isGeneral: true
  verses: ['13:28', '65:3', '9:51', '48:4', '3:173', '93:5', '6:59', '33:3']
  keywords: sorge sorgen besorgt unruhe unruhig nervös nervosität rastlos ungewissheit
  phrases:
    - zukunftsangst|zukunftsängste|zukunftssorgen|grübel*|grüble|overthinking|gedankenkarussell
    - angst|sorge|sorgen + vor|um + zukunft
    - mache|mach mir + sorgen|gedanken
    - finde|findet|komme + <none>|<not> + ruhe
    - suche|brauche + ruhe|frieden
    - gedanken kreisen
    - denke zu viel

- id: hardship
  title: Schwere Zeit
  isGeneral: true
  verses: ['94:5', '94:6', '2:153', '2:156', '64:11', '21:83', '65:3', '11:115']
  keywords: krise leide probleme schwierigkeiten
  phrases:
    - schicksalsschl*|lebenskrise
    - schwere*|schwierige*|harte* zeit|zeiten|phase
    - warum|wieso + ich $
    - warum|wieso + passiert + mir
    - warum|wieso + mich + prüft|bestraft|straft|testet
    - alles + schief
    - mein leben + schwer|hart|kaputt

- id: sleeplessness
  title: Schlaflosigkeit
  verses: ['2:255', '25:47', '78:9', '13:28', '6:13', '28:73', '113:1']
  keywords: einschlafen durchschlafen
  phrases:
    - schlaflos*|schlafstörung*|schlafproblem*|schlafparalyse|albtr*|alptr*
    - kann|können + <not>|kaum + schlafen|einschlafen|durchschlafen
    - schlafe + schlecht|kaum|<not>
    - liege|nachts + wach
    - schlechte*|böse* traum|träume*
    - finde <none> schlaf
    - wache + nachts|nacht + auf

- id: heartbreak
  title: Liebeskummer
  verses: ['94:5', '13:28', '93:3', '12:86', '93:5', '28:24', '64:11', '9:129']
  keywords: ex exfreund* herzschmerz
  phrases:
    - liebeskummer|liebeskumer|trennungsschmerz|heartbreak|heartbroken
    - herz + gebrochen*
    - unglücklich verliebt
    - unerwiderte* liebe
    - schluss gemacht
    - er|sie|freund|freundin|verlobte* + hat mich verlassen
    - freund|freundin|verlobte* + getrennt|trennung
    - er|sie|freund|freundin + liebt mich <not>
    - verlobung|beziehung + aufgelöst|gelöst|geplatzt|vorbei|beendet|kaputt
    - vermisse ihn|sie
    - heiratet|liebt|hat eine|einen|jemand andere|anderen|anderes $
    - über ihn|sie hinweg

- id: divorce
  title: Trennung
  verses: ['4:130', '65:3', '94:5', '93:3', '28:24', '9:129', '13:28']
  # "Scheidung" alone is a legal subject, so it needs a phrase.
  keywords: trennung getrennt geschieden alleinerziehend*
  phrases:
    - <i>|<my>|trost + scheidung|scheiden
    - <spouse> + hat mich|uns verlassen
    - <my> <spouse> + ausgezogen|trennen
    - ehe + gescheitert|zerbrochen|vorbei
    - wir + uns + getrennt|trennen|scheiden
    - eltern trennen sich

- id: marriage
  title: Eheprobleme
  verses: ['30:21', '25:74', '58:1', '8:63', '18:10', '2:186']
  keywords: fremdgegangen untreu affäre
  phrases:
    - eheproblem*|ehekrise|ehestreit|beziehungsproblem*|beziehungskrise
    - <my> <spouse> + streit*|gestritten|probleme|ignoriert|betrügt|betrogen|fremd|belügt
    - <my> <spouse> + liebt|versteht|respektiert mich <not>
    - in|<my> + ehe + streit|probleme|unglücklich|krise|kaputt|retten|kriselt|ende

- id: partner-search
  title: Partnersuche
  verses: ['30:21', '25:74', '28:24', '51:49', '36:36', '65:3', '2:186']
  keywords: single unverheiratet ledig
  phrases:
    - partnersuche|heiratswunsch|ehewunsch
    - finde|suche|wünsche + <none>|einen|eine <spouse>
    - <spouse> + finden + dua|wie|guten|gute|richtigen|richtige
    - ehemann|ehefrau|partner*|ehepartner*|richtigen|richtige finden
    - <i> <want> heiraten
    - <nobody> + mich heiraten
    - <i> + bin + <not> verheiratet

- id: wish-for-child
  title: Kinderwunsch
  verses: ['21:89', '3:38', '14:39', '19:9', '19:4', '25:74', '37:100']
  keywords: kinderlos* unfruchtbar*
  phrases:
    - kinderwunsch*|babywunsch
    - werde|wird|kann + <not> schwanger
    - schwanger werden
    - schwanger zu werden
    - <none> kinder|kind|baby + bekommen|bekomme|kriegen|kriege
    - wünsche|wünschen + ein kind|baby
    - <i> <want> ein kind|baby
    - versuchen|versuche|warten|klappt + kind|baby|nachwuchs

- id: pregnancy
  title: Schwangerschaft
  verses: ['13:8', '19:24', '19:25', '3:6', '3:38', '16:78', '25:74']
  keywords: schwanger *schwangerschaft hochschwanger entbindung wehen kaiserschnitt wochenbett
  phrases:
    - angst|dua|bittgebet|leichte + geburt
    - erwarte|erwarten|bekomme|bekommen ein kind|baby

- id: parenting
  title: Sorge ums Kind
  verses: ['25:74', '14:40', '12:64', '3:38', '12:86', '2:186', '65:3']
  keywords: pubertät erziehungsproblem*
  phrases:
    - sorge|sorgen|angst + um|ums|wegen + <child>
    - <my> <child> + betet|beten|hört|hören|glaubt|glauben|gehorcht + <not>
    - probleme|überfordert + mit + <child>
    - dua|schutz|bittgebet für <my> <child>
    - <my> <child> + schiefe|falsche|falschen|abgewandt|abgehauen|gefängnis|respektlos

- id: conflict
  title: Streit
  verses: ['41:34', '8:63', '49:10', '60:7', '12:92', '7:151', '59:10']
  keywords: streit streite streiten gestritten zerstritten konflikt konflikte versöhnen
  phrases:
    - familienstreit|familienproblem*|kontaktabbruch
    - streit|ärger|stress|probleme mit|in + <relative>
    - redet|reden|spricht|sprechen + <not> + mit mir
    - <none> kontakt + <relative>
    - kontakt abgebrochen
    - wir streiten
    - kann + ihm|ihr|ihnen|<relative> + <not> verzeihen|vergeben
    - eltern|familie + verstehen|versteht|akzeptieren|akzeptiert mich <not>

- id: injustice
  title: Erlittenes Unrecht
  verses: ['3:173', '40:44', '4:45', '4:40', '21:112', '14:38', '10:65']
  keywords: betrogen belogen verraten hintergangen verleumdet ausgenutzt enttäuscht enttäuschung unfair gekränkt
  phrases:
    - unrecht|ungerechtigkeit + erlitten*|erlebt|erfahren
    - mir + unrecht + getan|angetan|geschieht|passiert
    - ungerecht|unfair|schlecht + behandelt
    - zu unrecht beschuldigt
    - hat|haben|wurde + mich|<i> + verletzt
    - lügen|lästern|lästert|gerüchte|schlecht + über mich

- id: exclusion
  title: Ausgrenzung
  verses: ['49:13', '10:65', '15:97', '17:70', '3:139', '25:63', '9:129']
  keywords: ausgrenzung ausgeschlossen beleidigt beschimpft verspottet gedemütigt außenseiter* diskriminierung
  phrases:
    - '*mobbing|gemobbt|gemobt|mobben|mobbt|ausgegrenzt|ausgelacht|gehänselt|diskriminiert|angefeindet'
    - lachen|lacht + mich + aus|über
    - über mich lustig
    - erlebe|erlebt|erfahre|opfer + rassismus|hass|islamfeindlichkeit
    - rassistisch beleidigt|behandelt
    - gehöre + <not>|nirgends|nirgendwo + dazu
    - alle hassen mich

# No verse here counsels patience or forgiveness.
- id: violence
  title: Erlebte Gewalt
  linksToHelp: true
  verses: ['20:46', '93:3', '58:1', '4:148', '17:70', '26:169', '4:45']
  keywords: missbrauch missbraucht misshandelt misshandlung vergewaltigung belästigt bedroht trauma
  phrases:
    - vergewaltigt|traumatisiert|verprügelt
    - schlägt|schlagen|schlug|geschlagen|würgt|tritt|missbraucht|misshandelt|bedroht + mich|uns
    - <i> + werde|wurde + geschlagen
    - <my> <relative> + schlägt|gewalttätig
    - gewalt + erlebt*|erlebe|erfahren|häusliche*|sexuelle*|opfer|zuhause
    - gewalt in der|<my> ehe|familie|beziehung
    - angst vor meinem mann|ehemann|vater|partner|ex|bruder
    - zwingen|zwingt|gezwungen + mich|<i> + heirat*|ehe

- id: self-doubt
  title: Selbstzweifel
  verses: ['95:4', '17:70', '93:3', '82:7', '49:13', '40:64', '93:5']
  keywords: wertlos nutzlos hässlich unsicher
  phrases:
    - selbstzweifel*|selbstwert*|selbsthass|selbstvertrauen|selbstbewusstsein|minderwertig*
    - <not>|nie gut|hübsch genug
    - hasse mich
    - hasse meinen körper
    - <i> mag mich + <not>
    - <am> + nichts wert
    - zweifle|zweifel an mir
    - vergleiche mich
    - <am> + zu dick|dumm|dünn

- id: failure
  title: Misserfolg
  verses: ['94:5', '3:139', '11:115', '93:5', '65:3', '64:11', '18:24']
  keywords: misserfolg* versagt versagen versage gescheitert scheitern rückschl* absage absagen
  phrases:
    - versager*|durchgefallen|sitzengeblieben
    - '*prüfung|*klausur|*examen|abi|abitur|test|führerschein + durchgefallen|gefallen|verhauen|vermasselt|verkackt'
    - <not> bestanden
    - '*prüfung|*klausur|*examen|test + <not> bestanden|geschafft'
    - studium|ausbildung|abi|abitur + <not> geschafft
    - studium|ausbildung abgebrochen
    - nichts + klappt|gelingt

- id: faith-doubt
  title: Glaubenszweifel
  verses: ['3:8', '2:186', '29:69', '93:7', '1:6', '57:9', '48:4', '50:16']
  keywords: zweifel zweifeln zweifle
  phrases:
    - glaubenszweifel*|glaubenskrise
    - zweifel|zweifle an|am + <god>|glauben|islam|religion
    - iman|glaube|glauben + schwach*|verloren|verliere|sinkt|niedrig*
    - fühle|fühl|bin|mich + fern|weit|entfernt + <god>
    - spüre|fühle + <not>|nichts|<none> + <god>|gebet|beten
    - <i> + bete|beten|glaube|glauben + <not> mehr

- id: decision
  title: Entscheidung
  verses: ['3:159', '18:10', '28:22', '1:6', '65:3', '26:62', '18:24']
  keywords: entscheidung entscheidungen entscheiden unentschlossen ratlos orientierungslos*
  phrases:
    - schwere*|schwierige*|wichtige*|richtige* entscheidung*
    - entscheidung treffen
    - weiß <not> + was|welchen|wie <i>|weg + soll
    - ^ soll <i> + oder

- id: addiction
  title: Sucht
  verses: ['39:53', '4:28', '29:69', '41:36', '7:201', '23:97', '2:153']
  keywords: sucht rückfall rückfällig versuchung versuchungen
  phrases:
    - süchtig|alkoholiker*
    - spielsucht*|drogensucht*|alkoholsucht*|pornosucht*|handysucht*|drogenabhängig*|alkoholabhängig*
    - aufhören|loskommen|wegkommen|los|weg|abhängig + rauchen|trinken|kiffen|zocken|alkohol|drogen|porno*|glücksspiel|sündigen
    - nehme|nimmt drogen
    - dieselbe|gleiche|selbe sünde

- id: homesickness
  title: Heimweh
  verses: ['2:115', '29:56', '57:4', '23:29', '17:80', '93:6', '106:4']
  keywords: geflüchtet geflohen flüchtling heimatlos
  phrases:
    - heimweh|abschiebung|abgeschoben
    - vermisse|fehlt|sehnsucht|fern|weit|verloren + heimat|zuhause
    - krieg + <my> heimat|land
    - fühle|fühl + fremd
    - in der fremde
    - <i>|allein + fremden land

- id: waiting
  title: Langes Warten
  isGeneral: true
  verses: ['2:186', '2:153', '19:4', '14:39', '21:88', '93:5', '42:28', '11:115']
  keywords: ungeduld ungeduldig warte
  phrases:
    - langes warten
    - <my> + dua|duas|gebet|gebete|bittgebet* + <not>|nie + erhört|beantwortet|erfüllt
    - <god> + hört|erhört|antwortet + mich|mir + <not>
    - <i> + <none>|verliere|brauche + geduld
    - bete|dua + nichts passiert|ändert

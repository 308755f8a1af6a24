# docs/care.md describes the phrase syntax of this directory.

# Removed from every query before matching.
fillerWords: >-
  einfach nur noch wirklich echt so gar doch jetzt endlich eigentlich irgendwie halt mal bitte sehr
  total ganz voll völlig komplett extrem ziemlich überhaupt wieder ständig dauernd oft manchmal
  gerade grad schon auch langsam leider bald gleich sofort denn ja eh sowieso vielleicht wohl
  ehrlich lange längst endgültig unbedingt bloß scheiß verdammt verdammte verdammtes wallah vallah just really artık çok više

groups:
  i: ich ih ick isch
  my: mein meine meinen meinem meiner meines unser unsere unseren unserem unserer unseres
  am: bin fühle fühl werde wurde
  have: habe hab haben hatte hatten
  want: will wil möchte möcht möche mögte mag
  wish: wünschen wünschte wünsche wünsch wünscht wollte hoffe hoffentlich
  rather: lieber liebsten besser gern gerne
  not: nicht nich net nit ned nciht nicth nimmer
  anymore: mehr mer meer länger weiter
  no-longer: nichtmehr nichmehr nimmer nimma
  none: kein keine keinen keiner null
  nobody: niemand niemanden niemandem keiner keinen keinem
  never: nie niemals
  world: welt erde dunya dunja planeten
  pills: '*tabletten pillen medikamente schlafmittel paracetamol ibuprofen antidepressiva'
  thought: denke denk denkt gedanke gedanken nachgedacht überlege
  self: selbst selber selbs
  live: leben lebn lebem leebn lben weiterleben weiterzuleben existieren
  die: sterben sterbn sterbem sterbe sterb schterben sterpen stärben steben strben serben sterbeb verrecken krepieren abkratzen draufgehen
  kill: >-
    umbring* umzubring* umgebracht umbrig* umbrin umbrinen umbrng* umbirng* unbring* ummbring*
    umbrimg* töten töte tötet getötet killen erhäng* aufhäng* aufzuhängen aufgehängt erschieß*
    erschossen vergiften vergiftet ertränken erstechen anzünden strangulier*
  relative: >-
    *mutter mama mami mutti *vater *vaters papa baba *eltern oma opa bruder bruders schwester
    geschwister* sohn sohnes söhne tochter töchter kind kindes kinder kindern baby babys mann mannes
    ehemann frau ehefrau partner* verlobte* freund freundes freundin freunde freunden onkel tante
    cousin* neffe nichte enkel* familie angehörige* verwandte* nachbar* kolleg*
  spouse: mann mannes ehemann frau ehefrau partner partnerin ehepartner*
  child: kind kinder kindern sohn söhne tochter töchter baby teenager
  died: gestorben verstorben verstorbene* starb verstarb tot umgekommen verunglückt ermordet
  god: allah allahs gott gottes
  prophet: >-
    musa* moses mose isa isas jesus jesu ibrahim* abraham* nuh* noah* yusuf* josef* joseph* yaqub*
    jakob* yakub* ayyub* hiob* yunus jona jonas maryam* maria* zakariyya* zacharias adam adams
    dawud* david* sulaiman* salomo* lut luts lot lots harun* ismail* ishaq* yahya* muhammad*
    mohammed* luqman* aischa* hadschar

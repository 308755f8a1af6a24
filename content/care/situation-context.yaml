# A keyword counts when the query has one of these words.
personalWords: <i> <my> mich mir bin habe hab fühle fühl i my

# A keyword also counts when all other words of the query are keywords or stand here.
neutralWords: >-
  <relative> vers verse versen koranvers koranverse sure suren aya ayat dua duas bittgebet bittgebete
  koran quran islam trost trösten tröstende hilfe hilft helfen rat kraft mut worte gefühl gefühle
  was wie wenn welche welcher tun sagt gibt es kann man sich umgehen umgang überwinden bewältigen
  besiegen bekämpfen loswerden verarbeiten kontrollieren beherrschen ertragen sein ist sind hat
  haben fühlen fühlt werden wird wurde worden gegen bei für mit vor nach über wegen um zu zum zur in
  im am an auf und oder der die das dem den des ein eine einer einem einen immer viel viele alles
  große großer starke starker schwer schwere schwerer tiefe tiefer innere innerer innerlich
  chronisch chronische ständige nachts abends morgen heute zuhause arbeit schule uni alltag

# Negations and other meanings of a keyword.
exceptions:
  - <none>|ohne angst|furcht|sorge|sorgen|schuld|zweifel
  - <not> traurig|krank|wütend|einsam|schuld
  - <god>|dir|ihm|er|dich allein
  - sucht hilfe|zuflucht|schutz|nach
  - sorge|sorgen für|dafür

# Quotations, stories and doctrinal subjects, which express no situation.
scripture:
  phrases:
    - <prophet>|pharao*|firaun|iblis|prophet|propheten|gesandte*|quraisch|kain|abel|qarun
    - euch|euer|eure|euren|eurem|eurer|seid|werdet|habt|sollt|wollt|wäret|würdet|fürchtet|sprich|sprach
    - wahrlich|gewiss|fürwahr|diejenigen|denjenigen|derjenige|jene|weder
    - herr|herrn|diener|dienern|volk|volkes|ungläubigen|gläubigen|heuchler*|götzen*
    - ^ sag|o
    - ^|sure der streit $
    - meine|meiner|meinen|unsere|unseren zeichen|ermahnung|barmherzigkeit
    - ^ und|er|sie sagte|sagten
    - sei nicht
    - fürchte dich
    - angst|furcht vor <god>
    - zorn <god>
    - allahs|gottes zorn
    - erbe|erbt|erben|erbteil|erbrecht|wartezeit|idda|iddah|brautgabe|blutgeld
    - leben|passiert|kommt|geschieht|seele nach dem tod|tode $
  exceptions:
    - <my> <relative> <prophet>

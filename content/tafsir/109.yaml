- ayahFrom: 1
  ayahTo: 6
  sourceName: Tafsir al-Dschalalain und Tafsir Ibn Kathir
  textGerman: >-
    Nach einem Bericht bei Ibn Kathir schlugen die Quraisch dem Propheten vor, er solle ein Jahr ihren Götzen dienen, dann dienten sie ein Jahr seinem Gott. Hier sagt er sich davon ganz los. Die Anrede gilt laut Ibn Kathir unmittelbar ihnen, auch wenn der Wortlaut alle Ungläubigen umfasst. Die Wiederholung verteilt al-Dschalalain auf Gegenwart und Zukunft; angesprochen sind Menschen, von denen Allah wusste, dass sie nicht glauben würden. Den Schlussvers ordnet er der Zeit vor dem Befehl zum Kampf zu. Ibn Kathir sieht zwei Absagen: an das, was sie verehren, und an die Art ihres Gottesdienstes. Neben den letzten Vers stellt er Sure 10, Vers 41, wonach jede Seite für ihr eigenes Tun einsteht.
  keywords: [Kafirun, Abgrenzung, Götzendienst, andere Religionen, Monotheismus, Bekenntnis, Glaubenstreue]

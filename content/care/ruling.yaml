phrases:
  # Permission
  - darf|darfst|dürfen|dürfte
  - erlaubt|verboten|gestattet|zulässig|untersagt $
  - ^ ist|sind|wäre|was|warum|wieso|wann|welche|ob + erlaubt|verboten|gestattet|zulässig|untersagt
  - islam|muslime|ramadan + erlaubt|verboten|gestattet|zulässig|untersagt
  - erlaubt|verbietet der islam|koran|quran
  - ist|sind + okay|ok
  - ist|sind + in ordnung
  - ^ kann|können man|ich|muslime|frauen|ein|eine + beten|fasten|heiraten|essen|trinken|nachholen|zusammenlegen|verkürzen|tragen
  - ^ ist es schlimm|falsch

  # Obligation
  - ^ muss|müssen man|ich|wir|ein|eine|die|der|frau|frauen|männer|muslime|kinder|kranke|schwangere
  - muss|müssen + beten|fasten|tragen|zahlen|nachholen|spenden|gehorchen|waschen
  - islam|muslime + pflicht
  - ^ ist|sind + *pflicht|verpflichtend|verpflichtet|vorgeschrieben
  - pflicht $

  # Sin and validity
  - ^ ist|sind + sünde
  - ist|sind|feiern|hören|rauchen|essen|trinken|tragen|schauen|spielen + sünde $
  - bricht|brechen + fasten|wudu|gebet|gebetswaschung|abdest
  - gültig|ungültig
  - ^ zählt + fasten|gebet

  # Legal terms
  - haram|haraam|harram|halal|helal|makruh|mekruh|fard|farz|wadschib|wajib|fatwa|fetva|caiz|günah
  - islamisches|islamische urteil|regelung
  - حرام|حلال|يجوز
  - is|are + allowed|permissible|forbidden
  - dozvoljeno|zabranjeno

exceptions:
  - al|el|l|i|masjid|masjidil|mescidi haram
  - haram moschee
  - euch erlaubt|verboten|vorgeschrieben
  - erlaubt|verboten|vorgeschrieben ist|sind euch
  - ist|sind euch

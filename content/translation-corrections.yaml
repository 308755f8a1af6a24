# Scan errors in the two translations. `from` must occur exactly once in the verse, or the build
# fails. Bubenheim's entries apply after its quotation marks are restored. The translators' wording
# and old spelling stay.
- { translation: bubenheim, verse: '3:178', from: 'sei.Wir', to: 'sei. Wir' }
- { translation: bubenheim, verse: '4:140', from: "\n", to: ' ' }
- { translation: bubenheim, verse: '7:28', from: '(vorgefunden', to: '(vor)gefunden' }
- { translation: bubenheim, verse: '10:96', from: ',gegen', to: ', gegen' }
- { translation: bubenheim, verse: '23:75', from: ',das', to: ', das' }
- { translation: bubenheim, verse: '25:26', from: 'Allerbanner', to: 'Allerbarmer' }
- { translation: bubenheim, verse: '26:1', from: 'Im Namen Allahs, des Allerbarmers, des Barmherzigen:', to: '' }
- { translation: bubenheim, verse: '34:1', from: 'Alles)', to: '(Alles)' }
- { translation: bubenheim, verse: '38:14', from: 'Al]e', to: 'Alle' }
- { translation: bubenheim, verse: '39:68', from: 'da.stehen', to: 'da stehen' }
- { translation: bubenheim, verse: '57:25', from: 'herabgsandt', to: 'herabgesandt' }
- { translation: bubenheim, verse: '65:1', from: '.Wer', to: '. Wer' }
- { translation: bubenheim, verse: '71:23', from: 'Yagut,Ya', to: 'Yagut, Ya' }
- { translation: abuRida, verse: '37:125', from: '8a`1', to: 'Ba`l' }
- { translation: abuRida, verse: '38:80', from: 'gewahrt', to: 'gewährt' }

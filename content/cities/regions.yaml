# Countries take their German name from Intl.DisplayNames. These replace its longer forms.
countries:
  HK: Hongkong
  MO: Macau
  PS: Palästina
  US: USA

# By GeoNames' admin1 code. A country that is listed needs the state of each of its cities.
states:
  DE:
    '01': Baden-Württemberg
    '02': Bayern
    '03': Bremen
    '04': Hamburg
    '05': Hessen
    '06': Niedersachsen
    '07': Nordrhein-Westfalen
    '08': Rheinland-Pfalz
    '09': Saarland
    '10': Schleswig-Holstein
    '11': Brandenburg
    '12': Mecklenburg-Vorpommern
    '13': Sachsen
    '14': Sachsen-Anhalt
    '15': Thüringen
    '16': Berlin
  AT:
    '01': Burgenland
    '02': Kärnten
    '03': Niederösterreich
    '04': Oberösterreich
    '05': Salzburg
    '06': Steiermark
    '07': Tirol
    '08': Vorarlberg
    '09': Wien
  CH:
    AG: Aargau
    AI: Appenzell Innerrhoden
    AR: Appenzell Ausserrhoden
    BE: Bern
    BL: Basel-Landschaft
    BS: Basel-Stadt
    FR: Freiburg
    GE: Genf
    GL: Glarus
    GR: Graubünden
    JU: Jura
    LU: Luzern
    NE: Neuenburg
    NW: Nidwalden
    OW: Obwalden
    SG: St. Gallen
    SH: Schaffhausen
    SO: Solothurn
    SZ: Schwyz
    TG: Thurgau
    TI: Tessin
    UR: Uri
    VD: Waadt
    VS: Wallis
    ZG: Zug
    ZH: Zürich
  US:
    AK: Alaska
    AL: Alabama
    AR: Arkansas
    AZ: Arizona
    CA: Kalifornien
    CO: Colorado
    CT: Connecticut
    DC: District of Columbia
    FL: Florida
    GA: Georgia
    HI: Hawaii
    IA: Iowa
    ID: Idaho
    IL: Illinois
    IN: Indiana
    KS: Kansas
    KY: Kentucky
    LA: Louisiana
    MA: Massachusetts
    MD: Maryland
    MI: Michigan
    MN: Minnesota
    MO: Missouri
    MS: Mississippi
    MT: Montana
    NC: North Carolina
    ND: North Dakota
    NE: Nebraska
    NH: New Hampshire
    NJ: New Jersey
    NM: New Mexico
    NV: Nevada
    NY: New York
    OH: Ohio
    OK: Oklahoma
    OR: Oregon
    PA: Pennsylvania
    RI: Rhode Island
    SC: South Carolina
    SD: South Dakota
    TN: Tennessee
    TX: Texas
    UT: Utah
    VA: Virginia
    WA: Washington
    WI: Wisconsin

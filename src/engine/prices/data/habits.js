// How shops write their currency, beyond what CLDR records. Model-written.
// Lists are separated by "|".
//   signs      mean this currency when it is the source currency
//   abroad     mean this currency whatever the source currency is
//   hints      may mean it: single letters, and what its sign is mistaken for in print or by a reader
//   subunits   {words: how many make one unit}
//   multipliers  {words: factor}
//   decimal    the usual decimal mark, where CLDR's home locale misleads
//   spacedGroups  thousands may be set off by a space, where CLDR's home locale does not
//   centsMarks  what else may come before cents, as in 49:90 and 349-00
// A sign that several currencies share goes to the first of them here.
const CENTS = {'¢|c|cent|cents': 100};
const MIL = {mil: 1e3};
const LAKH = {'lakh|lakhs|lac|लाख': 1e5, 'crore|cr': 1e7};
const RUPEES = 'Rs|Rs.|Re.|Rs:';
const FILS = {'fils|فلس': 1000};
const CROWNS = 'kr|kr.|kr:';
const CFA = {signs: 'CFA|FCFA|F CFA|F.CFA|Frs', hints: 'F'};

export const HABITS = {
  USD: {
    abroad: 'U$|U$S|U$D|US$|美元|美金|ドル|달러',
    hints: 'S',
    subunits: CENTS,
  },
  EUR: {
    signs: '€.|eur.|euros|eura|eurot|euroa|eurų|evro|ευρώ|евро',
    abroad: 'Euro|euro|EURO|Euros|euros|Eur|欧元|ユーロ',
    hints: 'E|Є|ε',
    subunits: {'¢|ct|cts|cent|cents|cént|centimes|snt': 100},
    decimal: ',',
    spacedGroups: true,
  },
  GBP: {signs: 'quid', hints: 'E|f', subunits: {'p|pence': 100}},
  JPY: {
    signs: '圓|えん|エン|yen',
    abroad: '円|日元|日圓|yen|Yen|YEN',
    hints: 'Y|丹|冂',
  },
  CNY: {
    signs: '块钱|圆|元整|RMB|yuan|kuai',
    abroad: '元|人民币|元人民币|人民幣|RMB',
    hints: 'Y|块',
    subunits: {'角|毛': 10},
  },
  KRW: {abroad: '원|韩元|ウォン', hints: 'W|\\'},
  INR: {
    signs: `${RUPEES}|रु|रु.|रू|रुपये|रुपए|ரூ|ரூ.`,
    abroad: 'Rs|Rs.',
    hints: 'R|?|天',
    multipliers: LAKH,
  },
  THB: {
    signs: 'บ.|บ|bath|bht|THB.|泰铢|バーツ',
    abroad: 'บาท|Baht|baht|BAHT',
    hints: 'B|B.|ß',
    subunits: {สตางค์: 100},
  },
  CHF: {
    signs: 'Fr|Fr.|SFr|SFr.|Frs|Frs.|Franken|franchi|CHF.',
    abroad: 'SFr.',
    subunits: {'Rp|Rp.|Rappen|ct|cts': 100},
  },
  CAD: {abroad: 'CDN$|Can$', hints: 'S', subunits: CENTS},
  AUD: {hints: 'S', subunits: CENTS},
  NZD: {hints: 'S', subunits: CENTS},
  SGD: {signs: '元|新币', hints: 'S', subunits: CENTS},
  HKD: {signs: '元|蚊|圓|港幣|港币', hints: 'S', subunits: {'毫|毛': 10}},
  TWD: {signs: '元|塊|圓|NT|NT.|NTD|NT$.|台幣', abroad: 'NTD', hints: 'S'},
  MOP: {signs: '$|元|蚊|澳門幣'},
  MXN: {signs: 'MN|M.N.|MXP', hints: 'S', subunits: {'¢|centavos': 100}},
  BRL: {
    signs: '$|R$.|reais',
    hints: 'RS|R',
    subunits: {centavos: 100},
    multipliers: MIL,
  },
  ARS: {hints: 'S', multipliers: MIL},
  CLP: {hints: 'S', multipliers: {...MIL, 'luca|lucas': 1e3}},
  COP: {signs: 'COL$', hints: 'S', multipliers: MIL},
  PEN: {signs: 'S/.|S./', abroad: 'S/.', hints: 'SI|S'},
  BOB: {signs: 'Bs.'},
  PYG: {signs: 'G.', hints: 'G', multipliers: MIL},
  CRC: {signs: '¢|colones', hints: 'C', multipliers: MIL},
  GTQ: {hints: 'Q.'},
  HNL: {signs: 'Lps|Lps.', hints: 'L.'},
  PAB: {signs: '$|B/'},
  VES: {signs: 'Bs|Bs.'},
  SEK: {signs: CROWNS, abroad: 'kr', subunits: {öre: 100}, centsMarks: ':'},
  NOK: {signs: CROWNS, subunits: {øre: 100}, centsMarks: ':'},
  DKK: {signs: `${CROWNS}|dkr.`, subunits: {øre: 100}},
  ISK: {signs: CROWNS},
  PLN: {
    signs: 'zl|zł.|złotych|złote',
    abroad: 'zł|Zł|ZŁ',
    hints: 'zt|z|zi|zk',
    subunits: {'gr|groszy|grosze': 100},
  },
  CZK: {signs: 'korun|koruny', abroad: 'Kč|KČ', hints: 'K|Ke'},
  HUF: {signs: 'Ft.|forint', abroad: 'Ft', multipliers: {'ezer|e Ft|eFt': 1e3}},
  RON: {abroad: 'lei|Lei|LEI', subunits: {bani: 100}},
  MDL: {signs: 'лей|леев'},
  RSD: {signs: 'din|дин|dinara|динара|РСД'},
  MKD: {signs: 'ден|денари|den.'},
  BAM: {signs: 'KM'},
  ALL: {signs: 'lek|leke'},
  TRY: {
    signs: 'TL.|lira|lirası',
    abroad: 'TL',
    hints: 't|も|七|老|b',
    subunits: {'kr|krş|kuruş': 100},
    multipliers: {bin: 1e3},
  },
  RUB: {
    centsMarks: '-=',
    signs: 'р|р.|руб|руб.|рубль|рубля|рублей|rub.|py6|py6.',
    abroad: 'руб|руб.|рублей',
    hints: 'P|p.|py5|pyb',
    subunits: {'коп|коп.': 100},
    multipliers: {'тыс|тыс.|т.': 1e3, млн: 1e6},
  },
  UAH: {
    centsMarks: '-=',
    signs: 'гривень|гривні|гр.',
    abroad: 'грн|грн.',
    hints: 'rpH|rpH.',
    subunits: {'коп|коп.': 100},
  },
  BYN: {signs: 'руб|руб.|py6', subunits: {'коп|коп.': 100}},
  KZT: {signs: 'тг|тг.|тнг|тенге|теңге', hints: 'T|т|〒'},
  UZS: {signs: "so'm|so‘m|so’m|sum|сум", multipliers: {'ming|тыс': 1e3}},
  KGS: {hints: 'с|c|com'},
  GEL: {signs: 'ლარი|лари|ლ.', hints: 'e|m'},
  AMD: {signs: 'դր|դրամ|драм|др|др.'},
  AZN: {signs: 'man|man.|ман', hints: 'M', subunits: {'qəp|qəpik': 100}},
  ILS: {signs: 'ש"ח|ש״ח|שח|שקל|שקלים|N.I.S', abroad: 'NIS', hints: '回|D|N'},
  AED: {
    signs: 'د.إ|درهم|دراهم|Dh|Dh.|Dhs|Dhs.|AED.',
    abroad: 'د.إ',
    hints: 'D',
    subunits: {'fils|فلس': 100},
  },
  SAR: {
    signs: 'ر.س|ريال|﷼|SR|SR.|S.R|S.R.',
    abroad: 'ر.س',
    subunits: {'halala|هللة': 100},
  },
  QAR: {signs: 'ر.ق|ريال|﷼|QR|QR.|Q.R'},
  OMR: {signs: 'ر.ع|ريال|﷼|RO|R.O|R.O.|OR', subunits: {'baisa|bz|بيسة': 1000}},
  KWD: {signs: 'د.ك|دينار|KD|K.D|K.D.|KD.', subunits: FILS},
  BHD: {signs: 'د.ب|دينار|BD|B.D|B.D.|BD.', subunits: FILS},
  JOD: {
    signs: 'د.أ|د.ا|دينار|دنانير|JD|J.D|J.D.|JD.|JDs',
    subunits: {...FILS, 'قرش|piastres': 100},
  },
  IQD: {signs: 'د.ع|دينار|ID', multipliers: {'الف|ألف|آلاف': 1e3}},
  LBP: {signs: 'ل.ل|ليرة|LL|L.L|L.L.', multipliers: {'الف|ألف': 1e3}},
  IRR: {signs: '﷼|ريال', subunits: {'تومان|toman|tomans': 0.1}},
  EGP: {signs: 'ج.م|ج|جنيه|جنية|L.E|L.E.|LE.', subunits: {'قرش|pt': 100}},
  MAD: {signs: 'د.م|درهم|دراهم|DH|DH.|Dhs|Dhs.', hints: 'د|D'},
  TND: {
    signs: 'د.ت|دينار|D.T|TD',
    hints: 'D|د',
    subunits: {'millimes|مليم': 1000},
  },
  DZD: {signs: 'د.ج|دج|دينار|D.A'},
  ZAR: {subunits: CENTS, decimal: '.'},
  KES: {signs: 'Ksh.|Kshs|Kshs.|Sh|Sh.|Shs|bob'},
  TZS: {signs: 'Tsh.|Tshs|Tshs.|Sh|Sh.|Shs'},
  UGX: {signs: 'Ush.|Ushs|Sh|Shs|Shs.'},
  NGN: {hints: 'N|#'},
  GHS: {signs: 'GH¢|GHC|¢', subunits: {'p|pesewas': 100}},
  SCR: {signs: RUPEES},
  CVE: {centsMarks: '$'},
  MUR: {signs: RUPEES, decimal: '.'},
  XOF: {...CFA, spacedGroups: true},
  XAF: {...CFA, spacedGroups: true},
  XPF: {signs: 'F CFP|Frs', hints: 'F', spacedGroups: true},
  VND: {
    signs: 'đ|vnđ|đồng|vnd.',
    abroad: 'đ|VNĐ|vnđ',
    hints: 'd',
    multipliers: {'nghìn|ngàn|ngh|ng|n': 1e3, 'tr|triệu': 1e6},
  },
  IDR: {
    signs: 'Rp.|Rp:|IDR.',
    abroad: 'Rp|Rp.',
    multipliers: {'rb|ribu': 1e3, 'jt|juta': 1e6},
  },
  MYR: {signs: 'RM.|令吉', abroad: 'RM', subunits: {sen: 100}},
  PHP: {signs: 'Php.|piso', hints: 'P|P.'},
  KHR: {signs: 'រៀល', hints: 'R'},
  LAK: {signs: 'ກີບ', hints: 'N'},
  MMK: {signs: 'Ks|Ks.|ကျပ်', multipliers: {'lakh|lakhs|သိန်း': 1e5}},
  MNT: {signs: 'төг|төгрөг', hints: 'T'},
  NPR: {signs: `${RUPEES}|NRs|NRs.|रु|रु.|रू.`, multipliers: LAKH},
  LKR: {signs: `${RUPEES}|රු|ரூ`, multipliers: LAKH},
  PKR: {signs: `${RUPEES}|روپے`, multipliers: LAKH},
  BDT: {signs: 'Tk.|টাকা', multipliers: LAKH},
  MVR: {signs: 'Rf.|MRf'},
};

// About how many units buy what one euro buys, to the nearest half power of ten.
// Only orders of magnitude matter, so this outlives any day's rates. The rest count as 1.
export const MAGNITUDES = {
  0.3: 'BHD KWD OMR',
  3: 'AED AWG BRL BZD FJD GEL ILS MYR PEN PGK PLN QAR RON SAR TMT TND TOP WST XCD',
  10: 'BOB BWP CNY DKK ERN GHS GTQ HKD LYD MAD MOP MVR NOK SBD SCR SEK TJS TTD',
  30: 'CZK EGP HNL LSL MDL MRU MUR MXN NAD NIO SLE SRD STN SZL THB TRY TWD UAH UYU ZAR ZMW ZWG',
  100: 'AFN ALL BDT BTN CUP CVE DJF DOP DZD ETB GMD GYD HTG INR ISK JMD JPY KES KGS LRD MKD MZN NPR PHP RSD RUB SYP VES VUV XPF',
  300: 'AMD CRC HUF KMF KZT LKR PKR YER',
  1000: 'AOA ARS CLP IQD KPW KRW MWK NGN RWF SDG SOS XAF XOF',
  3000: 'BIF CDF COP KHR MGA MMK MNT SSP TZS UGX',
  10000: 'GNF IDR PYG UZS',
  30000: 'LAK VND',
  100000: 'LBP',
  1000000: 'IRR',
};

// Codes that are also words on menus and tags. They name a foreign currency only after an amount.
export const WORD_CODES =
  'AMD BAM BBD BIF BOB BSD COP CRC DOP GEL MAD MNT MOP PEN PHP RON RUB SAR SOS SRD STN TRY TND YER';
// These never do.
export const NEVER_FOREIGN_CODES = 'ALL CUP KGS TOP';

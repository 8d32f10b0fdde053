// Words that tell what a number beside them is. Model-written.
// Separated by spaces, with "_" for a space inside a phrase. Case and accents do not matter.

/** After a number: it is a measure, or a withdrawn currency. The last row is Cyrillic as a Latin-only reader sees it. */
export const MEASURES = `
  % ‰ ° º ℃ " ” ″ g gr grs gm gms gram grams gramm grammi gramos grammes kg kgs kilo kilos mg oz 0z fl floz lb lbs
  l lt ltr lit liter liters litre litres litro litros litri ml mle cl dl cc gal qt pint pints
  mm cm m km mi ft inch inches m2 m² sqm kcal cal cals calories kj w kw kwh v mah hz gb tb mb mp
  vol abv proof ibu percent prozent
  h hr hrs hour hours uhr std heures horas ore hod godz min mins minute minutes minuten minutos minuti sec am pm a.m p.m
  day days tage jours dias giorni night nights week weeks month months monate mois meses mesi
  year years yr yrs yo jahre ans anos anni pts points punkte puntos punti pontos poin
  г гр кг л мл мг см мм м ккал мин ч лет
  กรัม ก. กก มล ลิตร นาที ชม น. جم غرام كجم كغ مل لتر سعرة גרם
  克 千克 公克 公斤 斤 两 兩 毫升 升 度 寸 吋 米 折 割 倍 年 月 日 天 時 时 点 點 分 秒 歳 才 岁 歲 周年 小时 小時 大卡 号 號 番 階 楼 樓 层 層 丁目 室 路 巷
  グラム キロ ミリ リットル センチ ポイント ヶ月 그램 년 월 일 시 분 층 호 번 세
  лв лева kn kuna
  r rp mn`;

/** After a number: it counts things. */
export const COUNTERS = `
  x × pc pcs pce pces piece pieces pk pkt pack packs ct count pax person persons people pers personen personnes personas persone
  item items artikel articles slices scoops stk st stck stuck pz pza pzs pzas pezzi piezas un und unid uds unidades ks szt db kpl buc adet
  porsi biji buah orang cai con phan nguoi mieng ly шт wt
  ชิ้น ที่ คน ไม้ ลูก ตัว ขวด จาน แก้ว قطعة قطع حبة
  個 个 本 枚 杯 人 名 品 種 种 件 只 隻 粒 串 貫 切 袋 包 入 份 瓶 片 条 條 位 颗 顆 支 盒 罐 皿 尾 玉 コ ケ ヶ つ 食 席 回
  개 인 인분 병 잔 마리 장 명 조각`;

/** Before a number: it names or counts something. */
export const IDENTIFIERS = `
  # № n° nº no nr num number numero nummer tel telp telf tlf tfno phone telephone telefon telefono telefone fon fax mob mobile cell call hotline whatsapp wa dt sdt đt hp
  table tbl tisch tavolo mesa tafel bord stol stolik stul asztal masa meja ban seat room zimmer chambre floor level gate unit suite ste lot
  order ord check chk receipt bill invoice inv bon beleg rechnung facture factura commande pedido ordine scontrino
  ref id code codigo art sku plu upc ean model trans trx txn auth terminal term pos register till lane store shop kasse caisse caja cassa cashier server
  guest guests covers couverts coperti pax qty quantity menge anzahl cant qte count items sold points punkte
  since seit depuis desde dal sinds sedan siden od est estd established anno vintage jahrgang annata cosecha year ©
  page seite pagina size gr. taille talla taglia top zip cp cep plz route aisle step version pin wifi password
  of limit age ages spf serves rated rating hour hours พ.ศ ค.ศ 码 碼
  visa mastercard amex date datum fecha data time exp open kl
  jan feb mar apr jun jul aug sep sept oct nov dec january february march april june july august september october november december
  street str strasse avenue ave road rd allee weg platz gasse calle jalan jl jln soi
  тел стол заказ чек касса код арт โทร โต๊ะ ซอย เลขที่ هاتف طاولة رقم
  电话 電話 号 號 番号 卓 桌 台号 单号 编号 第 数 數 数量 數量 人数 点数 創業 创于 テーブル レジ 전화 번호 테이블 수량`;

/** The same, even when it has cents or thousands marks. */
export const STRICT_IDENTIFIERS =
  '# № tel telp phone telefon telefono fax hotline kl version qty nr';

/** At the start of a line: it is an address. */
export const STREETS =
  'via viale piazza rue calle avenida av. avda rua jalan jl. ul. ulica ул.';

/** Before a number: it is money. */
export const PRICE_WORDS = `
  price prices preis prix precio prezzo preco prijs pris hinta cena cijena pret ar fiyat fiyati harga gia pvp p.v.p mrp rrp uvp
  total subtotal totale totaal totalt summe summa gesamt betrag importe montant suma razem celkem osszesen toplam tutar jumlah tong tong_cong thanh_tien
  amount cash change tunai kembali kembalian tien_mat only just nur solo now was fare fee entry admission eintritt
  цена ціна итого итог сумма всего ราคา รวม السعر سعر المجموع الإجمالي מחיר
  价 價 价格 價格 価格 値段 料金 金額 金额 合計 合计 小計 小计 总计 總計 税込 税抜 가격 금액 합계`;

/** Between the prices of one dish. */
export const SIZES = `
  s m l xl xxl r sm md med lg reg small medium large regular half full single double hot iced ice cold glass bottle cup bowl jug pint
  klein gross mittel glas flasche petit moyen grand verre bouteille chico mediano grande copa botella media racion tapa piccola calice bottiglia
  adult adults child children kids veg non-veg 大 中 小 並 特 热 熱 冰 冷 대 중 소 เล็ก ใหญ่ พิเศษ ธรรมดา`;

export const FUELS = `
  diesel gasoil gazole gasoleo gasolio benzin bensin benzina benzine gasolina petrol unleaded super sp95 sp98 e5 e10 lpg gpl`;

/** After a price: what follows is its unit. */
export const PER = 'per pro pr pr. par por al a_la le la el je za за 每';

/** After a price: a unit that needs no "per". */
export const EACH =
  "each ea c/u cad cadauno pp p.p p.p. stk stuck l'unite шт 一斤 一个 一份 一碗 一串 一杯";

/** Between a count and its price: "3 for £10". */
export const FOR = 'for fur pour por per voor za за x × で / 에';

export const RANGE = '- ~ 〜 to bis a à до ถึง';

/** Words before or after a price that qualify it. */
export const QUALIFIERS = {
  beforeTax: {
    before:
      '税抜 税抜き 税別 本体 本体価格 未税 未稅 excl._vat ex_vat ohne_mwst bez_dph',
    after: `++ 税抜 税抜き 税別 +税 未税 未稅 +tax +_tax plus_tax +vat +_vat ex_vat ex._vat exc_vat excl excluding before_tax +gst +_gst
      ht h.t hors_taxes zzgl netto +iva +_iva sin_iva mas_iva iva_esclusa bez_dph ex_btw ekskl exkl без_ндс 부가세_별도 vat_별도`,
  },
  withTax: {
    before: '税込 税込み 税込価格 含税 含稅 s_dph',
    after: `税込 税込み 含税 含稅 inc incl inkl including tax_incl tax_included vat_incl vat_included nett ttc brutto
      iva_inclusa iva_incluido iva_incl con_iva s_dph vc._dph с_ндс 부가세_포함 vat_포함`,
  },
  discount: {
    before: `save discount coupon rabatt remise reduction descuento dto sconto desconto korting sleva rabat indirim diskon giam giam_gia
      скидка ส่วนลด ลด خصم 値引 値引き 割引 优惠 優惠 折扣 立减 减 할인`,
    after:
      'off discount rabatt korting de_reduction de_descuento di_sconto indirim 引 引き 할인',
  },
  from: {
    before:
      'from starting_at starts_at ab des a_partir_de desde da a_partire_da vanaf fra fran od mulai mulai_dari tu от від เริ่มต้น',
    after: '起 から より 부터 and_up &_up onwards',
  },
  upTo: {
    before: "up_to under max bis bis_zu jusqu'a hasta fino_a ate до",
    after: 'まで 以下 까지 &_under or_less',
  },
};

/** Above a column: its numbers are quantities. */
export const QUANTITY_HEADINGS = `
  qty qnty quantity qte quantite qta qtd qtde cant cantidad menge anz anzahl antal aantal ilosc mnozstvi miktar sl
  кол-во จำนวน الكمية 数量 數量 수량 点数`;

/** Alone above a column: its numbers are rates, measures or codes. */
export const MEASURE_HEADINGS = `
  % rate_% vat% tax% mwst% tva% iva% taux weight gewicht peso poids вес выход kg gr ml cl kcal cal calories no nr # code plu sku stt`;

/** Anywhere on a page: it is a receipt. */
export const RECEIPT_WORDS = `
  total subtotal totale totaal totalt summe summa gesamt zwischensumme razem suma celkem osszesen toplam jumlah receipt invoice cashier
  итого итог รวม المجموع الإجمالي 合計 合计 小計 小计 总计 總計 总额 總額 现金 現金 領収 합계`;

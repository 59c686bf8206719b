import { workbookOf } from '../../support/workbooks';

// One account's invented days, laid out in the manner of several banks: on 4 January a guest pays 1,210.50 on a
// code, on the 5th 300 goes out, and on the 13th a tenant pays 123,456.

export const CODE = 'KS7Q2MXH4TBN';
export const UTR = '700412345678';

const stars = Array(7).fill('********');
const hdfc = [
  ['HDFC BANK Ltd.      Page No .: 1      Statement of accounts'],
  [],
  ['M/S. HARBOUR ESTATES PVT LTD', '', '', '', 'Account Branch :M G ROAD'],
  ['Nomination : Not Registered', '', '', '', 'Account No :50200012345678'],
  ['Statement From : 01/01/2027    To : 31/01/2027'],
  stars,
  ['Date', 'Narration', 'Chq./Ref.No.', 'Value Dt', 'Withdrawal Amt.', 'Deposit Amt.', 'Closing Balance'],
  stars,
  [
    '04/01/27',
    `UPI-ANN LEE-ANN@OKSBI-SBIN0001234-${UTR}-${CODE}`,
    `0000${UTR}`,
    '04/01/27',
    null,
    1210.5,
    6210.5,
  ],
  ['05/01/27', 'POS 416021XXXXXX1234 FUEL STOP', '0000700598761234', '05/01/27', 300, null, 5910.5],
  ['13/01/27', 'NEFT CR-UTIB0000009-ACME LTD-RENT', 'UTIBN52027011312', '13/01/27', null, 123_456, 129_366.5],
  [],
  stars,
  ['STATEMENT SUMMARY :-'],
  ['Opening Balance', '', '', '', 'Debits', 'Credits', 'Closing Bal'],
  [5000, '', '', '', 300, 124_666.5, 129_366.5],
  ['', '', '', '', 'Dr Count', 'Cr Count'],
  ['', '', '', '', 1, 2],
  ['Generated On:', '01-Feb-2027 10:15'],
];

const sbi = `Account Name       :\tHARBOUR ESTATES PVT LTD
Address            :\t12, M G ROAD, BENGALURU
Date               :\t1 Feb 2027
Account Number     :\t_00000030012345678
Balance on 1 Jan 2027 :\t5,000.00
Txn Date\tValue Date\tDescription\tRef No./Cheque No.\t        Debit\tCredit\tBalance\t
4 Jan 2027\t4 Jan 2027\t   BY TRANSFER-UPI/CR/${UTR}/ANN LEE/SBIN/ann@oksbi/KS7Q2--\tTRANSFER FROM 4897732162091\t \t1,210.50\t6,210.50
5 Jan 2027\t5 Jan 2027\t   TO TRANSFER-UPI/DR/700598761234/FUEL--\tTRANSFER TO 4897691162095\t300.00\t \t5,910.50
13 Jan 2027\t13 Jan 2027\t   BY TRANSFER-NEFT*UTIB0000009*ACME LTD--\tTRANSFER FROM 3199962044300\t \t1,23,456.00\t1,29,366.50

**This is a computer generated statement and does not require a signature`;

const icici = [
  [null, 'DETAILED STATEMENT'],
  [null, 'Transaction Date from', '01/01/2027', 'to', '31/01/2027'],
  [
    null,
    'No.',
    'Transaction ID',
    'Value Date',
    'Txn Posted Date',
    'Description',
    'Cr/Dr',
    'Transaction Amount(INR)',
    'Available Balance(INR)',
  ],
  ...[
    ['2027-01-04T23:59:30Z', `UPI/${UTR}/${CODE}/ann@oksbi`, 'CR', 1210.5],
    ['2027-01-05T09:00:00Z', 'VIN/FUEL STOP', 'DR', 300],
    ['2027-01-13T00:00:00Z', 'NEFT-UTIBN52027011312-ACME LTD', 'CR', 123_456],
  ].map(([at, text, direction, v], index) => [
    ...[null, index + 1, `S${4_400_100 + index}`, new Date(at), new Date(at), text, direction],
    { t: 'n', v, z: '#,##0' },
    5000,
  ]),
];

const kotak = `,,Account Statement
Period,From 01/01/2027 To 31/01/2027
Sl. No.,Transaction Date,Description,Chq / Ref No.,Amount,Dr / Cr,Balance,Dr / Cr
1,04-01-2027 18:42:10,UPI/ANN LEE/${UTR}/${CODE.toLowerCase()},UPI-700455512345,"1,210.50",CR,"8,789.50",DR
2,05-01-2027 09:00:00,PCD/FUEL STOP,700598761234,300.00,DR,"9,089.50",DR
3,13-01-2027 11:00:00,NEFT ACME LTD,NEFTINW-0712345678,"1,23,456.00",CR,"1,14,366.50",CR
Closing balance,"as on 31/01/2027 INR 1,14,366.50"`;

const cellsHtml = (cells) =>
  `<tr>${cells.map((cell) => `<td class="c"><font>${cell}</font></td>`).join('')}</tr>`;
const htmlAsXls = `\r\n<html><body><table>${cellsHtml(['Account', '0012345678'])}</table><table border=1>
${[
  ['Date', 'Particulars', 'Amount (Rs.)', 'Balance'],
  ['01-JAN-27', 'Opening Balance', '5,000.00 Cr', '5,000.00 Cr'],
  ['04-JAN-27', `UPI/RRN${UTR}<br>${CODE}`, 'Rs. 1,210.50 Cr', '6,210.50 Cr'],
  ['05-JAN-27', 'ATM WDL', '300.00(Dr)', '5,910.50 Cr'],
  ['13-JAN-27', 'NEFT&nbsp;ACME &amp; CO', '1,23,456 Cr.', '1,29,366.50 Cr'],
  ['&nbsp;', 'Total', '1,24,366.50 Cr', '&nbsp;'],
]
  .map(cellsHtml)
  .join('\n')}</table></body></html>`;

const sparkasse = `"Auftragskonto";"Buchungstag";"Valutadatum";"Buchungstext";"Verwendungszweck";"Kundenreferenz (End-to-End)";"Begünstigter/Zahlungspflichtiger";"Betrag";"Währung";"Info"
"DE71110220330123456789";"29.01.27";"29.01.27";"GUTSCHRIFT";"KS2222333344";"";"Jörg Weiß";"9,00";"EUR";"Umsatz vorgemerkt"
"DE71110220330123456789";"13.01.27";"13.01.27";"GUTSCHR. UEBERWEISUNG";"Miete Büro 01/2027";"NOTPROVIDED";"Acme GmbH";"123456,00";"EUR";"Umsatz gebucht"
"DE71110220330123456789";"05.01.27";"05.01.27";"KARTENZAHLUNG";"Tankstelle";"";"Tank AG";"-300,00";"EUR";"Umsatz gebucht"
"DE71110220330123456789";"04.01.27";"04.01.27";"ECHTZEIT-GUTSCHRIFT";"SVWZ+Parken Türme danke KS7Q2 MXH4TBN";"NOTPROVIDED";"Änne Müller";"1210,50";"EUR";"Umsatz gebucht"`;

const deutsche = `Umsätze Geschäftskonto;;;Kundennummer: 100 1234567
01.01.2027 - 31.01.2027
Letzter Kontostand;;;;5.000,00;EUR
Buchungstag;Wert;Umsatzart;Verwendungszweck;Betrag;Soll;Haben;Währung
4.1.2027;4.1.2027;SEPA-Gutschrift;${CODE};;;1.210,50;EUR
5.1.2027;5.1.2027;Kartenzahlung;Tankstelle;;-300,00;;EUR
13.1.2027;13.1.2027;SEPA-Gutschrift;Miete;;;123.456;EUR
Kontostand;31.1.2027;;;129.366,50;EUR`;

const spanish = [
  [null, null, 'Cuenta', 'Fecha'],
  [null, null, 'ES91 2100 0418 4502 0005 1332', '01/02/2027 | 10:15:00'],
  ['Movimientos'],
  ['FECHA OPERACIÓN', 'FECHA VALOR', 'CONCEPTO', 'Más datos', 'IMPORTE EUR', 'SALDO'],
  [
    'mié, 13 de enero de 2027',
    '13/01/2027',
    'TRANSFERENCIA DE ACME SL',
    'Alquiler',
    '+123.456,00 €',
    '129.366,50 €',
  ],
  ['mar, 5 ene. 2027', '05/01/2027', 'COMPRA GASOLINERA', '', '−300,00 €', '5.910,50 €'],
  ['04/01/2027', '04/01/2027', 'TRANSFERENCIA INMEDIATA DE ANA NÚÑEZ', CODE, '1.210,50 EUR', '6.210,50 €'],
];

const bradesco = `Extrato de: Agência: 1234 Conta: 12345-6 | Entre 01/01/2027 e 31/01/2027
Data;Histórico;Docto.;Crédito (R$);Débito (R$);Saldo (R$);
31/12/26;SALDO ANTERIOR;;;;"5.000,00";
04/01/27;Tarifa Pix;0000001;;"-0,50";"4.999,50";
;Pix Qr Code Estático;1842101;"1.210,50";;"6.210,00";
;Rem: Ana Conceição ${CODE};;
05/01/27;Cartão Débito;0000002;;"-300,00";"5.910,00";
13/01/27;Ted-transf Elet;7654321;"123.456,00";;"129.366,00";
;Total;;"124.666,50";"-300,50";"129.366,00"`;

const bancoDoBrasil = `"Data","Lançamento","Detalhes","Nº documento","Valor",
"31/12","Saldo Anterior","","","5.000,00 C",
"04/01","Pix - Recebido QR Code","04/01 18:42 Ana ${CODE}","41842101234567","R$ 1.210,50 C",
"05/01","Compra com Cartão","Posto","123456","300,00 D",
"13/01","TED-Crédito em Conta","Acme Ltda","7654321","123.456,00 C",
"31/01","S A L D O","","","129.366,50 C",`;

const windows = (text) => Buffer.from(text.replaceAll('\n', '\r\n'), 'latin1');

/** Each has a name, a currency, the file, and which of the guest's references it shows whole. */
export const banks = [
  ['hdfc.xls', 'INR', workbookOf({ Sheet1: hdfc }, { bookType: 'biff8', hiddenRows: [9] }), [CODE, UTR]],
  ['sbi-tabs.xls', 'INR', windows(sbi), [UTR]],
  ['icici.xlsx', 'INR', workbookOf({ OpTransactionHistory: icici }), [CODE, UTR]],
  ['kotak-overdrawn.csv', 'INR', Buffer.from(kotak), [CODE, UTR]],
  ['html.xls', 'INR', Buffer.from(htmlAsXls), [CODE, UTR]],
  ['sparkasse.csv', 'EUR', windows(sparkasse), [CODE]],
  ['deutsche.csv', 'EUR', Buffer.from(deutsche), [CODE]],
  ['santander.xlsx', 'EUR', workbookOf({ Movimientos: spanish }), [CODE]],
  ['bradesco.csv', 'BRL', windows(bradesco), [CODE]],
  ['banco-do-brasil.csv', 'BRL', Buffer.from(bancoDoBrasil), [CODE]],
];

import type { importing as english } from '../en/importing';

export const importing: typeof english = {
  file: {
    pdf: 'Na PDF be dis, and di app no fit read am. Ask your bank or dem app for di same file as Excel or CSV.',
    password:
      'Dis workbook need password. Open am for Excel, save one copy wey no get password, come pick di copy.',
    oldExcel:
      'Na old Excel file (.xls) be dis. Open am for Excel, save am as .xlsx or CSV, come pick dat one.',
    webPage:
      'Na web page (HTML) be dis, wey some banks dey send as old .xls file. Open am for Excel, save am as .xlsx or CSV, come pick dat one.',
    notText:
      'Dis one no be .xlsx workbook and e no be UTF-8 text. If e open for Excel, save am as .xlsx or “CSV UTF-8”.',
    notWorkbook:
      'Na ZIP file be dis, but e no be .xlsx workbook. Unzip am, or save am from your spreadsheet as .xlsx or CSV.',
    damaged: 'Dis workbook don spoil or e no download finish. Download am again.',
    empty: 'Nothing dey inside dis file. Download am again.',
    quote:
      'Row {{row}} get one quotation mark (") wey no suppose dey, so di columns don mix. Comot di mark, try again.',
    tooLarge: 'Dis file big pass di limit of {{limit}} MB. Export shorter period.',
    tooManyRows: 'Dis file get pass di limit of {{limit}} rows. Export shorter period.',
    tooManyCells:
      'Dis file get pass di limit of 10 million cells. Delete columns wey you no use, or export shorter period.',
    unpacksTooLarge: 'Dis workbook too big when e open. Export shorter period, or save am as CSV.',
  },
};

export const importing = {
  file: {
    pdf: 'This is a PDF, which the app cannot read. Ask your bank or its app for the same file as Excel or CSV.',
    password:
      'This workbook needs a password. Open it in Excel, save a copy with no password, and pick the copy.',
    oldExcel: 'This is an old Excel file (.xls). Open it in Excel, save it as .xlsx or CSV, and pick that.',
    webPage:
      'This is a web page (HTML), which some banks send as an old .xls file. Open it in Excel, save it as .xlsx or CSV, and pick that.',
    notText:
      'This is neither an .xlsx workbook nor UTF-8 text. If it opens in Excel, save it as .xlsx or “CSV UTF-8”.',
    notWorkbook:
      'This is a ZIP file, but not an .xlsx workbook. Unzip it, or save it from your spreadsheet as .xlsx or CSV.',
    damaged: 'This workbook is damaged or did not download fully. Download it again.',
    empty: 'This file is empty. Download it again.',
    quote:
      'Row {{row}} has a stray quotation mark ("), so its columns cannot be told apart. Remove the mark and try again.',
    tooLarge: 'This file is larger than the limit of {{limit}} MB. Export a shorter period.',
    tooManyRows: 'This file has more than the limit of {{limit}} rows. Export a shorter period.',
    tooManyCells:
      'This file has more than the limit of 10 million cells. Delete unused columns, or export a shorter period.',
    unpacksTooLarge: 'This workbook is too large once unpacked. Export a shorter period, or save it as CSV.',
  },
};

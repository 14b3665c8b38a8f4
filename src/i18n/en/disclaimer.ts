export const disclaimer = {
  title: 'About these estimates',
  short:
    'These figures are estimates. Check them with the tax authorities or a certified professional before you file.',
  readMore: 'Opens the full disclaimer',
  settingsHint: 'What the figures rest on, and what is left out',
  lead: 'Every tax figure here is an estimate',
  leadText:
    'The app works from what you enter and from the rates in its rule set. Check each figure with the Nigeria Revenue Service, your state’s revenue service or a certified professional before you file or pay. The app gives no tax or legal advice, and it files nothing for you.',
  law: {
    title: 'Which law is followed',
    act: 'The Nigeria Tax Act 2025, in force from 1 January 2026, with the Nigeria Tax Administration Act 2025 and the 2024 withholding regulations.',
    texts:
      'There are two official texts of the Act. The app follows the National Assembly’s copy of January 2026. The gazette print of July 2025 differs, and the revenue service is reported to apply that one.',
    smallLimit: 'In the gazette print, a small company’s turnover limit is ₦50 million, not ₦100 million.',
    professional: 'In the gazette print, a professional-services firm is never a small company.',
    floor: 'In the gazette print, the 15% floor starts at ₦20 billion of turnover, not ₦50 billion.',
    warned:
      'Where the gazette print’s small-company test would make you pay, the company tax page says so, with the amount.',
  },
  omitted: {
    title: 'What is not modelled',
    petroleum: 'Petroleum operations and their taxes',
    finance: 'The special rules for insurance companies and banks',
    freeZones: 'Free zones',
    digital: 'Digital assets, such as cryptocurrency',
    currency: 'Foreign currency: every amount is taken as naira',
    oldYears: 'Years before 2026, which fall under the old laws',
  },
  check: {
    title: 'Before you file',
    complete:
      'Make sure that every sale, cost, asset and opening balance is entered. A missing record changes the tax.',
    rates:
      'Verify the rates. The app never goes online, so it does not learn of a change in the law. You can edit every rate.',
    lines: 'Open any line of a computation to see how it was reached, and take the reports to your adviser.',
    rounding:
      'Figures are rounded to the kobo only when shown, so a column may differ from its total by a kobo.',
    openRules: 'Review the tax rules',
  },
  versions: {
    title: 'Versions',
    app: 'App version',
    rules: 'Rule set in force today',
    accepted: 'You acknowledged this on',
  },
};

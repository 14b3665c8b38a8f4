import type { disclaimer as english } from '../en/disclaimer';

export const disclaimer: typeof english = {
  title: 'About these estimates',
  short: 'These figures na estimate. Check dem with tax office or certified professional before you file.',
  readMore: 'E go open the full disclaimer',
  settingsHint: 'Wetin the figures stand on, and wetin no dey inside',
  lead: 'Every tax figure here na estimate',
  leadText:
    'The app dey work with wetin you enter and the rates for im rule set. Check every figure with Nigeria Revenue Service, your state revenue service or certified professional before you file or pay. The app no dey give tax or law advice, and e no dey file anything for you.',
  law: {
    title: 'Which law we follow',
    act: 'Nigeria Tax Act 2025, wey start on 1 January 2026, with Nigeria Tax Administration Act 2025 and the 2024 withholding regulations.',
    texts:
      'The Act get two official copy. The app dey follow the National Assembly copy of January 2026. The gazette print of July 2025 different, and report talk say na that one revenue service dey use.',
    smallLimit: 'For the gazette print, small company turnover limit na ₦50 million, no be ₦100 million.',
    professional: 'For the gazette print, professional-service firm no fit be small company at all.',
    floor: 'For the gazette print, the 15% floor start from ₦20 billion turnover, no be ₦50 billion.',
    warned:
      'If the gazette print small-company test go make you pay, the company tax page go tell you, with the amount.',
  },
  omitted: {
    title: 'Wetin the app no cover',
    petroleum: 'Oil and gas work and their tax',
    finance: 'The special rules for insurance company and bank',
    freeZones: 'Free zones',
    digital: 'Digital assets, like crypto',
    currency: 'Foreign money: we take every amount as naira',
    oldYears: 'Years before 2026, wey dey under the old laws',
  },
  check: {
    title: 'Before you file',
    complete:
      'Make sure say every sale, cost, asset and opening balance dey inside. If one record miss, the tax go change.',
    rates:
      'Confirm the rates. The app no dey go online, so e no go know if law change. You fit change every rate.',
    lines:
      'Open any line for the calculation make you see how e take reach, then carry the reports go meet your adviser.',
    rounding:
      'Na only when we show figure we dey round am to kobo, so column fit differ from im total by one kobo.',
    openRules: 'Check the tax rules',
  },
  versions: {
    title: 'Versions',
    app: 'App version',
    rules: 'Rule set wey dey work today',
    accepted: 'You gree to this one on',
  },
};

import type { due as english } from '../en/due';

export const due: typeof english = {
  gone: 'Dat one no dey due again. Check di list again.',
  title: {
    vat: 'VAT, {{month, month}}',
    whtFederal: 'WHT to NRS, {{month, month}}',
    whtState: 'WHT to states, {{month, month}}',
    paye: 'PAYE, {{month, month}}',
    pension: 'Pension, {{month, month}}',
    nhf: 'NHF, {{month, month}}',
    nhis: 'NHIS, {{month, month}}',
    employerReturn: 'Employer yearly return, {{year}}',
    cit: 'CIT and levy, {{year}}',
    pit: 'Personal income tax, {{year}}',
  },
};

export const due = {
  gone: 'That item is no longer due. Look at the list again.',
  title: {
    vat: 'VAT, {{month, month}}',
    whtFederal: 'WHT to NRS, {{month, month}}',
    whtState: 'WHT to states, {{month, month}}',
    paye: 'PAYE, {{month, month}}',
    pension: 'Pension, {{month, month}}',
    nhf: 'NHF, {{month, month}}',
    nhis: 'NHIS, {{month, month}}',
    employerReturn: 'Employer’s annual return, {{year}}',
    cit: 'CIT and levy, {{year}}',
    pit: 'Personal income tax, {{year}}',
  },
};

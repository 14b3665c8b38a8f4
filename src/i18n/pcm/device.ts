import type { device as english } from '../en/device';

export const device: typeof english = {
  couldNotRead: 'We no fit read {{name}}. Check say e still dey there, then pick am again.',
  couldNotPick:
    'We no fit open dat file. Save am for dis phone first, check say space dey, then pick am again.',
  couldNotShare: 'We no fit open di share sheet. Close any one wey dey open, then try again.',
  fileTooLarge: '{{name}} too big. Pick file wey no pass {{limit}} MB.',
  clipboardRefused: 'Di app no get permission to read wetin you copy. Paste am straight inside di box.',
  lockUnavailable: 'Dis device no get fingerprint, face or passcode lock wey di app fit use.',
  openElsewhere: 'Your books dey open for another tab or window. Close dat one make you continue here.',
  storageUnavailable:
    'Dis browser no gree make di app keep your books. Open am for browser wey dey up to date, no be for private window. ({{detail}})',
};

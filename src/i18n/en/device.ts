export const device = {
  couldNotRead: 'Could not read {{name}}. Check that it is still there, then pick it again.',
  couldNotPick:
    'Could not open that file. Save it on this phone first, check that there is free space, then pick it again.',
  couldNotShare: 'Could not open the share sheet. Close any that is open, then try again.',
  fileTooLarge: '{{name}} is too large. Pick a file of {{limit}} MB or less.',
  clipboardRefused: 'The app is not allowed to read what you copied. Paste straight into the field instead.',
  lockUnavailable: 'This device has no fingerprint, face or passcode lock that the app can use.',
  openElsewhere: 'Your books are open in another tab or window. Close that one to carry on here.',
  storageUnavailable:
    'This browser will not let the app keep your books. Open it in an up-to-date browser, and not in a private window. ({{detail}})',
};

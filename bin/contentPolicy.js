/** Forbids the page and its workers every origin but their own. */
module.exports.CONTENT_POLICY = [
  "default-src 'self'",
  // SQLite is WebAssembly, and zod compiles its validators.
  "script-src 'self' 'unsafe-eval'",
  // react-native-web writes its styles into the page.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "font-src 'self' data:",
  "connect-src 'self' data: blob:",
  "worker-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

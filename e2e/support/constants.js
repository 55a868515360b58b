module.exports = {
  APPLICATION_ID: 'org.caseorganizer.app',
  URL_SCHEME: 'caseorganizer',
  /** The directory of the encrypted files, in the app's document directory. */
  EVIDENCE_DIRECTORY_NAME: 'evidence',
  METRO_PORT: 8081,
  ELEMENT_TIMEOUT_MS: 30_000,
};

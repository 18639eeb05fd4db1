export class BillingError extends Error {
  /**
   * @param {'cancelled' | 'unavailable' | 'refused' | 'pending'} code
   * @param {string} message Diagnostic text. Screens select their wording by `code`.
   */
  constructor(code, message) {
    super(message);
    this.name = 'BillingError';
    this.code = code;
  }
}

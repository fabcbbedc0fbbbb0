/** A failure that the app can explain: `errors.<code>` is its translation key. */
export class AppError extends Error {
  /** `status` and `fieldErrors` come from the server's response, when there is one. */
  constructor(code, { status, fieldErrors = {}, isTransient = false } = {}) {
    super(`operation failed with code ${code}`);
    this.name = "AppError";
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
    this.isTransient = isTransient;
  }
}

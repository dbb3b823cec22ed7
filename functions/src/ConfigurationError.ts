/** A missing or malformed setting. `message` names the variable and never holds its value. */
export class ConfigurationError extends Error {
  override readonly name = 'ConfigurationError';
}

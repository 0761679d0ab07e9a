export class RecipeGone extends Error {
  constructor() {
    super("This recipe's file is no longer there");
  }
}

export class CloudUnavailable extends Error {
  /** `outcome` says what could therefore not be done. */
  constructor(outcome?: string, options?: ErrorOptions) {
    super(`Your cloud drive isn't available${outcome ? `, so ${outcome}` : ""}`, options);
  }
}

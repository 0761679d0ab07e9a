export class RecipeGone extends Error {
  constructor() {
    super("This recipe's file is no longer there");
  }
}

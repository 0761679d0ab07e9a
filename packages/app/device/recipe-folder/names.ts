/** macOS leaves hidden "._name.recipe" files beside real ones on shared drives. */
export const isRecipeName = (name: string): boolean => /^[^.].*\.recipe$/i.test(name);

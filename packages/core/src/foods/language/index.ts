export * from "./appearance";
export {
  ALL_DESCRIPTORS,
  type Descriptor,
  type DescriptorKind,
  descriptorNamed,
  descriptorPattern,
} from "./descriptors";
export { plural, singular, wordForCount } from "./inflect";
export * from "./loose-names";
export * from "./nouns";
export { GARNISH_OF_ANY_DISH } from "./tables/dishes";
export * as PHRASES from "./tables/phrases";
export { tagSentence } from "./tag-sentence";
export * from "./tags";
export {
  type Action,
  ALL_VERBS,
  cooks,
  type HeatMethod,
  readVerb,
  stageOf,
  type Verb,
  verbNamed,
} from "./verbs";

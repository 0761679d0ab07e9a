import { wordSet } from "../../word-set";

/** A noun follows these, so "the boil" and "each slice" are no verbs. */
export const DETERMINERS = wordSet(`
  the a an your each every some any all both this that these those its their another other remaining
  reserved rest more additional further
`);

export const PREPOSITIONS = wordSet(`
  about above across after against along alongside among amongst around at before below between by for
  from in inside into of off on onto out over per through to under up upon with within without
`);

export const CONJUNCTIONS = wordSet("and or but then until till when while once if so as unless");

export const PRONOUNS = wordSet("it them they you everything");

/** What may stand before the verb that opens a clause: "now add", "and then brown". */
export const LEADS_TO_VERB = wordSet(`
  and or then to now next first finally just also meanwhile you not dont never please
`);

export const NEGATIONS = wordSet("not dont never without avoid no doesnt shouldnt mustnt");

export const ESTIMATES = wordSet("about approx approximately around");

export const OPENS_A_CLAUSE = wordSet("then until till while once when");

// How people name foods in the lists that they write.
export { isFoodGroup, isFoodInVessel, isKindOf, nameUnder, opensWithPair } from "./names";
export { isPreparedAtHome, isSoldChopped, packedState, stateBought } from "./sold-as";

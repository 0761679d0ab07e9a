import { Failure } from "@recipe-writer/core/protocol";
import ipaddr from "ipaddr.js";
import { IMPORT_LIMITS } from "./limits";

const GLOBAL_IPV6 = ipaddr.parseCIDR("2000::/3");

/** Whether an IP address is on the public internet, rather than private, local or reserved. */
export const isPublicAddress = (address: string): boolean => {
  const parsed = ipaddr.parse(address);
  return parsed.range() === "unicast" && (parsed.kind() === "ipv4" || parsed.match(GLOBAL_IPV6));
};

/** The URL, if it is one that a web page can have. Where it leads is checked on connecting. */
export const readPageUrl = (text: string): URL => {
  const url = text.length <= IMPORT_LIMITS.addressChars && URL.canParse(text) && new URL(text);
  if (!url || !["http:", "https:"].includes(url.protocol) || url.username || url.password) {
    throw new Failure("bad_request", {
      message: "Use a web address that starts with http or https and holds no password",
    });
  }
  return url;
};

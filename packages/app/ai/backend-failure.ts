import { Failure, failureBodySchema } from "@recipe-writer/core/protocol";

/** The call never got the backend's answer, so trying again may simply work. */
export class ConnectionLost extends Failure {}

/** A reply in any other shape came from a proxy or a captive portal, not from our backend. */
export const failureFromReply = (body: unknown): Failure => {
  const reply = failureBodySchema.safeParse(body);
  return reply.success
    ? new Failure(reply.data.error.code, reply.data.error)
    : new ConnectionLost("unreachable");
};

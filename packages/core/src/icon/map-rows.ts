/** The same table with each row made into something else. */
export const mapRows = <Id extends string, Row, Made>(
  rows: Record<Id, Row>,
  make: (row: Row, id: Id) => Made,
): Record<Id, Made> =>
  Object.fromEntries((Object.keys(rows) as Id[]).map((id) => [id, make(rows[id], id)])) as Record<
    Id,
    Made
  >;

import { useState } from 'react';

/**
 * Returns `row`, or its last value once it has become null. A screen that deletes its own row uses
 * this to keep its content during the closing transition.
 */
export function useRetainedRow<Row>(row: Row | null): Row | null {
  const [retainedRow, setRetainedRow] = useState(row);
  if (row !== null && row !== retainedRow) setRetainedRow(row);
  return row ?? retainedRow;
}

import { eq } from 'drizzle-orm';

import type { Database, WriteStatement } from '../../../core/database/database';
import { type Incident, incidents } from '../../../core/database/schema';

export function buildIncidentInsert(
  database: Database,
  incident: typeof incidents.$inferInsert,
): WriteStatement {
  return database.insert(incidents).values(incident);
}

export async function listIncidents(
  database: Database,
  tripId: string,
): Promise<Incident[]> {
  return database.select().from(incidents).where(eq(incidents.tripId, tripId));
}

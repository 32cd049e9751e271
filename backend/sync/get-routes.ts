import type { z } from 'zod';

import type { getRoutesContract } from '@/types/functions/sync';

import type { Dependencies } from '../dependencies';
import { getRouteReference } from '../record-documents';

export async function getRoutes(
  dependencies: Dependencies,
  userId: string,
  { runIds }: z.output<typeof getRoutesContract.input>,
): Promise<z.input<typeof getRoutesContract.output>> {
  const snapshots = await Promise.all(
    runIds.map((runId) => getRouteReference(dependencies, userId, runId).get()),
  );
  const routes = snapshots.flatMap((snapshot) => {
    const route = snapshot.data();
    return route ? { runId: snapshot.id, encodedRoute: route.encodedRoute } : [];
  });
  return { routes };
}

import type { BusinessUnitNode } from '@/api/generated';

/** Returns `rootId` and the ids of its descendants. In `nodes`, a parent precedes its children. */
export function collectSubtreeIds(
  nodes: readonly Pick<BusinessUnitNode, 'id' | 'parentId'>[],
  rootId: string,
): Set<string> {
  const subtreeIds = new Set([rootId]);
  for (const { id, parentId } of nodes) {
    if (parentId && subtreeIds.has(parentId)) subtreeIds.add(id);
  }
  return subtreeIds;
}

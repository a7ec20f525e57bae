import { collectSubtreeIds } from '@/lib/business-unit-tree';

test('a subtree has the descendants at every depth, and no ancestor or sibling', () => {
  const nodes = [
    { id: 'root', parentId: null },
    { id: 'east', parentId: 'root' },
    { id: 'plant', parentId: 'east' },
    { id: 'line', parentId: 'plant' },
    { id: 'west', parentId: 'root' },
  ];

  expect(collectSubtreeIds(nodes, 'east')).toEqual(new Set(['east', 'plant', 'line']));
});

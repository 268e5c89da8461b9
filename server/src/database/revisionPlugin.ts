import {
  sql,
  TableNode,
  type ColumnUpdateNode,
  type KyselyPlugin,
  type OperationNode,
  type RootOperationNode,
} from 'kysely';

/** The tables that devices replicate, each with the column that holds the revision at which a row last changed. */
const REVISION_COLUMNS: Record<string, string> = {
  stores: 'settings_revision',
  menus: 'revision',
  menu_items: 'revision',
  orders: 'revision',
  customers: 'revision',
  dishes: 'revision',
  standing_orders: 'revision',
};

function listRevisionUpdates(table: OperationNode | undefined, revision: number): ColumnUpdateNode[] {
  const columnName = table && TableNode.is(table) && REVISION_COLUMNS[table.table.identifier.name];
  if (!columnName) return [];
  const column = sql.ref(columnName).toOperationNode();
  return [{ kind: 'ColumnUpdateNode', column, value: sql.val(revision).toOperationNode() }];
}

function addRevision(node: RootOperationNode, revision: number): RootOperationNode {
  if (node.kind === 'UpdateQueryNode') {
    return { ...node, updates: [...(node.updates ?? []), ...listRevisionUpdates(node.table, revision)] };
  }
  if (node.kind === 'InsertQueryNode' && node.onConflict?.updates) {
    const updates = [...node.onConflict.updates, ...listRevisionUpdates(node.into, revision)];
    return { ...node, onConflict: { ...node.onConflict, updates } };
  }
  return node;
}

/**
 * Makes each updateTable and doUpdateSet on a replicated table also set the row's revision, since a type can require a
 * column only in an insert. A statement in raw SQL must set the revision itself.
 */
export function createRevisionPlugin(revision: number): KyselyPlugin {
  return {
    transformQuery: ({ node }) => addRevision(node, revision),
    transformResult: async ({ result }) => result,
  };
}

import { replaceEqualDeep } from '@tanstack/react-query';

/** By index name, the function that returns the keys under which an entity is listed. */
type Indexes<Entity, IndexName extends string> = Record<IndexName, (entity: Entity) => (string | null)[]>;

/** `list` is rebuilt from `entities` when it is read after a change. */
type Group<Entity> = { entities: Map<string, Entity>; list: Entity[]; isListOutdated: boolean };

/** A list keeps its identity until one of its entities changes, so a selector can return it. */
export type Table<Entity, IndexName extends string = never> = {
  find: (id: string) => Entity | undefined;
  listAll: () => Entity[];
  listBy: (indexName: IndexName, key: string) => Entity[];
  /** `undefined` removes the entity. The cost does not depend on the size of the table. */
  set: (id: string, entity: Entity | undefined) => void;
  /** Returns the ids that have been set since the last commit. */
  listChangedIds: () => string[];
  /** Gives each changed entity, and each part of it, its previous identity if it is equal to its previous version. */
  commit: () => void;
};

function createGroup<Entity>(): Group<Entity> {
  return { entities: new Map(), list: [], isListOutdated: false };
}

function setInGroup<Entity>(group: Group<Entity>, id: string, entity: Entity | undefined): void {
  if (entity === undefined) group.entities.delete(id);
  else group.entities.set(id, entity);
  group.isListOutdated = true;
}

/** Without `compare`, and among equal entities, lists are in order of insertion. */
export function createTable<Entity, IndexName extends string = never>(
  indexes: Indexes<Entity, IndexName>,
  compare?: (first: Entity, second: Entity) => number,
): Table<Entity, IndexName> {
  const allEntities = createGroup<Entity>();
  const emptyGroup = createGroup<Entity>();
  const groups = new Map<string, Group<Entity>>();
  const previousEntities = new Map<string, Entity | undefined>();
  const indexEntries = Object.entries<Indexes<Entity, IndexName>[IndexName]>(indexes);

  function listGroupKeys(entity: Entity | undefined): string[] {
    if (entity === undefined) return [];
    return indexEntries.flatMap(([name, listKeys]) => listKeys(entity).flatMap((key) => (key ? `${name}/${key}` : [])));
  }

  function setEntity(id: string, entity: Entity | undefined): void {
    const replacedEntity = allEntities.entities.get(id);
    if (entity === replacedEntity) return;
    if (!previousEntities.has(id)) previousEntities.set(id, replacedEntity);
    setInGroup(allEntities, id, entity);

    const groupKeys = new Set(listGroupKeys(entity));
    for (const groupKey of new Set([...listGroupKeys(replacedEntity), ...groupKeys])) {
      const group = groups.get(groupKey) ?? createGroup<Entity>();
      setInGroup(group, id, groupKeys.has(groupKey) ? entity : undefined);
      if (group.entities.size > 0) groups.set(groupKey, group);
      else groups.delete(groupKey);
    }
  }

  function readList(group: Group<Entity>): Entity[] {
    if (!group.isListOutdated) return group.list;
    const list = [...group.entities.values()];
    if (compare) list.sort(compare);
    const isUnchanged =
      list.length === group.list.length && list.every((entity, index) => entity === group.list[index]);
    if (!isUnchanged) group.list = list;
    group.isListOutdated = false;
    return group.list;
  }

  function commitChanges(): void {
    for (const [id, previousEntity] of previousEntities) {
      setEntity(id, replaceEqualDeep(previousEntity, allEntities.entities.get(id)));
    }
    previousEntities.clear();
  }

  return {
    find: (id) => allEntities.entities.get(id),
    listAll: () => readList(allEntities),
    listBy: (indexName, key) => readList(groups.get(`${indexName}/${key}`) ?? emptyGroup),
    set: setEntity,
    listChangedIds: () => [...previousEntities.keys()],
    commit: commitChanges,
  };
}

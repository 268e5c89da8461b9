import { sql } from 'kysely';

/** Returns each table that holds data of a store, with the condition that selects the rows of storeId. */
async function listStoreTables(database, storeId) {
  const conditions = {
    store_id: sql`store_id = ${storeId}`,
    order_id: sql`order_id in (select id from orders where store_id = ${storeId})`,
    customer_id: sql`customer_id in (select id from customers where store_id = ${storeId})`,
    deposit_id: sql`deposit_id in (select id from deposits where store_id = ${storeId})`,
  };
  const { rows } = await sql`
    select table_name::text as name, json_agg(column_name) as columns
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER' group by table_name
  `.execute(database);
  return rows.flatMap(({ name, columns }) => {
    const ownerColumn = Object.keys(conditions).find((column) => columns.includes(column));
    const condition = name === 'stores' ? sql`id = ${storeId}` : conditions[ownerColumn];
    return condition ? { table: sql.table(name), columns: sql.join(columns.map(sql.ref)), condition } : [];
  });
}

/** Copies the rows of one store, and returns the function that restores them as a restored database would have them. */
export async function backUpStore(database, storeId) {
  const insertions = [];
  for (const { table, columns, condition } of await listStoreTables(database, storeId)) {
    const { rows } = await sql`select json_agg(t)::text as content from ${table} t where ${condition}`.execute(
      database,
    );
    insertions.push(sql`${sql.id(`insertion${insertions.length}`)} as (
      insert into ${table} (${columns}) overriding system value
      select ${columns} from json_populate_recordset(null::${table}, ${rows[0].content}::json)
    )`);
  }

  return () =>
    database.transaction().execute(async (transaction) => {
      await sql`delete from stores where id = ${storeId}`.execute(transaction);
      // Foreign keys are checked at the end of a statement, so the order of the tables does not matter.
      await sql`with ${sql.join(insertions)} select`.execute(transaction);
    });
}

import { startCluster } from './postgresCluster';

/** One cluster for the whole run, in which each data folder gets a database of its own. */
export async function setup() {
  const cluster = await startCluster({ fsync: 'off', max_connections: '500' });
  process.env.TEST_POSTGRES = cluster.url;
  return cluster.remove;
}

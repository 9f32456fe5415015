import { openPrivateCluster, type PrivateCluster } from '../../src/server/database/private-cluster';
import { packagePath } from '../../src/server/utils/package-paths';

export function openTestCluster(): Promise<PrivateCluster> {
  return openPrivateCluster(packagePath('.cache/test-cluster'), { durable: false });
}

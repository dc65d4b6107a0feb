import { drawCode } from '../crypto/secrets';
import { kannelGateway } from '../sms/kannel';
import { openDataFolder } from '../startup/dataFolder';
import { createLog } from '../startup/log';
import {
  ADMIN_TOKEN_LENGTH,
  readCommonSettings,
  readPlaces,
  settingsReader,
  type Environment,
} from '../startup/settings';
import { startServer, type RunningServer } from '../startup/startServer';

function readServeSettings(environment: Environment) {
  const read = settingsReader(environment);
  const settings = {
    places: readPlaces(read),
    dataKey: read.required('DATA_KEY'),
    adminToken: read.required('ADMIN_TOKEN'),
    smsUrl: read.required('SMS_URL'),
    ...readCommonSettings(read),
  };
  if (settings.adminToken?.length < ADMIN_TOKEN_LENGTH) read.complain('ADMIN_TOKEN', 'is weak');
  if (!settings.tls && !read.has('TRUST_PROXY')) {
    read.report(
      'TLS_CERT and TLS_KEY, or TRUST_PROXY, are missing: give PEM files, or the address of the proxy that ends TLS.'
    );
  }
  return read.finish(settings);
}

export async function serve(
  environment: Environment,
  log = createLog('info')
): Promise<RunningServer> {
  const { places, dataKey, smsUrl, ...settings } = readServeSettings(environment);
  const data = await openDataFolder(places.dataDir, 'real', dataKey, places);
  const sendText = kannelGateway(smsUrl);
  const server = await startServer({ ...settings, data, log, drawCode, sendText });
  log.info({ url: server.url }, 'listening');
  return server;
}

import { APP_LINK_PREFIXES } from '@scanner/domain';
import type { FastifyInstance } from 'fastify';

/** The files by which iOS and Android check that the app may open this server's links. */
export function linkRoutes(app: FastifyInstance): void {
  const { IOS_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = app.deps.settings;
  const publish = (name: string, content: object): void => {
    app.get(`/.well-known/${name}`, { schema: { hide: true } }, () => content);
  };

  if (IOS_APP_ID) {
    const components = APP_LINK_PREFIXES.map((prefix) => ({ '/': `${prefix}*` }));
    publish('apple-app-site-association', { applinks: { details: [{ appIDs: [IOS_APP_ID], components }] } });
  }
  if (ANDROID_PACKAGE) {
    publish('assetlinks.json', [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        },
      },
    ]);
  }
}

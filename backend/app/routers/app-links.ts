import type { Router } from './router.ts';

const HIDDEN = { schema: { hide: true } };

/** The files by which iOS and Android let a shared link open the phone app. */
export const appLinksRouter: Router = async (app, { context }) => {
  const { id, appleTeamId, androidCertificates } = context.config.phoneApp;

  app.get('/.well-known/apple-app-site-association', HIDDEN, () => ({
    applinks: {
      details: appleTeamId
        ? [{ appIDs: [`${appleTeamId}.${id}`], components: [{ '/': '/listing/*' }] }]
        : [],
    },
  }));

  app.get('/.well-known/assetlinks.json', HIDDEN, () =>
    androidCertificates.map((certificate) => ({
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: id,
        sha256_cert_fingerprints: [certificate],
      },
    })),
  );
};

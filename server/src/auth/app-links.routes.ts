import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../http/problem.js';
import { type Api, registerEndpoint } from '../http/register-endpoint.js';
import { tokenSchema } from './auth.schemas.js';
import { renderExpiredLinkPage, renderLinkPage } from './link-page.js';
import { LINK_PATH } from './link-url.js';
import { isLinkUsable } from './links.repository.js';

function createUnconfiguredError(variableName: string): HttpError {
  return new HttpError(404, 'not_found', `${variableName} is not configured`);
}

/** Serves what a phone or a browser requests when a sign-in link is opened. */
export function registerAppLinkRoutes(api: Api, { config, database, getNow }: Dependencies): void {
  // Mail scanners request this page, so it must not consume the token.
  registerEndpoint(api, {
    method: 'get',
    path: LINK_PATH,
    operationId: 'getSignInPage',
    summary: 'Get the page that hands a sign-in link to the app',
    authentication: 'none',
    query: z.object({ token: tokenSchema.default('') }),
    responses: { 200: 'text/html', 410: 'text/html' },
  }).handle(async ({ query: { token } }) =>
    (await isLinkUsable(database, token, getNow()))
      ? { status: 200, body: await renderLinkPage(config.publicUrl, token) }
      : { status: 410, body: renderExpiredLinkPage() },
  );

  registerEndpoint(api, {
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    operationId: 'getAppleAssociation',
    summary: 'Get the association file for iOS Universal Links',
    authentication: 'none',
    responses: { 200: z.looseObject({}) },
  }).handle(() => {
    if (!config.iosAppId) throw createUnconfiguredError('IOS_APP_ID');
    const details = [{ appIDs: [config.iosAppId], components: [{ '/': LINK_PATH }] }];
    return { status: 200, body: { applinks: { details } } };
  });

  registerEndpoint(api, {
    method: 'get',
    path: '/.well-known/assetlinks.json',
    operationId: 'getAndroidAssociation',
    summary: 'Get the association file for Android App Links',
    authentication: 'none',
    responses: { 200: z.array(z.looseObject({})) },
  }).handle(() => {
    if (config.androidCertificateFingerprints.length === 0) {
      throw createUnconfiguredError('ANDROID_CERTIFICATE_FINGERPRINTS');
    }
    const target = {
      namespace: 'android_app',
      package_name: config.androidPackageName,
      sha256_cert_fingerprints: config.androidCertificateFingerprints,
    };
    return {
      status: 200,
      body: [{ relation: ['delegate_permission/common.handle_all_urls'], target }],
    };
  });
}

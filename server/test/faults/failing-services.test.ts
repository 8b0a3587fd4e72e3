import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createJpeg } from '../support/images.js';
import { createTemporaryDirectory, createTestApp } from '../support/test-app.js';
import { startSilentServer } from './tcp-servers.js';

const silentHost = await startSilentServer();
// No user, root included, can create a directory below a file.
const filePath = path.join(await createTemporaryDirectory(), 'file');
await writeFile(filePath, '');
const { request, factories } = await createTestApp({
  config: {
    smtpUrl: `smtp://${silentHost}`,
    smsGatewayUrl: `http://${silentHost}`,
    mediaDirectory: path.join(filePath, 'media'),
  },
});

test.concurrent('a hanging SMTP server gives a 502', async () => {
  const response = await request.post('/auth/link').send({ email: 'member@vernimap.test' });

  expect(response.body).toMatchObject({ status: 502, code: 'mail_failed' });
});

test.concurrent('a hanging SMS gateway gives a 502', async () => {
  const { headers } = await factories.createUser();

  const response = await request
    .post('/auth/mfa/enroll')
    .set(headers)
    .send({ phoneNumber: '+358401234567' });

  expect(response.body).toMatchObject({ status: 502, code: 'sms_failed' });
});

test('an unwritable media directory fails the upload and leaves the server healthy', async () => {
  const { headers } = await factories.createEditor((await factories.createVenue()).id);

  const response = await request
    .post('/media')
    .set(headers)
    .attach('file', await createJpeg(), 'work.jpg');

  expect(response.status).toBeGreaterThanOrEqual(500);
  expect((await request.get('/health')).status).toBe(200);
});
